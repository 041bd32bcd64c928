import { useIsFocused } from '@react-navigation/native';
import { useContext, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../component/base/Button.js';
import { Message } from '../../component/base/Message.js';
import { ManualEntry } from '../../component/entry/ManualEntry.js';
import { ReaderContext } from '../../component/entry/useBurst.js';
import { t } from '../../component/language/language.js';
import { SIGNALS, useWindowSpace } from '../../component/theme/theme.js';
import { OnInk } from '../../component/theme/Themed.js';
import { selectAssignment } from '../../redux/door/selectors.js';
import { useAppStore, useAppSelector } from '../../redux/hooks.js';
import { cameraRuns, codesRead, codeTyped } from '../../redux/scan/pacing.js';
import { codeSchema } from '../../redux/scan/presentation.js';
import { selectCard } from '../../redux/scan/selectors.js';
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
  const store = useAppStore();
  const current = useIsCurrentTab();
  // Under a sheet nothing is scanned, since its card could not be read.
  const uncovered = useIsFocused();
  const atDoor = useAppSelector((state) => selectAssignment(state) !== null);
  const exit = useAppSelector((state) => !!selectAssignment(state)?.session.exit);
  const sideways = useWindowSpace().sideways && atDoor;
  const needsTap = useAwake(current && atDoor);
  const [compact, setCompact] = useState(false);
  const [finding, setFinding] = useState(false);
  if (finding && !(current && atDoor)) setFinding(false);

  /** @param {import('react-native').LayoutChangeEvent} event */
  const fitCard = ({ nativeEvent: { layout } }) =>
    layout.height > 0 && setCompact(layout.width < ROOMY.width || layout.height < ROOMY.height);

  if (finding) return <FindGuest onClose={() => setFinding(false)} />;
  return (
    <OnInk exit={exit} style={[styles.fill, sideways && styles.row]}>
      <View style={[styles.picture, exit && styles.exit]} onLayout={fitCard}>
        {atDoor ? (
          uncovered && (
            <Camera
              subject={exit ? 'exit' : 'ticket'}
              needsTap={needsTap}
              onCodes={(texts) => codesRead(store, texts)}
              onNothing={() => codesRead(store, [])}
              onRunning={(running) => cameraRuns(store, running)}
            />
          )
        ) : (
          <Message
            icon="line-scan"
            title={t('scan.chooseDoorFirst')}
            detail={t('scan.thenScanTickets')}
          >
            <Button
              kind="main"
              label={t('scan.seeYourDoors')}
              onPress={() => navigation.navigate('Sessions')}
            />
          </Message>
        )}
        <View style={styles.overlay}>{current && <CurrentResult compact={compact} />}</View>
      </View>
      <View style={sideways && styles.side}>
        {atDoor && current && (
          <ScanTools
            onOpen={(id) => navigation.navigate('ScanDetail', { id })}
            onFind={() => setFinding(true)}
          />
        )}
        {atDoor && <CodeField active={uncovered} />}
      </View>
    </OnInk>
  );
}

/** @param {{active: boolean}} props */
function CodeField({ active }) {
  const store = useAppStore();
  const reader = useContext(ReaderContext);
  const [schema] = useState(() => codeSchema(store));
  const turn = useAppSelector((state) => state.scanner.current);
  return (
    <ManualEntry
      schema={schema}
      cardId={useAppSelector((state) => selectCard(state)?.id)}
      cardCode={turn?.source === 'camera' ? turn.text : undefined}
      onScan={(text, line) => reader?.scan(text, line)}
      active={active}
      onCode={(text) => codeTyped(store, text)}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  picture: { flex: 1, overflow: 'hidden' },
  row: { flexDirection: 'row' },
  side: { flex: 1, justifyContent: 'flex-end' },
  exit: { borderWidth: 4, borderColor: SIGNALS.exit.fill },
  overlay: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
});
