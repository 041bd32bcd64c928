import { Notice } from '../../component/base/Notice.js';
import { t } from '../../component/language/language.js';
import { useAppSelector } from '../../redux/hooks.js';
import { selectStrandedCount } from '../../redux/scan/selectors.js';

/** Says that scans by someone who is no longer signed in have yet to reach the server. */
export function StrandedNotice() {
  const count = useAppSelector(selectStrandedCount);
  return (
    count > 0 && (
      <Notice title={t('status.countScansFrom', { count })} detail={t('status.phoneWillSync')} />
    )
  );
}
