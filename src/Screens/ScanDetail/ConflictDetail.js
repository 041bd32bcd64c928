import { Facts } from '../../component/base/Facts.js';
import { formatExactTime } from '../../component/base/format.js';
import { Sheet } from '../../component/base/Sheet.js';
import { titleOf } from '../../component/scan/results.js';
import { describeVerdict, lookOfOthers, NO_NAME } from '../shared/scanWords.js';
import { DetailHead } from './DetailHead.js';

/**
 * The sheet of a conflict on another phone.
 * @param {import('@react-navigation/native-stack').NativeStackScreenProps<import('../shared/routes.js').StackRoutes, 'ConflictDetail'>} props
 */
export function ConflictDetail({ navigation, route }) {
  const { conflict, timezone } = route.params;
  const look = lookOfOthers(conflict);
  return (
    <Sheet label="Conflict details" onClose={() => navigation.goBack()}>
      <DetailHead
        name={conflict.holderName || NO_NAME}
        look={look}
        disagreement={conflict}
        timezone={timezone}
      />
      <Facts
        facts={[
          ['Shown at the door', titleOf(look)],
          ['Server’s answer', describeVerdict(conflict.verdict, conflict.reason)],
          ['Ticket type', conflict.ticketType],
          ['Time', formatExactTime(conflict.scannedAt, timezone)],
          ['Scanned by', conflict.staff],
          ['Scan ID', conflict.scanId],
        ]}
      />
    </Sheet>
  );
}
