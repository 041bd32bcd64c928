import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../component/base/Button.js';
import { Camera } from '../../component/camera/Camera';
import { ManualEntry } from '../../component/entry/ManualEntry.js';
import { Message } from '../../component/base/Message.js';
import { OnInk } from '../../component/theme/Themed.js';
import { codesRead, codeTyped } from '../../redux/scan/pacing.js';
import { manualEntrySchema } from '../../redux/forms.js';
import { useAppDispatch, useAppSelector } from '../../redux/hooks.js';
import { selectAssignment } from '../../redux/selectors.js';
import { CurrentResult } from '../shared/CurrentResult.js';
import { useIsCurrentTab } from '../shared/routes.js';

/** The smallest picture that holds a full-size card. */
const ROOMY = { width: 360, height: 380 };

/** @param {import('../shared/routes.js').ScreenProps} props */
export function Scan({ navigation }) {
  const dispatch = useAppDispatch();
  const current = useIsCurrentTab();
  const atDoor = useAppSelector((state) => selectAssignment(state) !== null);
  const [compact, setCompact] = useState(false);
  const onCodes = useCallback(
    /** @param {string[]} texts */
    (texts) => dispatch(codesRead(texts)),
    [dispatch],
  );

  /** @param {import('react-native').LayoutChangeEvent} event */
  const fitCard = ({ nativeEvent: { layout } }) =>
    layout.height > 0 && setCompact(layout.width < ROOMY.width || layout.height < ROOMY.height);

  return (
    <OnInk style={styles.fill}>
      <View style={styles.fill} onLayout={fitCard}>
        {atDoor ? (
          current && <Camera onCodes={onCodes} />
        ) : (
          <Message
            icon="line-scan"
            title="Choose a door first"
            detail="Then scan its tickets here."
          >
            <Button
              kind="main"
              label="See your doors"
              onPress={() => navigation.navigate('Sessions')}
            />
          </Message>
        )}
        <View style={styles.overlay}>{current && <CurrentResult compact={compact} />}</View>
      </View>
      {atDoor && (
        <ManualEntry
          schema={manualEntrySchema}
          active={current}
          onCode={(text) => dispatch(codeTyped(text))}
        />
      )}
    </OnInk>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  overlay: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
});
