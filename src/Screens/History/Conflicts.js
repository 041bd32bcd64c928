import { useEffect, useMemo, useState } from 'react';
import { Button } from '../../component/base/Button.js';
import { countOf } from '../../component/base/format.js';
import { Message } from '../../component/base/Message.js';
import { Text } from '../../component/base/Text.js';
import { selectOnline } from '../../redux/connection/state.js';
import { selectCountedAssignment } from '../../redux/door/selectors.js';
import { followCounts, loadSessionConflicts } from '../../redux/door/sessions.js';
import { useAppDispatch, useAppSelector } from '../../redux/hooks.js';
import {
  dismissConflicts,
  matcherOf,
  selectHistoryMixesDoors,
  selectHistoryView,
  selectListedHistory,
} from '../../redux/scan/history.js';
import { othersEntry, ownEntry } from './entries.js';
import { EntryList } from './EntryList.js';

/** @import {SessionConflict} from '../../../rules/api.js' */

/** A lead's conflicts from every phone at the door, fetched again whenever their number changes. */
function useSessionConflicts() {
  const dispatch = useAppDispatch();
  const assignment = useAppSelector(selectCountedAssignment);
  const online = useAppSelector(selectOnline);
  const [loaded, setLoaded] = useState(/** @type {SessionConflict[] | null} */ (null));
  const [failed, setFailed] = useState(false);
  const sessionId = assignment?.session.id;
  const count = assignment?.counts?.conflict;

  useEffect(() => (sessionId ? dispatch(followCounts()) : undefined), [dispatch, sessionId]);
  useEffect(() => {
    if (!sessionId) return;
    let wanted = true;
    dispatch(loadSessionConflicts(sessionId)).then((conflicts) => {
      if (!wanted) return;
      setFailed(!conflicts);
      if (conflicts) setLoaded(conflicts);
    });
    return () => void (wanted = false);
  }, [dispatch, sessionId, count, online]);

  return {
    loaded,
    failed,
    loading: !!sessionId && !loaded && !failed,
    timezone: assignment?.event.timezone ?? 'UTC',
  };
}

/** @param {import('./entries.js').Entry} entry */
const urgencyOf = ({ conflict }) => (conflict === 'turned_away' ? 1 : 0);

const OTHERS_MISSING = 'Other phones’ conflicts could not be fetched. They need the network.';

/** @param {import('../shared/routes.js').ScreenProps} props */
export function Conflicts({ navigation }) {
  const dispatch = useAppDispatch();
  const { query } = useAppSelector(selectHistoryView);
  const own = useAppSelector(selectListedHistory);
  const withDoors = useAppSelector(selectHistoryMixesDoors);
  const { loaded, failed, loading, timezone } = useSessionConflicts();

  const others = useMemo(() => {
    const ownIds = new Set(own.map(({ id }) => id));
    const matches = matcherOf(query);
    return (loaded ?? []).filter((other) => !ownIds.has(other.scanId) && matches(other));
  }, [own, loaded, query]);
  const entries = useMemo(
    () =>
      [
        ...own.map((scan) => ownEntry(scan, withDoors)),
        ...others.map((other) => othersEntry(other, timezone)),
      ].sort((a, b) => urgencyOf(b) - urgencyOf(a)),
    [own, others, withDoors, timezone],
  );

  /** @param {string} id */
  function open(id) {
    const conflict = others.find(({ scanId }) => scanId === id);
    if (conflict) navigation.navigate('ConflictDetail', { conflict, timezone });
    else navigation.navigate('ScanDetail', { id });
  }

  if (entries.length === 0) {
    if (loading) return <Message title="Asking the server…" />;
    if (failed) {
      return (
        <Message icon="cloud-off-outline" title="None on this phone" detail={OTHERS_MISSING} />
      );
    }
    return (
      <Message
        icon="flag-outline"
        title={query.trim() ? 'No conflicts match' : 'No conflicts'}
        detail="A conflict is a scan on which the door and the server disagree."
      />
    );
  }
  const onBanner = own.filter(({ dismissed }) => !dismissed).map(({ id }) => id);
  // At the foot, so that the banner is not cleared before its conflicts have been in view.
  const footer = (
    <>
      {failed && <Text tone="muted">{OTHERS_MISSING}</Text>}
      {onBanner.length > 0 && (
        <Button
          testID="dismiss-conflicts"
          icon="check-bold"
          label={`Mark ${countOf(onBanner.length, 'conflict')} as seen`}
          onPress={() => dispatch(dismissConflicts(onBanner))}
        />
      )}
    </>
  );
  return <EntryList entries={entries} onOpen={open} footer={footer} />;
}
