import { Notice } from '../../component/base/Notice.js';
import { t } from '../../component/language/language.js';
import { useAppSelector } from '../../redux/hooks.js';
import { selectOwnRefused } from '../../redux/scan/selectors.js';

/** Says that the server would not take some of the user's scans, and what it takes to deliver them. */
export function RefusedNotice() {
  const count = useAppSelector((state) => selectOwnRefused(state).length);
  const doorLabel = useAppSelector((state) => selectOwnRefused(state)[0]?.doorLabel);
  return (
    count > 0 && (
      <Notice
        title={t('status.serverLacksCount', { count, door: doorLabel })}
        detail={t('status.noRecordWork')}
      />
    )
  );
}
