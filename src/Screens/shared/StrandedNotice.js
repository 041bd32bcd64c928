import { countOf } from '../../component/base/format.js';
import { Notice } from '../../component/base/Notice.js';
import { useAppSelector } from '../../redux/hooks.js';
import { selectStrandedCount } from '../../redux/scan/selectors.js';

/** Says that scans by someone who is no longer signed in have yet to reach the server. */
export function StrandedNotice() {
  const count = useAppSelector(selectStrandedCount);
  return (
    count > 0 && (
      <Notice
        title={`${countOf(count, 'scan')} from an earlier sign-in ${count === 1 ? 'is' : 'are'} waiting`}
        detail="This phone will sync once it is online with anyone of that event signed in."
      />
    )
  );
}
