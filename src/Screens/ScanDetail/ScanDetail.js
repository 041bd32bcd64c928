import { useState } from 'react';
import { isGreen } from '../../../rules/verdict.js';
import { Button } from '../../component/base/Button.js';
import { Facts } from '../../component/base/Facts.js';
import { Fold } from '../../component/base/Fold.js';
import { formatExactTime, formatTime } from '../../component/base/format.js';
import { Notice } from '../../component/base/Notice.js';
import { Sheet } from '../../component/base/Sheet.js';
import { Text } from '../../component/base/Text.js';
import { describeFirstScan, titleOf } from '../../component/scan/results.js';
import { selectNow } from '../../redux/connection/state.js';
import { selectAccount } from '../../redux/connection/user.js';
import { selectLeadsSession } from '../../redux/door/selectors.js';
import { useAppSelector } from '../../redux/hooks.js';
import { syncStateOf } from '../../redux/scan/row.js';
import { selectCanUndo, selectScan } from '../../redux/scan/selectors.js';
import { disagreementOf } from '../shared/conflictWords.js';
import { describeVerdict, lookAtDoor, lookOfScan, nameOf, SYNC_TAGS } from '../shared/scanWords.js';
import { DetailHead } from './DetailHead.js';
import { SettlePrompt } from './SettlePrompt.js';
import { UndoPrompt } from './UndoPrompt.js';

const SOURCES = { camera: 'Camera', typed: 'Typed', search: 'Search' };
const PROMPTS = { undo: UndoPrompt, settle: SettlePrompt };

/** @param {import('@react-navigation/native-stack').NativeStackScreenProps<import('../shared/routes.js').StackRoutes, 'ScanDetail'>} props */
export function ScanDetail({ navigation, route }) {
  const { id } = route.params;
  const scan = useAppSelector((state) => selectScan(state, id));
  const canUndo = useAppSelector((state) => selectCanUndo(state, id));
  const isLead = useAppSelector((state) => selectLeadsSession(state, scan?.sessionId));
  const [asking, setAsking] = useState(/** @type {keyof typeof PROMPTS | null} */ (null));
  const Question = asking && PROMPTS[asking];
  return (
    <Sheet
      label="Scan details"
      onClose={() => navigation.goBack()}
      action={
        canUndo && (
          <Button testID="undo" icon="undo" label="Undo" onPress={() => setAsking('undo')} />
        )
      }
      prompt={Question && <Question scanId={id} onDone={() => setAsking(null)} />}
    >
      {scan ? (
        <Details scan={scan} onSettle={isLead && !asking ? () => setAsking('settle') : undefined} />
      ) : (
        <Text>This scan is no longer on this phone.</Text>
      )}
    </Sheet>
  );
}

/** @param {{scan: import('../../redux/scan/row.js').Scan, onSettle?: () => void}} props */
function Details({ scan, onSettle }) {
  const now = useAppSelector(selectNow);
  const { user } = useAppSelector(selectAccount);
  const { outcome, verdict, firstScan, timezone, people = 1, partySize } = scan;
  const syncState = syncStateOf(scan);
  const noVerdict = syncState === 'synced' ? 'Recorded, not checked' : 'None yet';
  // An exit checks nothing, so the server's "admitted" does not mean that the ticket is valid.
  const isChecked = verdict && !(scan.direction === 'out' && verdict === 'admitted');
  const answer = isChecked ? describeVerdict(verdict, scan.verdictReason) : noVerdict;
  /** @param {string} [at] */
  const time = (at) => at && formatTime(at, timezone, now);
  return (
    <>
      <DetailHead
        name={nameOf(scan)}
        look={lookOfScan(scan)}
        disagreement={disagreementOf(scan)}
        isSettled={!!scan.settledAt && !scan.undoneAt}
        onSettle={onSettle}
        timezone={timezone}
      />
      {!!scan.undoneAt && (
        <Notice tone="good" title="Undone" detail="This scan no longer counts." />
      )}
      <Facts
        facts={[
          ['Shown at the door', outcome ? titleOf(lookAtDoor(scan)) : 'No verdict'],
          ['Server’s answer', answer],
          ['Sync state', SYNC_TAGS[syncState].label],
          ['Direction', scan.direction === 'out' && 'Out'],
          ['People', !!partySize && isGreen(outcome) && `${people} of a party of ${partySize}`],
          ['Party', !!partySize && !isGreen(outcome) && `${partySize} people`],
          ['Ticket type', scan.ticketType],
          ['Notes', scan.note],
          ['Valid from', time(scan.validFrom)],
          ['Valid until', time(scan.validUntil)],
          ['Checked in', firstScan && describeFirstScan(firstScan, timezone, now)],
          ['First scanned by', firstScan?.staff],
          ['Time', formatExactTime(scan.scannedAt, timezone)],
          ['Door', scan.doorLabel],
          ['Scanned by', user?.displayName],
          ['Mode', scan.mode === 'online' ? 'Online' : 'Offline'],
          ['Ticket list from', time(scan.listTakenAt)],
          ['Read by', scan.source && SOURCES[scan.source]],
          ['Code', scan.source !== 'search' && (scan.rawCode || 'Not kept')],
        ]}
      />
      <Fold testID="show-ids" label="IDs for the organizer">
        <Facts
          facts={[
            ['Ticket ID', scan.ticketId],
            ['Scan ID', scan.id],
            ['Session ID', scan.sessionId],
            ['User ID', scan.userId],
            ['Device ID', scan.deviceId],
          ]}
        />
      </Fold>
    </>
  );
}
