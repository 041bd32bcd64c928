import { useCallback, useMemo } from 'react';
import { FilterChips } from '../../component/base/FilterChips.js';
import { Message } from '../../component/base/Message.js';
import { SearchField } from '../../component/base/SearchField.js';
import { useAppDispatch, useAppSelector } from '../../redux/hooks.js';
import {
  historyFiltered,
  historySearched,
  selectHistoryHasExits,
  selectHistoryMixesDoors,
  selectHistoryView,
  selectListedHistory,
} from '../../redux/scan/history.js';
import { useIsCurrentTab } from '../shared/routes.js';
import { Conflicts } from './Conflicts.js';
import { ownEntry } from './entries.js';
import { EntryList } from './EntryList.js';

const FILTERS = {
  all: 'All',
  admitted: 'Admitted',
  rejected: 'Rejected',
  duplicate: 'Duplicate',
  conflicts: 'Conflicts',
};
const FILTERS_WITH_EXITS = Object.assign({ all: 'All', left: 'Out' }, FILTERS);

/** @type {Record<string, string>} */
const NO_SCANS = {
  all: 'No scans yet',
  admitted: 'No admitted scans',
  rejected: 'No rejected scans',
  duplicate: 'No duplicate scans',
  left: 'Nobody has been scanned out',
};

/** @param {import('../shared/routes.js').ScreenProps} props */
export function History({ navigation }) {
  // Out of view it selects nothing, so a scan costs the same however long the history is.
  return useIsCurrentTab() && <HistoryPage navigation={navigation} />;
}

/** @param {import('../shared/routes.js').ScreenProps} props */
function HistoryPage({ navigation }) {
  const dispatch = useAppDispatch();
  const { filter, query } = useAppSelector(selectHistoryView);
  const hasExits = useAppSelector(selectHistoryHasExits);
  const List = filter === 'conflicts' ? Conflicts : Scans;
  return (
    <>
      <SearchField
        testID="history-search"
        label="Search your scans"
        value={query}
        onChange={(text) => dispatch(historySearched(text))}
      />
      <FilterChips
        labels={/** @type {typeof FILTERS_WITH_EXITS} */ (hasExits ? FILTERS_WITH_EXITS : FILTERS)}
        selected={filter}
        onSelect={(chosen) => dispatch(historyFiltered(chosen))}
      />
      <List key={filter} navigation={navigation} />
    </>
  );
}

/** @param {import('../shared/routes.js').ScreenProps} props */
function Scans({ navigation }) {
  const { filter, query } = useAppSelector(selectHistoryView);
  const scans = useAppSelector(selectListedHistory);
  const withDoors = useAppSelector(selectHistoryMixesDoors);
  const entries = useMemo(() => scans.map((scan) => ownEntry(scan, withDoors)), [scans, withDoors]);
  const open = useCallback(
    /** @param {string} id */
    (id) => navigation.navigate('ScanDetail', { id }),
    [navigation],
  );
  if (entries.length > 0) return <EntryList key={query} entries={entries} onOpen={open} />;

  return query.trim() ? (
    <Message
      icon="magnify"
      title={filter === 'all' ? 'No scans match' : 'No scans match under this filter'}
      detail="This searches your scans on this phone, at all your doors. To look up any guest, use Find on Scan."
    />
  ) : (
    <Message
      icon="history"
      title={NO_SCANS[filter]}
      detail="Tickets that you scan at this door are listed here, newest first."
    />
  );
}
