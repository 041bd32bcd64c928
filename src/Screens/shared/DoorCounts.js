import { Button } from '../../component/base/Button.js';
import { Facts } from '../../component/base/Facts.js';
import { formatNumber } from '../../component/base/format.js';
import { useAppDispatch } from '../../redux/hooks.js';
import { conflictsOpened } from '../../redux/scan/history.js';

/** @param {number} count */
const people = (count) => (count === 1 ? '1 person' : `${formatNumber(count)} people`);

/**
 * For a lead: every phone's scans at one door, and the way to its conflicts.
 * @param {import('./routes.js').ScreenProps & {assignment: import('../../../rules/api.js').Assignment}} props
 */
export function DoorCounts({ assignment: { session, shown, counts }, navigation }) {
  const dispatch = useAppDispatch();
  if (!shown || !counts) return null;
  const { admitted, left = 0, duplicate, rejected } = shown;
  return (
    <>
      <Facts
        facts={[
          ['Admitted', (!session.exit || admitted > 0) && people(admitted)],
          ['Let out', (session.exit || left > 0) && people(left)],
          ['Duplicates', (!session.exit || duplicate > 0) && formatNumber(duplicate)],
          ['Rejected', formatNumber(rejected)],
          ['Conflicts', formatNumber(counts.conflict)],
        ]}
      />
      {counts.conflict > 0 && (
        <Button
          testID="see-conflicts"
          icon="flag"
          label="See the conflicts"
          onPress={() => {
            dispatch(conflictsOpened(session.id));
            navigation.navigate('History');
          }}
        />
      )}
    </>
  );
}
