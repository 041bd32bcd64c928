import { useState } from 'react';
import { Facts } from '../../component/base/Facts.js';
import { Fold } from '../../component/base/Fold.js';
import { formatExactTime } from '../../component/base/format.js';
import { Sheet } from '../../component/base/Sheet.js';
import { titleOf } from '../../component/scan/results.js';
import { useAppSelector } from '../../redux/hooks.js';
import { selectIsSettled } from '../../redux/scan/othersConflicts.js';
import { describeVerdict, lookOfOthers, NO_NAME } from '../shared/scanWords.js';
import { DetailHead } from './DetailHead.js';
import { SettlePrompt } from './SettlePrompt.js';

/**
 * The sheet of a conflict on another phone.
 * @param {import('@react-navigation/native-stack').NativeStackScreenProps<import('../shared/routes.js').StackRoutes, 'ConflictDetail'>} props
 */
export function ConflictDetail({ navigation, route }) {
  const { conflict } = route.params;
  const { scanId, timezone, codeEnd } = conflict;
  const isSettled = useAppSelector((state) => selectIsSettled(state, conflict));
  const [settling, setSettling] = useState(false);
  const look = lookOfOthers(conflict);
  return (
    <Sheet
      label="Conflict details"
      onClose={() => navigation.goBack()}
      prompt={settling && <SettlePrompt scanId={scanId} onDone={() => setSettling(false)} />}
    >
      <DetailHead
        name={conflict.holderName || NO_NAME}
        look={look}
        disagreement={isSettled ? null : conflict}
        isSettled={isSettled}
        onSettle={settling ? undefined : () => setSettling(true)}
        timezone={timezone}
      />
      <Facts
        facts={[
          ['Shown at the door', titleOf(look)],
          ['Server’s answer', describeVerdict(conflict.verdict, conflict.reason)],
          ['Ticket type', conflict.ticketType],
          ['Code ends in', codeEnd],
          ['Time', formatExactTime(conflict.scannedAt, timezone)],
          ['Door', conflict.doorLabel],
          ['Scanned by', conflict.staff],
          ['First scanned by', conflict.firstScan?.staff],
        ]}
      />
      <Fold testID="show-ids" label="IDs for the organizer">
        <Facts facts={[['Scan ID', scanId]]} />
      </Fold>
    </Sheet>
  );
}
