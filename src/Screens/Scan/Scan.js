import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../component/base/Button.js';
import { Message } from '../../component/base/Message.js';
import { ManualEntry } from '../../component/entry/ManualEntry.js';
import { OnInk } from '../../component/theme/Themed.js';
import { selectAssignment } from '../../redux/door/selectors.js';
import { useAppDispatch, useAppSelector } from '../../redux/hooks.js';
import { codesRead } from '../../redux/scan/frames.js';
import { codeTyped } from '../../redux/scan/pacing.js';
import { selectCard, selectCodeSchema } from '../../redux/scan/selectors.js';
import { CurrentResult } from '../shared/CurrentResult.js';
import { useIsCurrentTab } from '../shared/routes.js';
import { FindGuest } from './FindGuest.js';
import { ScanTools } from './ScanTools.js';
import { Camera } from '../../component/camera/Camera';
import { useAwake } from '../../component/camera/useAwake';

/** The smallest picture that holds a full-size card. */
const ROOMY = { width: 360, height: 380 };

/** @param {import('../shared/routes.js').ScreenProps} props */
export function Scan({ navigation }) {
  const dispatch = useAppDispatch();
  const current = useIsCurrentTab();
  // Under a sheet nothing is scanned, since its card could not be read.
  const uncovered = useIsFocused();
  const atDoor = useAppSelector((state) => selectAssignment(state) !== null);
  const needsTap = useAwake(current && atDoor);
  const [compact, setCompact] = useState(false);
  const [finding, setFinding] = useState(false);
  if (finding && !(current && atDoor)) setFinding(false);

  /** @param {import('react-native').LayoutChangeEvent} event */
  const fitCard = ({ nativeEvent: { layout } }) =>
    layout.height > 0 && setCompact(layout.width < ROOMY.width || layout.height < ROOMY.height);

  if (finding) return <FindGuest onClose={() => setFinding(false)} />;
  return (
    <OnInk style={styles.fill}>
      <View style={styles.fill} onLayout={fitCard}>
        {atDoor ? (
          uncovered && (
            <Camera needsTap={needsTap} onCodes={(texts) => dispatch(codesRead(texts))} />
          )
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
      {atDoor && current && (
        <ScanTools
          onOpen={(id) => navigation.navigate('ScanDetail', { id })}
          onFind={() => setFinding(true)}
        />
      )}
      {atDoor && <CodeField active={uncovered} />}
    </OnInk>
  );
}

/** @param {{active: boolean}} props */
function CodeField({ active }) {
  const dispatch = useAppDispatch();
  return (
    <ManualEntry
      schema={useAppSelector(selectCodeSchema)}
      cardId={useAppSelector((state) => selectCard(state)?.id)}
      active={active}
      onCode={(text) => dispatch(codeTyped(text))}
    />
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
