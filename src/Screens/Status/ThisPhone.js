import { Button } from '../../component/base/Button.js';
import { Facts } from '../../component/base/Facts.js';
import { countOf, formatNumber, formatTime } from '../../component/base/format.js';
import { Notice } from '../../component/base/Notice.js';
import { Text } from '../../component/base/Text.js';
import { selectNow } from '../../redux/connection/state.js';
import { selectAccount } from '../../redux/connection/user.js';
import { selectAssignment, selectIsLead } from '../../redux/door/selectors.js';
import { useAppDispatch, useAppSelector } from '../../redux/hooks.js';
import { refreshSnapshot } from '../../redux/list/opening.js';
import { selectConnection, selectDownload, selectList } from '../../redux/list/selectors.js';
import { selectQueueSize, selectStrandedCount } from '../../redux/scan/selectors.js';
import { retryNow, syncNow } from '../../redux/sync/loop.js';
import { RefusedNotice } from '../shared/RefusedNotice.js';
import { StrandedNotice } from '../shared/StrandedNotice.js';
import { Section } from './Section.js';

/** @type {Record<NonNullable<ReturnType<typeof selectConnection>['failure']>, [string, string]>} */
const FAILURES = {
  no_network: ['The server cannot be reached', 'Check the Wi-Fi or mobile data.'],
  timeout: ['The server is not answering in time', 'The signal may be weak here.'],
  not_our_server: [
    'Something else answers in the server’s place',
    'This Wi-Fi may want a sign-in, or the server may be down.',
  ],
  cannot_write: ['The server cannot save scans', 'Its disk may be full. Tell your organizer.'],
  busy: ['The server is busy', 'Give it a moment.'],
  server_error: ['The server has a fault', 'Tell your organizer if it lasts.'],
  unanswered: ['The server did not take some scans', 'Tell your organizer if it lasts.'],
};

export function ThisPhone() {
  const dispatch = useAppDispatch();
  const assignment = useAppSelector(selectAssignment);
  const list = useAppSelector(selectList);
  const queued = useAppSelector(selectQueueSize);
  const stranded = useAppSelector(selectStrandedCount);
  const isLead = useAppSelector(selectIsLead);
  const downloading = useAppSelector((state) => selectDownload(state) !== null);
  const { online, syncing, lastSyncAt, failure } = useAppSelector(selectConnection);
  const { expired } = useAppSelector(selectAccount);
  const now = useAppSelector(selectNow);
  const trouble = failure ? FAILURES[failure] : !online && FAILURES.no_network;
  const outlook = expired ? 'until you sign in again' : 'and sync by themselves';
  const noQueue = stranded ? 'None of yours' : 'Empty';
  /** @param {string | number} at */
  const time = (at) => formatTime(at, assignment?.event.timezone, now);

  return (
    <Section title="This phone">
      <Facts
        facts={[
          ['Queue', queued ? `${countOf(queued, 'scan')} waiting` : noQueue],
          ['Last sync', lastSyncAt ? time(lastSyncAt) : 'Not yet'],
          ['Snapshot taken', assignment && (list ? time(list.takenAt) : 'No ticket list')],
          ['Tickets in it', list && formatNumber(list.count)],
        ]}
      />
      {assignment && (
        <Text variant="detail" tone="muted">
          The snapshot is this phone’s copy of the ticket list, for scanning with no network. It
          keeps itself up to date while you are online.
        </Text>
      )}
      <Button
        testID="sync-now"
        kind="main"
        icon="sync"
        label="Sync now"
        busy={syncing}
        onPress={() => dispatch(syncNow())}
      />
      {trouble && (
        <Notice title={trouble[0]} detail={`${trouble[1]} Scans stay on this phone ${outlook}.`} />
      )}
      <RefusedNotice />
      <StrandedNotice />
      {isLead && queued > 0 && (
        <Button
          testID="force-retry"
          icon="restart"
          label="Force retry"
          onPress={() => dispatch(retryNow())}
        />
      )}
      {assignment && (
        <Button
          testID="refresh-snapshot"
          icon="download"
          label="Refresh snapshot"
          busy={downloading}
          onPress={() => dispatch(refreshSnapshot())}
        />
      )}
    </Section>
  );
}
