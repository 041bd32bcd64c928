import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../component/base/Button.js';
import { Message } from '../../component/base/Message.js';
import { Notice } from '../../component/base/Notice.js';
import { SessionRow } from '../../component/scan/SessionRow.js';
import { Text } from '../../component/base/Text.js';
import { COLUMN, GUTTER } from '../../component/theme/theme.js';
import { chooseSession, refreshSessions } from '../../redux/flows/sessions.js';
import { useAppDispatch, useAppSelector } from '../../redux/hooks.js';
import { selectNow, statusOf } from '../../redux/selectors.js';
import { AccountNotice, INACTIVE_ORGANIZER } from '../shared/AccountNotice.js';

/** @typedef {import('../../../rules/api.js').Assignment} Assignment */

const STATUS_ORDER = { open: 0, scheduled: 1, closed: 2 };

/** @satisfies {Record<string, Parameters<typeof Message>[0]>} */
const NO_ROWS = {
  inactive: { icon: 'account-cancel-outline', ...INACTIVE_ORGANIZER },
  unreachable: {
    icon: 'cloud-off-outline',
    title: 'Your sessions could not be loaded',
    detail: 'Check the connection, then refresh.',
  },
  none: {
    icon: 'door-closed',
    title: 'No sessions assigned to you.',
    detail: 'Ask your organizer to assign you to a door, then refresh.',
  },
};

/** @param {import('../shared/routes.js').ScreenProps} props */
export function Sessions({ navigation }) {
  const dispatch = useAppDispatch();
  const {
    assignments: sessions,
    sessionsProblem,
    active,
    closedDoor,
    download,
  } = useAppSelector((state) => state.sessions);
  const expired = useAppSelector((state) => state.account.expired);
  const cardSaysClosed = useAppSelector((state) => state.scans.card?.result === 'session_closed');
  const now = useAppSelector(selectNow);
  const [refreshing, setRefreshing] = useState(false);

  useFocusEffect(
    useCallback(() => {
      dispatch(refreshSessions());
    }, [dispatch]),
  );

  async function refresh() {
    setRefreshing(true);
    await dispatch(refreshSessions());
    setRefreshing(false);
  }

  /** @param {Assignment} door */
  function choose(door) {
    dispatch(chooseSession(door));
    if (door.session.id === active?.session.id) navigation.navigate('Scan');
  }

  if (expired) {
    return (
      <ScrollView contentContainerStyle={styles.page}>
        <AccountNotice />
      </ScrollView>
    );
  }
  if (!sessions && !sessionsProblem) return <Message title="Loading your sessions…" />;

  const doors = (sessions ?? [])
    .map((door) => ({ door, status: statusOf(door, now) }))
    .sort((a, b) => STATUS_ORDER[a.status] - STATUS_ORDER[b.status]);
  const refreshButton = (
    <Button icon="refresh" label="Refresh" busy={refreshing} onPress={refresh} />
  );

  return (
    <ScrollView
      contentContainerStyle={styles.page}
      refreshControl={<RefreshControl refreshing={refreshing} onRefresh={refresh} />}
    >
      {closedDoor !== null && !cardSaysClosed && (
        <Notice
          title={`You can no longer scan at ${closedDoor}`}
          detail="The door has closed, or the organizer took you off it. Your scans are kept."
        />
      )}
      {doors.length === 0 ? (
        <Message {...NO_ROWS[sessionsProblem ?? 'none']}>{refreshButton}</Message>
      ) : (
        <>
          <Text role="heading" variant="heading">
            Choose your door
          </Text>
          {sessionsProblem === 'unreachable' && (
            <Text tone="muted">With no connection, this list may be out of date.</Text>
          )}
          {doors.map(({ door, status }) => (
            <SessionRow
              key={door.id}
              door={door}
              status={status}
              now={now}
              active={door.session.id === active?.session.id}
              opening={door.session.id === download?.door.session.id}
              onPress={() => choose(door)}
            />
          ))}
          {refreshButton}
        </>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ page: { ...COLUMN, flexGrow: 1, gap: 12, padding: GUTTER } });
