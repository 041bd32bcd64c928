import { useState } from 'react';
import { Button } from '../../component/base/Button.js';
import { Facts } from '../../component/base/Facts.js';
import { formatExactTime, formatTime } from '../../component/base/format.js';
import { Notice } from '../../component/base/Notice.js';
import { Sheet } from '../../component/base/Sheet.js';
import { Text } from '../../component/base/Text.js';
import { describeFirstScan, lookOf, titleOf } from '../../component/scan/results.js';
import { selectNow } from '../../redux/connection/state.js';
import { selectAccount } from '../../redux/connection/user.js';
import { useAppSelector } from '../../redux/hooks.js';
import { syncStateOf } from '../../redux/scan/row.js';
import { selectCanUndo, selectScan } from '../../redux/scan/selectors.js';
import { disagreementOf } from '../shared/conflictWords.js';
import { describeVerdict, lookOfScan, nameOf, SYNC_TAGS } from '../shared/scanWords.js';
import { DetailHead } from './DetailHead.js';
import { UndoPrompt } from './UndoPrompt.js';

const SOURCES = { camera: 'Camera', typed: 'Typed', search: 'Search' };

/** @param {import('@react-navigation/native-stack').NativeStackScreenProps<import('../shared/routes.js').StackRoutes, 'ScanDetail'>} props */
export function ScanDetail({ navigation, route }) {
  const { id } = route.params;
  const scan = useAppSelector((state) => selectScan(state, id));
  const canUndo = useAppSelector((state) => selectCanUndo(state, id));
  const [undoing, setUndoing] = useState(false);
  return (
    <Sheet
      label="Scan details"
      onClose={() => navigation.goBack()}
      action={
        canUndo && (
          <Button testID="undo" icon="undo" label="Undo" onPress={() => setUndoing(true)} />
        )
      }
      prompt={undoing && <UndoPrompt scanId={id} onDone={() => setUndoing(false)} />}
    >
      {scan ? <Details scan={scan} /> : <Text>This scan is no longer on this phone.</Text>}
    </Sheet>
  );
}

/** @param {{scan: import('../../redux/scan/row.js').Scan}} props */
function Details({ scan }) {
  const now = useAppSelector(selectNow);
  const { user } = useAppSelector(selectAccount);
  const { outcome, verdict, firstScan, timezone } = scan;
  const syncState = syncStateOf(scan);
  const noVerdict = syncState === 'synced' ? 'Recorded, not checked' : 'None yet';
  /** @param {string} [at] */
  const time = (at) => at && formatTime(at, timezone, now);
  return (
    <>
      <DetailHead
        name={nameOf(scan)}
        look={lookOfScan(scan)}
        disagreement={disagreementOf(scan)}
        timezone={timezone}
      />
      {!!scan.undoneAt && (
        <Notice tone="good" title="Undone" detail="This scan no longer counts as a check-in." />
      )}
      {!!scan.settledAt && !scan.undoneAt && (
        <Notice
          tone="good"
          title="Settled"
          detail="This scan was a conflict. Nothing is left to follow up."
        />
      )}
      <Facts
        facts={[
          ['Shown at the door', outcome ? titleOf(lookOf(outcome, scan.reason)) : 'No verdict'],
          ['Server’s answer', verdict ? describeVerdict(verdict, scan.verdictReason) : noVerdict],
          ['Sync state', SYNC_TAGS[syncState].label],
          ['Ticket type', scan.ticketType],
          ['Notes', scan.note],
          ['Valid from', time(scan.validFrom)],
          ['Valid until', time(scan.validUntil)],
          ['Checked in', firstScan && describeFirstScan(firstScan, timezone, now)],
          ['Time', formatExactTime(scan.scannedAt, timezone)],
          ['Door', scan.doorLabel],
          ['Scanned by', user?.displayName],
          ['Mode', scan.mode === 'online' ? 'Online' : 'Offline'],
          ['Ticket list from', time(scan.listTakenAt)],
          ['Read by', scan.source && SOURCES[scan.source]],
          ['Code', scan.source !== 'search' && (scan.rawCode || 'Not kept')],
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
