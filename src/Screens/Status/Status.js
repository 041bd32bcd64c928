import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../component/base/Button.js';
import { Facts } from '../../component/base/Facts.js';
import { countOf, formatNumber, formatTime } from '../../component/base/format.js';
import { Text } from '../../component/base/Text.js';
import { COLUMN, GUTTER } from '../../component/theme/theme.js';
import { refreshSessions, refreshSnapshot } from '../../redux/flows/sessions.js';
import { retryNow, syncNow } from '../../redux/flows/sync.js';
import { useAppDispatch, useAppSelector } from '../../redux/hooks.js';
import { selectQueueSize } from '../../redux/scan/selectors.js';
import { selectAssignment, selectIsLead, selectList } from '../../redux/selectors.js';
import { AccountNotice } from '../shared/AccountNotice.js';
import { LeavePrompt, useLeaving } from './LeavePrompt.js';
import { useIsCurrentTab } from '../shared/routes.js';

export function Status() {
  const dispatch = useAppDispatch();
  useFocusEffect(
    useCallback(() => {
      dispatch(refreshSessions());
    }, [dispatch]),
  );
  return useIsCurrentTab() && <StatusPage />;
}

function StatusPage() {
  const dispatch = useAppDispatch();
  const door = useAppSelector(selectAssignment);
  const list = useAppSelector(selectList);
  const queued = useAppSelector(selectQueueSize);
  const isLead = useAppSelector(selectIsLead);
  const user = useAppSelector((state) => state.account.user);
  const downloading = useAppSelector((state) => state.sessions.download !== null);
  const { online, syncing, lastSyncAt, now } = useAppSelector((state) => state.connection);
  const leaving = useLeaving();
  /** @param {string | number} at */
  const time = (at) => formatTime(at, door?.event.timezone, now);

  return (
    <>
      <ScrollView style={styles.scroll} contentContainerStyle={styles.page}>
        <AccountNotice />
        <Section title="This phone">
          <Facts
            facts={[
              ['Queue', queued ? `${countOf(queued, 'scan')} waiting` : 'Empty'],
              ['Last sync', lastSyncAt ? time(lastSyncAt) : 'Not yet'],
              ['Snapshot taken', door && (list ? time(list.takenAt) : 'No ticket list')],
              ['Tickets in it', list && formatNumber(list.count)],
            ]}
          />
          {!online && (
            <Text variant="detail" tone="muted">
              The server cannot be reached. Scans stay on this phone and sync by themselves.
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
          {isLead && queued > 0 && (
            <Button
              testID="force-retry"
              icon="restart"
              label="Force retry"
              onPress={() => dispatch(retryNow())}
            />
          )}
          {door && (
            <Button
              testID="refresh-snapshot"
              icon="download"
              label="Refresh snapshot"
              busy={downloading}
              onPress={() => dispatch(refreshSnapshot())}
            />
          )}
        </Section>
        {door?.counts && (
          <Section title="Whole session" testID="session-counts">
            <Text variant="detail" tone="muted">
              {`Every phone at ${door.session.doorLabel}, ${online ? 'as far as each has synced' : 'when this phone was last online'}.`}
            </Text>
            <Facts
              facts={[
                ['Admitted', formatNumber(door.counts.admitted)],
                ['Duplicates', formatNumber(door.counts.duplicate)],
                ['Rejected', formatNumber(door.counts.rejected)],
                ['Conflicts', formatNumber(door.counts.conflict)],
              ]}
            />
          </Section>
        )}
        {/* At the foot, so that a double tap on Delete lands on the question's Cancel. */}
        <Section title={user?.displayName ?? ''} style={styles.foot}>
          <Text variant="detail" tone="muted">
            {user?.email}
          </Text>
          {door && (
            <Button
              testID="end-session"
              icon="door-closed"
              label="End session"
              onPress={() => leaving.begin('end')}
            />
          )}
          <Button
            testID="sign-out"
            icon="logout"
            label="Sign out"
            onPress={() => leaving.begin('signOut')}
          />
          <Button
            testID="delete-data"
            kind="danger"
            icon="delete-outline"
            label="Delete my data"
            onPress={() => leaving.begin('delete')}
          />
        </Section>
      </ScrollView>
      <LeavePrompt leaving={leaving} />
    </>
  );
}

/** @param {import('react').PropsWithChildren<{title: string}> & import('react-native').ViewProps} props */
function Section({ title, testID, style, children }) {
  return (
    <View testID={testID} style={[styles.section, style]}>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  scroll: { flex: 1 },
  page: { ...COLUMN, flexGrow: 1, gap: 28, padding: GUTTER },
  section: { gap: 8 },
  foot: { marginTop: 'auto' },
});
