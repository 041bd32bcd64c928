import { QUEUE_LIMIT } from '../../../rules/limits.js';
import { Announced } from '../../component/base/Announced';
import { Banner } from '../../component/base/Banner.js';
import { formatNumber, formatTime } from '../../component/base/format.js';
import { refreshSnapshot } from '../../redux/flows/sessions.js';
import { dismissConflicts } from '../../redux/scan/history.js';
import { syncNow } from '../../redux/flows/sync.js';
import { useAppDispatch, useAppSelector } from '../../redux/hooks.js';
import { selectConflicts, selectQueueLevel } from '../../redux/scan/selectors.js';
import { selectList, selectListIsStale, selectNow } from '../../redux/selectors.js';
import { explainConflict, nameOf } from './scanWords.js';

const LIMIT = formatNumber(QUEUE_LIMIT);
const QUEUE_BANNERS = {
  nearly_full: {
    title: 'The queue is nearly full',
    detail: `Get online soon: it stops at ${LIMIT}.`,
  },
  full: { title: 'The queue is full', detail: 'Get online to go on scanning.' },
};

/**
 * At most three: conflicts, the queue and the ticket list.
 * @param {{onOpenHistory: () => void}} props
 */
export function Banners({ onOpenHistory }) {
  return (
    <>
      <ConflictBanner onPress={onOpenHistory} />
      <QueueBanner />
      <ListBanner />
    </>
  );
}

/** @param {{onPress: () => void}} props */
function ConflictBanner({ onPress }) {
  const dispatch = useAppDispatch();
  const latest = useAppSelector((state) => selectConflicts(state).at(-1));
  const count = useAppSelector((state) => selectConflicts(state).length);
  const detail = useAppSelector((state) => latest && explainConflict(state, latest));
  if (!latest || !detail) return null;
  const title =
    count === 1
      ? `1 conflict: ${nameOf(latest)}`
      : `${formatNumber(count)} conflicts. Latest: ${nameOf(latest)}`;
  return (
    <Announced text={`${title}. ${detail}`}>
      <Banner
        testID="conflict-banner"
        signal="conflict"
        icon="flag"
        title={title}
        detail={detail}
        onPress={onPress}
        onDismiss={() => dispatch(dismissConflicts())}
      />
    </Announced>
  );
}

function QueueBanner() {
  const dispatch = useAppDispatch();
  const level = useAppSelector(selectQueueLevel);
  if (level === 'ok') return null;
  const { title, detail } = QUEUE_BANNERS[level];
  return (
    <Announced text={`${title}. ${detail}`}>
      <Banner
        testID="queue-banner"
        signal="warning"
        icon="tray-full"
        title={title}
        detail={detail}
        onPress={() => dispatch(syncNow())}
      />
    </Announced>
  );
}

function ListBanner() {
  const dispatch = useAppDispatch();
  const { active, download, downloadProblem } = useAppSelector((state) => state.sessions);
  const list = useAppSelector(selectList);
  const stale = useAppSelector(selectListIsStale);
  const now = useAppSelector(selectNow);

  if (download) {
    const { bytes, saved } = download;
    return (
      <Banner
        testID="download-banner"
        signal="progress"
        icon="download"
        title={saved === null ? 'Downloading the ticket list…' : 'Saving the ticket list…'}
        detail={
          saved === null
            ? `${formatNumber(Math.round(bytes / 1000))} kB so far`
            : `${Math.round(saved * 100)}%`
        }
        progress={saved ?? undefined}
      />
    );
  }
  if (!active || (list && !stale && !downloadProblem)) return null;

  const common = /** @type {const} */ ({
    signal: 'warning',
    icon: 'refresh',
    onPress: () => dispatch(refreshSnapshot()),
  });
  const retry =
    downloadProblem === 'not_saved' ? 'Free some storage, then tap here.' : 'Tap to retry.';
  if (!list) {
    return (
      <Banner
        {...common}
        testID="no-list-banner"
        title="No ticket list on this phone"
        detail={`Scanning works only online. ${retry}`}
      />
    );
  }
  const takenAt = formatTime(list.takenAt, active.event.timezone, now);
  return (
    <Banner
      {...common}
      testID={stale ? 'stale-banner' : 'download-failed-banner'}
      title={stale ? 'Snapshot is over 30 minutes old' : 'The ticket list did not download'}
      detail={
        downloadProblem
          ? `Still using the one from ${takenAt}. ${retry}`
          : `Ticket list from ${takenAt}. Tap to refresh.`
      }
    />
  );
}
