import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../component/base/Button.js';
import { Field } from '../../component/base/Field.js';
import { Notice } from '../../component/base/Notice.js';
import { t } from '../../component/language/language.js';
import { COLUMN, GUTTER } from '../../component/theme/theme.js';
import { OnInk } from '../../component/theme/Themed.js';
import { mentionsInvitation, offerInvitation } from '../../redux/connection/invitation.js';
import { useAppStore } from '../../redux/hooks.js';
import { Camera } from '../../component/camera/Camera';

/** @param {{onBack: () => void}} props */
export function InvitationCamera({ onBack }) {
  const store = useAppStore();
  const { top, bottom } = useSafeAreaInsets();
  const [link, setLink] = useState('');
  const [isOther, setIsOther] = useState(false);

  /** @param {string[]} texts */
  function read(texts) {
    const found = texts.find(mentionsInvitation);
    if (!found) return setIsOther(true);
    onBack();
    offerInvitation(store, found);
  }

  /** @param {string} text A paste brings many characters at once, and needs no Enter. */
  function edit(text) {
    setLink(text);
    if (text.length > link.length + 1 && mentionsInvitation(text)) read([text]);
  }

  return (
    <OnInk style={[styles.fill, { paddingTop: top, paddingBottom: bottom }]}>
      <View style={styles.fill}>
        <Camera subject="invitation" onCodes={read} />
      </View>
      <ScrollView
        style={styles.foot}
        contentContainerStyle={styles.form}
        keyboardShouldPersistTaps="handled"
      >
        {isOther && (
          <Notice title={t('invitation.notInvitation')} detail={t('invitation.scanQrCode')} />
        )}
        <Field
          testID="invitation-link"
          label={t('invitation.pasteLink')}
          value={link}
          inputMode="url"
          enterKeyHint="go"
          onChangeText={edit}
          onSubmitEditing={() => read([link])}
        />
        <Button testID="leave-invitation-camera" label={t('common.back')} onPress={onBack} />
      </ScrollView>
    </OnInk>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  foot: { flexGrow: 0, maxHeight: '60%' },
  form: { ...COLUMN, gap: 8, padding: GUTTER },
});
