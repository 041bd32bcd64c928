import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../component/base/Button.js';
import { Fold } from '../../component/base/Fold.js';
import { Message } from '../../component/base/Message.js';
import { Notice } from '../../component/base/Notice.js';
import { Text } from '../../component/base/Text.js';
import { t } from '../../component/language/language.js';
import { COLUMN, GUTTER } from '../../component/theme/theme.js';
import { selectNow } from '../../redux/connection/state.js';
import { selectAccount } from '../../redux/connection/user.js';
import {
  selectAssignment,
  selectAssignments,
  selectLostSession,
  selectSessionsProblem,
  statusOf,
} from '../../redux/door/selectors.js';
import { refreshSessions } from '../../redux/door/sessions.js';
import { useAppStore, useAppSelector } from '../../redux/hooks.js';
import { chooseSession } from '../../redux/list/opening.js';
import { selectDownload } from '../../redux/list/selectors.js';
import { selectCard } from '../../redux/scan/selectors.js';
import { explainLostSession, inactiveOrganizer } from '../shared/accountWords.js';
import { DoorCounts } from '../shared/DoorCounts.js';
import { RefusedNotice } from '../shared/RefusedNotice.js';
import { SessionRow } from './SessionRow.js';
import { SignInEnded } from './SignInEnded.js';
import { StillInside } from './StillInside.js';

/** @import {Assignment} from '../../../rules/api.js' */

const STATUS_ORDER = { open: 0, scheduled: 1, closed: 2 };

/** @type {() => Record<'inactive' | 'unreachable' | 'refused' | 'none', Parameters<typeof Message>[0]>} */
const noRowsMessages = () => ({
  inactive: { icon: 'account-cancel-outline', ...inactiveOrganizer() },
  unreachable: {
    icon: 'cloud-off-outline',
    title: t('sessions.sessionsCouldNot'),
    detail: t('sessions.checkConnectionThen'),
  },
  refused: {
    icon: 'alert',
    title: t('sessions.sessionsCouldNot'),
    detail: t('common.notTheNetwork'),
  },
  none: {
    icon: 'door-closed',
    title: t('sessions.noSessionsAssigned'),
    detail: t('sessions.askOrganizerAssign'),
  },
});

/** @param {import('../shared/routes.js').ScreenProps} props */
export function Sessions({ navigation }) {
  const store = useAppStore();
  const assignments = useAppSelector(selectAssignments);
  const problem = useAppSelector(selectSessionsProblem);
  const { expired } = useAppSelector(selectAccount);
  const now = useAppSelector(selectNow);
  const [refreshing, setRefreshing] = useState(false);

  useFocusEffect(
    useCallback(() => {
      refreshSessions(store);
    }, [store]),
  );

  async function refresh() {
    setRefreshing(true);
    await refreshSessions(store);
    setRefreshing(false);
  }

  if (expired) return <SignInEnded />;
  if (!assignments && !problem) return <Message title={t('sessions.loadingYourSessions')} />;

  const sorted = [...(assignments ?? [])].sort(
    (a, b) => STATUS_ORDER[statusOf(a, now)] - STATUS_ORDER[statusOf(b, now)],
  );
  const buttons = (
    <>
      <Button icon="refresh" label={t('sessions.refresh')} busy={refreshing} onPress={refresh} />
      <Button
        testID="scan-invitation"
        icon="qrcode-scan"
        label={t('sessions.addAnInvitation')}
        onPress={() => navigation.navigate('InvitationCamera')}
      />
    </>
  );

  return (
    <>
      {problem !== 'inactive' && <LostSession />}
      <ScrollView
        contentContainerStyle={styles.page}
        refreshControl={<RefreshControl refreshing={refreshing} onRefresh={refresh} />}
      >
        <RefusedNotice />
        {sorted.length === 0 ? (
          <Message {...noRowsMessages()[problem ?? 'none']}>{buttons}</Message>
        ) : (
          <>
            <Text role="heading" variant="heading">
              {t('sessions.chooseYourDoor')}
            </Text>
            {problem === 'unreachable' && (
              <Text tone="muted">{t('sessions.withNoConnection')}</Text>
            )}
            {sorted.map((assignment) => (
              <Choice key={assignment.id} assignment={assignment} navigation={navigation} />
            ))}
            {buttons}
          </>
        )}
      </ScrollView>
    </>
  );
}

/** Stands above the list and not in it, where it could be scrolled out of view. */
function LostSession() {
  const lost = useAppSelector(selectLostSession);
  const cardSaysSo = useAppSelector((state) => selectCard(state)?.result === 'session_closed');
  if (!lost || cardSaysSo) return null;
  return (
    <ScrollView testID="lost-session" style={styles.pinned} contentContainerStyle={styles.notice}>
      <Notice {...explainLostSession(lost)} />
    </ScrollView>
  );
}

/** @param {import('../shared/routes.js').ScreenProps & {assignment: Assignment}} props */
function Choice({ assignment, navigation }) {
  const store = useAppStore();
  const { session } = assignment;
  const now = useAppSelector(selectNow);
  const active = useAppSelector((state) => selectAssignment(state)?.session.id === session.id);
  const status = statusOf(assignment, now);
  return (
    <View>
      <SessionRow
        assignment={assignment}
        status={status}
        now={now}
        active={active}
        opening={useAppSelector((state) => selectDownload(state)?.sessionId === session.id)}
        onPress={() => {
          chooseSession(store, assignment);
          if (active) navigation.navigate('Scan');
        }}
      />
      {status === 'closed' && <StillInside assignment={assignment} />}
      {status === 'closed' && assignment.counts && (
        <View testID={`closed-${session.id}`} style={styles.counts}>
          <Fold
            testID="door-counts"
            label={
              assignment.counts.conflict > 0
                ? t('sessions.countsCountConflicts', { count: assignment.counts.conflict })
                : t('sessions.counts')
            }
          >
            <DoorCounts assignment={assignment} navigation={navigation} />
          </Fold>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { ...COLUMN, flexGrow: 1, gap: 12, padding: GUTTER },
  counts: { paddingHorizontal: GUTTER },
  pinned: { flexGrow: 0, flexShrink: 0, maxHeight: '50%' },
  notice: { ...COLUMN, padding: GUTTER, paddingBottom: 4 },
});
