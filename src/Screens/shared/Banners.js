import { useEffect } from 'react';
import { QUEUE_LIMIT } from '../../../rules/limits.js';
import { BannerStrip } from '../../component/base/BannerStrip.js';
import { countOf, formatNumber, formatTime } from '../../component/base/format.js';
import { selectNow, selectOnline } from '../../redux/connection/state.js';
import { selectAssignment, selectLostSession } from '../../redux/door/selectors.js';
import { useAppDispatch, useAppSelector } from '../../redux/hooks.js';
import { refreshSnapshot } from '../../redux/list/opening.js';
import {
  selectDownload,
  selectDownloadProblem,
  selectList,
  selectListIsStale,
} from '../../redux/list/selectors.js';
import { conflictsOpened } from '../../redux/scan/history.js';
import {
  followOthersConflicts,
  selectTurnedAwayElsewhere,
  selectTurnedAwayUnnamed,
} from '../../redux/scan/othersConflicts.js';
import { selectConflicts, selectQueueLevel } from '../../redux/scan/selectors.js';
import { syncNow } from '../../redux/sync/loop.js';
import { explainLostSession } from './accountWords.js';
import { disagreementOf, explainConflict } from './conflictWords.js';
import { nameOf, NO_NAME } from './scanWords.js';

/** @import {Banner} from '../../component/base/BannerStrip.js' */
/** @typedef {(tab: 'Sessions' | 'History') => void} Open */

const QUEUE_WORDS = {
  nearly_full: {
    title: 'The queue is nearly full',
    detail: `Get online soon: it stops at ${formatNumber(QUEUE_LIMIT)}.`,
  },
  full: { title: 'The queue is full', detail: 'Get online to go on scanning.' },
};

/**
 * What needs attention, the most pressing first.
 * @param {{open: Open}} props
 */
export function Banners({ open }) {
  const lost = useLostSessionBanner(open);
  const list = useListBanner();
  const banners = [
    lost,
    useDownloadBanner(),
    useConflictBanner(open),
    useQueueBanner(),
    // A lost door takes its list with it, and no retry brings that back.
    lost ? null : list,
    usePlatformBanner(),
  ];
  return <BannerStrip banners={banners.filter((banner) => banner !== null)} />;
}

/**
 * For the moment between losing a door and leaving it.
 * @param {Open} open
 * @returns {Banner | null}
 */
function useLostSessionBanner(open) {
  const lost = useAppSelector(selectLostSession);
  const sessionId = useAppSelector((state) => selectAssignment(state)?.session.id);
  if (!lost || lost.sessionId !== sessionId) return null;
  return {
    testID: 'lost-session-banner',
    signal: 'warning',
    icon: 'door-closed-lock',
    ...explainLostSession(lost),
    onPress: () => open('Sessions'),
  };
}

/**
 * @param {Open} open
 * @returns {Banner | null}
 */
function useConflictBanner(open) {
  const dispatch = useAppDispatch();
  const own = useAppSelector(selectConflicts);
  const others = useAppSelector(selectTurnedAwayElsewhere);
  const unnamed = useAppSelector(selectTurnedAwayUnnamed);
  const now = useAppSelector(selectNow);
  const online = useAppSelector(selectOnline);
  const sessionId = useAppSelector((state) => selectAssignment(state)?.session.id);
  // It starts afresh at a new door and once online again, so a lead does not wait for a round.
  useEffect(() => dispatch(followOthersConflicts()), [dispatch, sessionId, online]);
  const count = own.length + others.length + unnamed;
  if (count === 0) return null;

  const [scan, other] = [own.at(0), others.at(0)];
  const disagreement = scan && disagreementOf(scan);
  let name = '';
  let detail = 'Another phone may have turned a valid guest away.';
  if (scan && disagreement && (disagreement.conflict === 'turned_away' || !other)) {
    name = nameOf(scan);
    detail = explainConflict(disagreement, scan.timezone, now);
  } else if (other) {
    name = other.holderName || NO_NAME;
    detail = explainConflict(other, other.timezone, now);
  }
  const rest = count > 1 ? ` +${formatNumber(count - 1)}` : '';
  return {
    testID: 'conflict-banner',
    signal: 'conflict',
    icon: 'flag',
    title: name ? `${countOf(count, 'conflict')}: ${name}${rest}` : countOf(count, 'conflict'),
    detail,
    onPress() {
      dispatch(conflictsOpened());
      open('History');
    },
  };
}

/** @returns {Banner | null} */
function useQueueBanner() {
  const dispatch = useAppDispatch();
  const level = useAppSelector(selectQueueLevel);
  if (level === 'ok') return null;
  return {
    testID: 'queue-banner',
    signal: 'warning',
    icon: 'tray-full',
    ...QUEUE_WORDS[level],
    onPress: () => dispatch(syncNow()),
  };
}

/** @returns {Banner | null} */
function useDownloadBanner() {
  const download = useAppSelector(selectDownload);
  if (!download) return null;
  const { bytes, saved } = download;
  const banner = /** @type {const} */ ({
    testID: 'download-banner',
    signal: 'progress',
    icon: 'download',
  });
  if (saved !== null) {
    const detail = `${Math.round(saved * 100)}%`;
    return { ...banner, title: 'Saving the ticket list…', detail, progress: saved };
  }
  // Android counts no bytes of a compressed reply.
  const detail = bytes
    ? `${formatNumber(Math.ceil(bytes / 1000))} kB so far`
    : 'Keep the app open.';
  return { ...banner, title: 'Downloading the ticket list…', detail };
}

/** @returns {Banner | null} */
function useListBanner() {
  const dispatch = useAppDispatch();
  const timezone = useAppSelector((state) => selectAssignment(state)?.event.timezone);
  const downloading = useAppSelector((state) => selectDownload(state) !== null);
  const problem = useAppSelector(selectDownloadProblem);
  const takenAt = useAppSelector((state) => selectList(state)?.takenAt);
  const stale = useAppSelector(selectListIsStale);
  const online = useAppSelector(selectOnline);
  const now = useAppSelector(selectNow);
  if (!timezone || downloading || (takenAt && !stale && !problem)) return null;

  const banner = /** @type {const} */ ({
    signal: 'warning',
    icon: 'refresh',
    onPress: () => dispatch(refreshSnapshot()),
  });
  const retry = problem === 'not_saved' ? 'Free some storage, then tap.' : 'Tap to retry.';
  if (!takenAt) {
    return {
      ...banner,
      testID: 'no-list-banner',
      title: 'No ticket list on this phone',
      detail: `Scanning works only online. ${retry}`,
    };
  }
  const from = formatTime(takenAt, timezone, now);
  return {
    ...banner,
    testID: stale ? 'stale-banner' : 'download-failed-banner',
    title: stale ? 'The ticket list is over 30 minutes old' : 'The ticket list did not download',
    detail: stale
      ? `It is from ${from}. ${online ? retry : 'Get online to update it.'}`
      : `Still using the one from ${from}. ${retry}`,
  };
}

/**
 * Offline the phone hears of no sale anyway, and may not know that the platform is back.
 * @returns {Banner | null}
 */
function usePlatformBanner() {
  const assignment = useAppSelector(selectAssignment);
  const online = useAppSelector(selectOnline);
  const now = useAppSelector(selectNow);
  if (!online || !assignment?.platformSilentSince) return null;
  const since = formatTime(assignment.platformSilentSince, assignment.event.timezone, now);
  return {
    testID: 'platform-banner',
    signal: 'progress',
    icon: 'cloud-alert-outline',
    title: 'No word from the ticket platform',
    detail: `Sales and refunds made after ${since} are not known here.`,
  };
}
