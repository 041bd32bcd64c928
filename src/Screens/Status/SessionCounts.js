import { Button } from '../../component/base/Button.js';
import { Facts } from '../../component/base/Facts.js';
import { formatNumber } from '../../component/base/format.js';
import { selectOnline } from '../../redux/connection/state.js';
import { selectCountedAssignment } from '../../redux/door/selectors.js';
import { useAppDispatch, useAppSelector } from '../../redux/hooks.js';
import { conflictsOpened } from '../../redux/scan/history.js';
import { Section } from './Section.js';

/**
 * For a lead. The first three are the sums of the phones' History filters.
 * @param {import('../shared/routes.js').ScreenProps} props
 */
export function SessionCounts({ navigation }) {
  const dispatch = useAppDispatch();
  const { session, shown, counts } = useAppSelector(selectCountedAssignment) ?? {};
  const online = useAppSelector(selectOnline);
  if (!session || !shown || !counts) return null;
  const asOf = online ? 'as far as each has synced' : 'when this phone was last online';
  return (
    <Section
      testID="session-counts"
      title="Whole session"
      detail={`Every phone at ${session.doorLabel}, ${asOf}.`}
    >
      <Facts
        facts={[
          ['Admitted', formatNumber(shown.admitted)],
          ['Duplicates', formatNumber(shown.duplicate)],
          ['Rejected', formatNumber(shown.rejected)],
          ['Conflicts', formatNumber(counts.conflict)],
        ]}
      />
      {counts.conflict > 0 && (
        <Button
          testID="see-conflicts"
          icon="flag"
          label="See the conflicts"
          onPress={() => {
            dispatch(conflictsOpened());
            navigation.navigate('History');
          }}
        />
      )}
    </Section>
  );
}
