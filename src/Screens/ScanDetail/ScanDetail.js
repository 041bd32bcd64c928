import { StyleSheet, View } from 'react-native';
import { Facts } from '../../component/base/Facts.js';
import { formatExactTime } from '../../component/base/format.js';
import { Notice } from '../../component/base/Notice.js';
import { describeFirstScan, lookOf, RESULTS, titleOf } from '../../component/scan/results.js';
import { ResultMark, SYNC_TAGS } from '../../component/scan/ScanRow.js';
import { Sheet } from '../../component/base/Sheet.js';
import { Text } from '../../component/base/Text.js';
import { useAppSelector } from '../../redux/hooks.js';
import { syncStateOf } from '../../redux/scan/row.js';
import { selectScan } from '../../redux/scan/selectors.js';
import { selectNow } from '../../redux/selectors.js';
import { explainConflict, nameOf } from '../shared/scanWords.js';

/** @param {import('@react-navigation/native-stack').NativeStackScreenProps<import('../shared/routes.js').StackRoutes, 'ScanDetail'>} props */
export function ScanDetail({ navigation, route }) {
  const scan = useAppSelector((state) => selectScan(state, route.params.id));
  return (
    <Sheet label="Scan details" onClose={() => navigation.goBack()}>
      {scan ? <Details scan={scan} /> : <Text>This scan is no longer on this phone.</Text>}
    </Sheet>
  );
}

/** @param {import('../../redux/scan/row.js').Scan} scan */
function answerTo({ local, outcome, serverOutcome }) {
  if (!serverOutcome) return local ? 'Not sent' : 'None yet';
  // A scan with no verdict is uploaded as unknown, which says nothing about its ticket.
  return !outcome && serverOutcome === 'unknown' ? 'Not checked in' : RESULTS[serverOutcome].word;
}

/** @param {{scan: import('../../redux/scan/row.js').Scan}} props */
function Details({ scan }) {
  const now = useAppSelector(selectNow);
  const staffName = useAppSelector((state) => state.account.user?.displayName);
  const look = lookOf(scan.outcome);
  const syncState = syncStateOf(scan);
  const conflict = useAppSelector(
    (state) => syncState === 'conflict' && explainConflict(state, scan),
  );
  return (
    <>
      <View style={styles.head}>
        <ResultMark look={look} />
        <Text role="heading" variant="heading" style={styles.name}>
          {nameOf(scan)}
        </Text>
      </View>
      {conflict && <Notice tone="conflict" title="For a lead to follow up" detail={conflict} />}
      <Facts
        facts={[
          ['Shown at the door', scan.outcome ? titleOf(look) : 'No verdict'],
          ['Server’s answer', answerTo(scan)],
          ['Sync state', SYNC_TAGS[syncState].label],
          ['Ticket type', scan.ticketType],
          ['First scan', scan.firstScan && describeFirstScan(scan.firstScan, scan.timezone, now)],
          ['Time', formatExactTime(scan.scannedAt, scan.timezone)],
          ['Door', scan.doorLabel],
          ['Scanned by', staffName],
          ['Mode', scan.mode === 'online' ? 'Online' : 'Offline'],
          ['Code', scan.rawCode || 'Not kept'],
          ['Ticket ID', scan.ticketId],
          ['Scan ID', scan.id],
          ['Session ID', scan.sessionId],
          ['User ID', scan.userId],
          ['Device ID', scan.deviceId],
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  name: { flex: 1 },
});
