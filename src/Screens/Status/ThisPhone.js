import { Button } from '../../component/base/Button.js';
import { Facts } from '../../component/base/Facts.js';
import { formatTime } from '../../component/base/format.js';
import { Notice } from '../../component/base/Notice.js';
import { Text } from '../../component/base/Text.js';
import { formatNumber, sentences, t } from '../../component/language/language.js';
import { selectNow } from '../../redux/connection/state.js';
import { selectAccount } from '../../redux/connection/user.js';
import { selectAssignment, selectIsLead } from '../../redux/door/selectors.js';
import { useAppStore, useAppSelector } from '../../redux/hooks.js';
import { refreshSnapshot } from '../../redux/list/opening.js';
import { selectConnection, selectDownload, selectList } from '../../redux/list/selectors.js';
import { selectQueueSize, selectStrandedCount } from '../../redux/scan/selectors.js';
import { retryNow, syncNow } from '../../redux/sync/loop.js';
import { RefusedNotice } from '../shared/RefusedNotice.js';
import { StrandedNotice } from '../shared/StrandedNotice.js';
import { Section } from './Section.js';
import { Readiness } from '../Sessions/Readiness.js';

/** @type {() => Record<NonNullable<ReturnType<typeof selectConnection>['failure']>, [string, string]>} */
const failures = () => ({
  unsteady: [t('status.connectionUnsteady'), t('status.signalMayWeak')],
  no_network: [t('status.serverCannotReached'), t('status.checkWifiMobile')],
  timeout: [t('status.serverNotAnswering'), t('status.signalMayWeak')],
  not_our_server: [t('status.somethingElseAnswers'), t('status.wifiMayWant')],
  other_database: [t('status.serverHasOtherData'), t('status.tellOrganizerOrSignOut')],
  cannot_write: [t('status.serverCannotSave'), t('status.diskMayFull')],
  busy: [t('common.serverBusy'), t('status.giveMoment')],
  server_error: [t('status.serverFault'), t('status.tellOrganizerIf')],
  unanswered: [t('status.scansNotTaken'), t('status.tellOrganizerIf')],
});

export function ThisPhone() {
  const store = useAppStore();
  const assignment = useAppSelector(selectAssignment);
  const list = useAppSelector(selectList);
  const queued = useAppSelector(selectQueueSize);
  const stranded = useAppSelector(selectStrandedCount);
  const isLead = useAppSelector(selectIsLead);
  const downloading = useAppSelector((state) => selectDownload(state) !== null);
  const { online, syncing, lastSyncAt, failure } = useAppSelector(selectConnection);
  const { expired } = useAppSelector(selectAccount);
  const now = useAppSelector(selectNow);
  const trouble = failure ? failures()[failure] : !online && failures().no_network;
  const outlook = expired ? t('status.scansStayOn') : t('status.scansStayOnPhone');
  const noQueue = stranded ? t('status.noneOfYours') : t('status.empty');
  /** @param {string | number} at */
  const time = (at) => formatTime(at, assignment?.event.timezone, now);

  return (
    <Section title={t('status.thisPhone')}>
      <Facts
        facts={[
          [t('status.queue'), queued ? t('status.countScansWaiting', { count: queued }) : noQueue],
          [t('status.lastSync'), lastSyncAt ? time(lastSyncAt) : t('status.notYet')],
          [
            t('status.snapshotTaken'),
            assignment && (list ? time(list.takenAt) : t('status.noTicketList')),
          ],
          [t('status.ticketsInIt'), list && formatNumber(list.count)],
        ]}
      />
      {assignment && <Readiness assignment={assignment} now={now} />}
      {assignment && (
        <Text variant="detail" tone="muted">
          {t('status.snapshotPhoneCopy')}
        </Text>
      )}
      <Button
        testID="sync-now"
        kind="main"
        icon="sync"
        label={t('common.syncNow')}
        busy={syncing}
        onPress={() => syncNow(store)}
      />
      {trouble && <Notice title={trouble[0]} detail={sentences(trouble[1], outlook)} />}
      <RefusedNotice />
      <StrandedNotice />
      {isLead && queued > 0 && (
        <Button
          testID="force-retry"
          icon="restart"
          label={t('status.forceRetry')}
          onPress={() => retryNow(store)}
        />
      )}
      {assignment && (
        <Button
          testID="refresh-snapshot"
          icon="download"
          label={t('status.refreshSnapshot')}
          busy={downloading}
          onPress={() => refreshSnapshot(store)}
        />
      )}
    </Section>
  );
}
