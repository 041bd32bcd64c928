import { Facts } from '../../component/base/Facts.js';
import { formatNumber } from '../../component/base/format.js';
import { selectOnline } from '../../redux/connection/state.js';
import { selectAssignment, selectCountedAssignment } from '../../redux/door/selectors.js';
import { useAppSelector, useGuestCount } from '../../redux/hooks.js';
import { DoorCounts } from '../shared/DoorCounts.js';
import { Section } from './Section.js';

/** The figure that Find shows, and for a lead how many are inside at each checkpoint. */
export function GuestCounts() {
  const assignment = useAppSelector(selectAssignment);
  const online = useAppSelector(selectOnline);
  const count = useGuestCount();
  if (!assignment || !count) return null;
  const { checkpoint: own = '', exit } = assignment.session;
  const { inside, expected, insideAt } = count;
  const checkpoints = assignment.isLead ? [own, ...insideAt.keys()] : exit ? [own] : [];
  const names = [...new Set(checkpoints)].sort();
  const main = names.length > 1 ? 'Inside at the main checkpoint' : 'Inside now';
  return (
    <Section
      testID="guest-counts"
      title="People"
      detail={online ? undefined : 'As far as this phone knows while it is offline.'}
    >
      <Facts
        facts={[
          ['Expected today', !exit && `${formatNumber(inside)} of ${formatNumber(expected)} in`],
          ...names.map(
            /** @returns {[string, string]} */
            (name) => [name ? `Inside at ${name}` : main, formatNumber(insideAt.get(name) ?? 0)],
          ),
        ]}
      />
    </Section>
  );
}

/**
 * For a lead.
 * @param {import('../shared/routes.js').ScreenProps} props
 */
export function SessionCounts({ navigation }) {
  const assignment = useAppSelector(selectCountedAssignment);
  const online = useAppSelector(selectOnline);
  if (!assignment?.counts) return null;
  const { doorLabel } = assignment.session;
  return (
    <Section
      testID="session-counts"
      title="Whole session"
      detail={
        online
          ? `Every phone at ${doorLabel}, as far as each has synced.`
          : `Every phone at ${doorLabel}, when this phone was last online.`
      }
    >
      <DoorCounts assignment={assignment} navigation={navigation} />
    </Section>
  );
}
