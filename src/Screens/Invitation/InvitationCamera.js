import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../component/base/Button.js';
import { Notice } from '../../component/base/Notice.js';
import { Camera } from '../../component/camera/Camera';
import { COLUMN, GUTTER } from '../../component/theme/theme.js';
import { OnInk } from '../../component/theme/Themed.js';
import { parseInvitation } from '../../redux/account/forms.js';
import { OWN_SERVER } from '../shared/ownServer';

const PROBLEMS = {
  no_invitation: {
    title: 'That is not an invitation',
    detail: 'Scan the QR code that your organizer gave you.',
  },
  other_server: {
    title: 'That invitation is for another address',
    detail: 'Open it with this phone’s camera app instead.',
  },
};

/**
 * @param {{onFound: (invitation: import('./useInvitation.js').Invitation) => void,
 *   onBack: () => void}} props
 */
export function InvitationCamera({ onFound, onBack }) {
  const { top, bottom } = useSafeAreaInsets();
  const [problem, setProblem] = useState(/** @type {keyof typeof PROBLEMS | null} */ (null));

  /** @param {string[]} texts */
  function read(texts) {
    const invitation = texts.map(parseInvitation).find(Boolean);
    if (!invitation) setProblem('no_invitation');
    else if (OWN_SERVER && invitation.server !== OWN_SERVER) setProblem('other_server');
    else onFound(invitation);
  }

  return (
    <OnInk style={[styles.fill, { paddingTop: top, paddingBottom: bottom }]}>
      <View style={styles.fill}>
        <Camera subject="invitation" onCodes={read} />
      </View>
      <View style={styles.foot}>
        {problem && <Notice {...PROBLEMS[problem]} />}
        <Button label="Back to sign-in" onPress={onBack} />
      </View>
    </OnInk>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  foot: { ...COLUMN, gap: 8, padding: GUTTER },
});
