import { useState } from 'react';
import { Facts } from '../../component/base/Facts.js';
import { Fold } from '../../component/base/Fold.js';
import { formatExactTime } from '../../component/base/format.js';
import { Sheet } from '../../component/base/Sheet.js';
import { t } from '../../component/language/language.js';
import { titleOf } from '../../component/scan/results.js';
import { useAppSelector } from '../../redux/hooks.js';
import { selectIsSettled, selectOthersConflicts } from '../../redux/scan/othersConflicts.js';
import { describeVerdict, guestName, lookOfOthers } from '../shared/scanWords.js';
import { DetailHead } from './DetailHead.js';
import { SettlePrompt } from './SettlePrompt.js';

/**
 * The sheet of a conflict on another phone.
 * @param {import('@react-navigation/native-stack').NativeStackScreenProps<import('../shared/routes.js').StackRoutes, 'ConflictDetail'>} props
 */
export function ConflictDetail({ navigation, route }) {
  const opened = route.params.conflict;
  // While it is open, a name on it may be erased.
  const conflict =
    useAppSelector((state) =>
      selectOthersConflicts(state).find((one) => one.scanId === opened.scanId),
    ) ?? opened;
  const { scanId, timezone, codeEnd } = conflict;
  const isSettled = useAppSelector((state) => selectIsSettled(state, conflict));
  const [settling, setSettling] = useState(false);
  const look = lookOfOthers(conflict);
  return (
    <Sheet
      label={t('detail.conflictDetails')}
      onClose={() => navigation.goBack()}
      prompt={settling && <SettlePrompt scanId={scanId} onDone={() => setSettling(false)} />}
    >
      <DetailHead
        name={guestName(conflict)}
        look={look}
        disagreement={isSettled ? null : conflict}
        isSettled={isSettled}
        onSettle={settling ? undefined : () => setSettling(true)}
        timezone={timezone}
      />
      <Facts
        facts={[
          [t('detail.shownAtDoor'), titleOf(look)],
          [t('detail.serverAnswer'), describeVerdict(conflict.verdict, conflict.reason)],
          [t('detail.ticketType'), conflict.ticketType],
          [t('detail.codeEndsIn'), codeEnd],
          [t('detail.time'), formatExactTime(conflict.scannedAt, timezone)],
          [t('detail.door'), conflict.doorLabel],
          [t('detail.scannedBy'), conflict.staff],
          [t('detail.firstScannedBy'), conflict.firstScan?.staff],
        ]}
      />
      <Fold testID="show-ids" label={t('detail.idsForOrganizer')}>
        <Facts facts={[[t('detail.scanId'), scanId]]} />
      </Fold>
    </Sheet>
  );
}
