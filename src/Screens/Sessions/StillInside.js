import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../component/base/Button.js';
import { Fold } from '../../component/base/Fold.js';
import { formatTime } from '../../component/base/format.js';
import { Text } from '../../component/base/Text.js';
import { t } from '../../component/language/language.js';
import { GUTTER } from '../../component/theme/theme.js';
import { selectNow } from '../../redux/connection/state.js';
import { useAppSelector, useAppStore } from '../../redux/hooks.js';
import { whoIsInside } from '../../redux/list/roll.js';
import { selectListOf, selectRecentDoors } from '../../redux/list/selectors.js';
import { guestName } from '../shared/scanWords.js';

/** @typedef {{assignment: import('../../../rules/api.js').Assignment}} Props */

const PAGE = 100;

/** @param {Props} props A door that has closed. */
export function StillInside({ assignment }) {
  const { rolls } = useAppStore();
  const { event, session } = assignment;
  const isKnown = useAppSelector(
    (state) =>
      selectRecentDoors(state).includes(assignment) &&
      !!(selectListOf(state, event.id) ?? rolls.of(event.id)),
  );
  if (!isKnown || event.cameOnly?.includes(session.checkpoint ?? '')) return null;
  return (
    <View style={styles.fold}>
      <Fold testID="still-inside" label={t('sessions.whoIsInside')}>
        <Names assignment={assignment} />
      </Fold>
    </View>
  );
}

/** @param {Props} props */
function Names({ assignment }) {
  const store = useAppStore();
  const now = useAppSelector(selectNow);
  const [limit, setLimit] = useState(PAGE);
  // eslint-disable-next-line react-hooks/exhaustive-deps -- The guests are outside Redux, so they are read again as the clock ticks.
  const roll = useMemo(() => whoIsInside(store, assignment), [store, assignment.id, now]);
  if (!roll) return null;
  const time = formatTime(roll.takenAt, assignment.event.timezone, now);
  return (
    <>
      <Text tone="muted">{t('sessions.insideAsOf', { people: roll.people, time })}</Text>
      {roll.guests.slice(0, limit).map((guest) => (
        <View key={guest.ticketId} testID="inside-guest" accessible>
          <Text variant="strong">{guestName(guest)}</Text>
          <Text variant="detail" tone="muted">
            {[
              guest.people > 1 && t('common.countPeople', { count: guest.people }),
              guest.ticketType,
            ]
              .filter(Boolean)
              .join(' · ')}
          </Text>
        </View>
      ))}
      {roll.guests.length > limit && (
        <Button label={t('find.showMore')} onPress={() => setLimit(limit * 2)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ fold: { paddingHorizontal: GUTTER } });
