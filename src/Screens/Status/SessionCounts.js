import { Facts } from '../../component/base/Facts.js';
import { formatNumber, t } from '../../component/language/language.js';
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
  const main = names.length > 1 ? t('status.insideAtMain') : t('status.insideNow');
  return (
    <Section
      testID="guest-counts"
      title={t('status.people')}
      detail={online ? undefined : t('status.asFarAs')}
    >
      <Facts
        facts={[
          [
            t('status.expectedToday'),
            !exit && t('common.insideTotalIn', { inside, total: expected }),
          ],
          ...names.map(
            /** @returns {[string, string]} */
            (name) => [
              name ? t('status.insideAtCheckpoint', { checkpoint: name }) : main,
              formatNumber(insideAt.get(name) ?? 0),
            ],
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
      title={t('status.wholeSession')}
      detail={
        online
          ? t('status.everyPhoneAt', { door: doorLabel })
          : t('status.everyPhoneAtDoor', { door: doorLabel })
      }
    >
      <DoorCounts assignment={assignment} navigation={navigation} />
    </Section>
  );
}
