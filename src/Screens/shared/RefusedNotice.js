import { countOf } from '../../component/base/format.js';
import { Notice } from '../../component/base/Notice.js';
import { useAppSelector } from '../../redux/hooks.js';
import { selectOwnRefused } from '../../redux/scan/selectors.js';

/** Says that the server would not take some of the user's scans, and what it takes to deliver them. */
export function RefusedNotice() {
  const count = useAppSelector((state) => selectOwnRefused(state).length);
  const doorLabel = useAppSelector((state) => selectOwnRefused(state)[0]?.doorLabel);
  return (
    count > 0 && (
      <Notice
        title={`The server lacks ${countOf(count, 'scan')} from ${doorLabel}`}
        detail="It has no record that you work at that door. This phone keeps the scans, and sends them once your organizer has assigned you to it again."
      />
    )
  );
}
