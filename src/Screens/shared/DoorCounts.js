import { Button } from '../../component/base/Button.js';
import { Facts } from '../../component/base/Facts.js';
import { formatNumber, t } from '../../component/language/language.js';
import { useAppStore } from '../../redux/hooks.js';
import { conflictsOpened } from '../../redux/scan/historyState.js';

/** @param {number} count */
const people = (count) => t('common.countPeople', { count });

/**
 * For a lead: every phone's scans at one door, and the way to its conflicts.
 * @param {import('./routes.js').ScreenProps & {assignment: import('../../../rules/api.js').Assignment}} props
 */
export function DoorCounts({ assignment: { session, shown, counts }, navigation }) {
  const store = useAppStore();
  if (!shown || !counts) return null;
  const { admitted, left = 0, duplicate, rejected } = shown;
  return (
    <>
      <Facts
        facts={[
          [t('status.admitted'), (!session.exit || admitted > 0) && people(admitted)],
          [t('status.letOut'), (session.exit || left > 0) && people(left)],
          [t('status.duplicates'), (!session.exit || duplicate > 0) && formatNumber(duplicate)],
          [t('status.rejected'), formatNumber(rejected)],
          [t('status.conflicts'), formatNumber(counts.conflict)],
        ]}
      />
      {counts.conflict > 0 && (
        <Button
          testID="see-conflicts"
          icon="flag"
          label={t('status.seeTheConflicts')}
          onPress={() => {
            store.dispatch(conflictsOpened());
            navigation.navigate('History');
          }}
        />
      )}
    </>
  );
}
