import { QUEUE_LIMIT } from '../../../rules/limits.js';
import { BannerStrip } from '../../component/base/BannerStrip.js';
import { formatTime } from '../../component/base/format.js';
import { sentences, t } from '../../component/language/language.js';
import { selectIsOtherDatabase, selectNow, selectOnline } from '../../redux/connection/state.js';
import { selectAssignment, selectLostSession } from '../../redux/door/selectors.js';
import { useAppSelector, useAppStore } from '../../redux/hooks.js';
import { refreshSnapshot } from '../../redux/list/opening.js';
import {
  selectDownload,
  selectDownloadProblem,
  selectList,
  selectListIsStale,
} from '../../redux/list/selectors.js';
import { conflictsOpened } from '../../redux/scan/historyState.js';
import {
  selectTurnedAwayElsewhere,
  selectTurnedAwayUnnamed,
} from '../../redux/scan/othersConflicts.js';
import { selectConflicts, selectQueueLevel } from '../../redux/scan/selectors.js';
import { syncNow } from '../../redux/sync/loop.js';
import { explainLostSession } from './accountWords.js';
import { disagreementOf, explainConflict } from './conflictWords.js';
import { guestName, nameOf } from './scanWords.js';

/** @import {Banner} from '../../component/base/BannerStrip.js' */
/** @typedef {(tab: 'Sessions' | 'History' | 'Status') => void} Open */

const queueWords = () => ({
  nearly_full: {
    title: t('banner.queueNearlyFull'),
    detail: t('banner.getOnlineSoon', { limit: QUEUE_LIMIT }),
  },
  full: { title: t('banner.queueFull'), detail: t('banner.getOnlineGo') },
});

/**
 * What needs attention, the most pressing first.
 * @param {{open: Open}} props
 */
export function Banners({ open }) {
  const lost = useLostSessionBanner(open);
  const list = useListBanner();
  const [conflict, queue] = [useConflictBanner(open), useQueueBanner()];
  const isFull = useAppSelector(selectQueueLevel) === 'full';
  const banners = [
    lost,
    useDatabaseBanner(open),
    useDownloadBanner(),
    // A full queue stops the door, and a conflict can wait.
    ...(isFull ? [queue, conflict] : [conflict, queue]),
    // When a door is lost its list is erased, and a retry would not bring it back.
    lost ? null : list,
    usePlatformBanner(),
    useLimitsBanner(),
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
  const store = useAppStore();
  const own = useAppSelector(selectConflicts);
  const others = useAppSelector(selectTurnedAwayElsewhere);
  const unnamed = useAppSelector(selectTurnedAwayUnnamed);
  const now = useAppSelector(selectNow);
  const count = own.length + others.length + unnamed;
  if (count === 0) return null;

  const [scan, other] = [own.at(0), others.at(0)];
  const disagreement = scan && disagreementOf(scan);
  let name = '';
  let detail = t('banner.anotherPhoneMay');
  if (scan && disagreement && (disagreement.conflict === 'turned_away' || !other)) {
    name = nameOf(scan);
    detail = explainConflict(disagreement, scan.timezone, now);
  } else if (other) {
    name = guestName(other);
    detail = explainConflict(other, other.timezone, now);
  }
  return {
    testID: 'conflict-banner',
    signal: 'conflict',
    icon: 'flag',
    title: conflictTitle(count, name),
    detail,
    onPress() {
      store.dispatch(conflictsOpened());
      open('History');
    },
  };
}

/** @type {(count: number, name: string) => string} */
function conflictTitle(count, name) {
  if (!name) return t('banner.countConflicts', { count });
  if (count === 1) return t('banner.oneConflictName', { name });
  return t('banner.countConflictsName', { count, name, others: count - 1 });
}

/** @returns {Banner | null} */
function useQueueBanner() {
  const store = useAppStore();
  const level = useAppSelector(selectQueueLevel);
  if (level === 'ok') return null;
  return {
    testID: 'queue-banner',
    signal: 'warning',
    icon: 'tray-full',
    ...queueWords()[level],
    onPress: () => syncNow(store),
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
    const detail = t('banner.percent', { percent: Math.round(saved * 100) });
    return { ...banner, title: t('banner.savingTicketList'), detail, progress: saved };
  }
  // Android counts no bytes of a compressed reply.
  const detail = bytes
    ? t('banner.sizeKbSo', { size: Math.ceil(bytes / 1000) })
    : t('banner.keepAppOpen');
  return { ...banner, title: t('banner.downloadingTicketList'), detail };
}

/** @returns {Banner | null} */
function useListBanner() {
  const store = useAppStore();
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
    onPress: () => refreshSnapshot(store),
  });
  const retry = problem === 'not_saved' ? t('banner.freeSomeStorage') : t('banner.tapToRetry');
  if (!takenAt) {
    return {
      ...banner,
      testID: 'no-list-banner',
      title: t('banner.noTicketList'),
      detail: sentences(t('banner.scanningWorksOnly'), retry),
    };
  }
  const from = formatTime(takenAt, timezone, now);
  return {
    ...banner,
    testID: stale ? 'stale-banner' : 'download-failed-banner',
    title: stale ? t('banner.ticketListOver') : t('banner.ticketListDid'),
    detail: stale
      ? sentences(
          t('banner.fromTime', { time: from }),
          online ? retry : t('banner.getOnlineUpdate'),
        )
      : sentences(t('banner.stillUsingOne', { time: from }), retry),
  };
}

/**
 * Warns that the ticketing platform is not answering. It is not shown offline, where the phone hears of no
 * sale anyway and may not know that the platform is back.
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
    title: t('banner.noWordFrom'),
    detail: t('banner.salesRefundsMade', { time: since }),
  };
}

/**
 * Tells a lead what the platform's list asks that this door cannot follow.
 * @returns {Banner | null}
 */
function useLimitsBanner() {
  const assignment = useAppSelector(selectAssignment);
  const limits =
    assignment?.isLead && !assignment.session.exit && assignment.session.policy?.limits;
  if (!limits) return null;
  const words = {
    wristbands: t('banner.wristbandsRefused'),
    wristbands_ignored: t('banner.wristbandsIgnored'),
    gates: t('banner.rulesNameGates'),
    unknown_rule: t('banner.ruleNotKnown'),
  };
  return {
    testID: 'limits-banner',
    signal: 'warning',
    icon: 'alert',
    title: t('banner.doorDiffers'),
    detail: sentences(...limits.map((limit) => words[limit])),
  };
}

/**
 * @param {Open} open
 * @returns {Banner | null}
 */
function useDatabaseBanner(open) {
  if (!useAppSelector(selectIsOtherDatabase)) return null;
  return {
    testID: 'other-database-banner',
    signal: 'warning',
    icon: 'database-alert-outline',
    title: t('status.serverHasOtherData'),
    detail: t('banner.phoneChecksAlone'),
    onPress: () => open('Status'),
  };
}
