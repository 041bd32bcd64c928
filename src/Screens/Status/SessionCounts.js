import { Facts } from '../../component/base/Facts.js';
import { formatNumber, t } from '../../component/language/language.js';
import { selectOnline } from '../../redux/connection/state.js';
import {
  selectAssignment,
  selectCountedAssignment,
  selectIsCameOnly,
} from '../../redux/door/selectors.js';
import { useAppSelector, useGuestCount } from '../../redux/hooks.js';
import { DoorCounts } from '../shared/DoorCounts.js';
import { Section } from './Section.js';

/** The figures that Find shows, and for a lead those of the other checkpoints that anyone came to. */
export function GuestCounts() {
  const assignment = useAppSelector(selectAssignment);
  const online = useAppSelector(selectOnline);
  const isCameOnly = useAppSelector(selectIsCameOnly);
  const count = useGuestCount();
  if (!assignment || !count) return null;
  const { checkpoint: own = '', exit } = assignment.session;
  const { came, expected, checkpoints } = count;
  const inside = checkpoints.get(own)?.inside ?? 0;
  const showsInside = exit || (!isCameOnly && (assignment.isLead || inside !== came));
  const others = [...(assignment.isLead ? checkpoints.values() : [])]
    .filter(({ checkpoint }) => checkpoint !== own)
    .sort((a, b) => a.checkpoint.localeCompare(b.checkpoint));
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
            !exit && t('common.cameOfExpected', { came, total: expected }),
          ],
          [t('status.insideNow'), showsInside && formatNumber(inside)],
          ...others.map(
            /** @returns {[string, string]} */
            ({ checkpoint, ...people }) => [
              checkpoint || t('status.mainCheckpoint'),
              assignment.event.cameOnly?.includes(checkpoint)
                ? t('status.came', people)
                : t('status.cameAndInside', people),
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
