import { useState } from 'react';
import { isGreen } from '../../../rules/verdict.js';
import { Button } from '../../component/base/Button.js';
import { Facts } from '../../component/base/Facts.js';
import { Fold } from '../../component/base/Fold.js';
import { formatExactTime, formatTime } from '../../component/base/format.js';
import { Notice } from '../../component/base/Notice.js';
import { Sheet } from '../../component/base/Sheet.js';
import { Text } from '../../component/base/Text.js';
import { t } from '../../component/language/language.js';
import { describeFirstScan, titleOf } from '../../component/scan/results.js';
import { selectNow } from '../../redux/connection/state.js';
import { selectAccount } from '../../redux/connection/user.js';
import { selectLeadsSession } from '../../redux/door/selectors.js';
import { useAppSelector } from '../../redux/hooks.js';
import { syncStateOf } from '../../redux/scan/row.js';
import { selectCanUndo, selectScan } from '../../redux/scan/selectors.js';
import { disagreementOf } from '../shared/conflictWords.js';
import { describeVerdict, lookAtDoor, lookOfScan, nameOf, syncTags } from '../shared/scanWords.js';
import { DetailHead } from './DetailHead.js';
import { SettlePrompt } from './SettlePrompt.js';
import { UndoPrompt } from './UndoPrompt.js';

const sources = () => ({
  camera: t('detail.camera'),
  typed: t('detail.typed'),
  search: t('detail.search'),
});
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
      label={t('detail.scanDetails')}
      onClose={() => navigation.goBack()}
      action={
        canUndo && (
          <Button
            testID="undo"
            icon="undo"
            label={t('common.undo')}
            onPress={() => setAsking('undo')}
          />
        )
      }
      prompt={Question && <Question scanId={id} onDone={() => setAsking(null)} />}
    >
      {scan ? (
        <Details scan={scan} onSettle={isLead && !asking ? () => setAsking('settle') : undefined} />
      ) : (
        <Text>{t('detail.scanNoLonger')}</Text>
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
  const noVerdict = syncState === 'synced' ? t('detail.recordedNotChecked') : t('detail.noneYet');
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
        <Notice tone="good" title={t('detail.undone')} detail={t('detail.scanNoLongerCounts')} />
      )}
      <Facts
        facts={[
          [t('detail.shownAtDoor'), outcome ? titleOf(lookAtDoor(scan)) : t('detail.noVerdict')],
          [t('detail.serverAnswer'), answer],
          [t('detail.syncState'), syncTags()[syncState].label],
          [t('detail.direction'), scan.direction === 'out' && t('detail.out')],
          [
            t('detail.people'),
            !!partySize &&
              isGreen(outcome) &&
              t('detail.peoplePartySize', { people, size: partySize }),
          ],
          [
            t('detail.party'),
            !!partySize && !isGreen(outcome) && t('common.countPeople', { count: partySize }),
          ],
          [t('detail.ticketType'), scan.ticketType],
          [t('detail.notes'), scan.note],
          [t('detail.validFrom'), time(scan.validFrom)],
          [t('detail.validUntil'), time(scan.validUntil)],
          [t('detail.checkedIn'), firstScan && describeFirstScan(firstScan, timezone, now)],
          [t('detail.firstScannedBy'), firstScan?.staff],
          [t('detail.time'), formatExactTime(scan.scannedAt, timezone)],
          [t('detail.door'), scan.doorLabel],
          [t('detail.scannedBy'), user?.displayName],
          [t('detail.mode'), scan.mode === 'online' ? t('common.online') : t('common.offline')],
          [t('detail.ticketListFrom'), time(scan.listTakenAt)],
          [t('detail.readBy'), scan.source && sources()[scan.source]],
          [t('detail.code'), scan.source !== 'search' && (scan.rawCode || t('detail.notKept'))],
        ]}
      />
      <Fold testID="show-ids" label={t('detail.idsForOrganizer')}>
        <Facts
          facts={[
            [t('detail.ticketId'), scan.ticketId],
            [t('detail.scanId'), scan.id],
            [t('detail.sessionId'), scan.sessionId],
            [t('detail.userId'), scan.userId],
            [t('detail.deviceId'), scan.deviceId],
          ]}
        />
      </Fold>
    </>
  );
}
