import { useCallback, useMemo } from 'react';
import { FilterChips } from '../../component/base/FilterChips.js';
import { Message } from '../../component/base/Message.js';
import { SearchField } from '../../component/base/SearchField.js';
import { t } from '../../component/language/language.js';
import { useAppStore, useAppSelector } from '../../redux/hooks.js';
import {
  selectHistoryHasExits,
  selectHistoryMixesDoors,
  selectHistoryView,
  selectListedHistory,
} from '../../redux/scan/history.js';
import { historyFiltered, historySearched } from '../../redux/scan/historyState.js';
import { useIsCurrentTab } from '../shared/routes.js';
import { Conflicts } from './Conflicts.js';
import { ownRow } from './rows.js';
import { RowList } from './RowList.js';

const filterNames = () => ({
  all: t('history.all'),
  admitted: t('history.admitted'),
  rejected: t('history.rejected'),
  duplicate: t('history.duplicate'),
  conflicts: t('history.conflicts'),
});
const filterNamesWithExits = () =>
  Object.assign({ all: filterNames().all, left: t('history.out') }, filterNames());

/** @type {() => Record<string, string>} */
const noScansTitles = () => ({
  all: t('history.noScansYet'),
  admitted: t('history.noAdmittedScans'),
  rejected: t('history.noRejectedScans'),
  duplicate: t('history.noDuplicateScans'),
  left: t('history.nobodyScannedOut'),
});

/** @param {import('../shared/routes.js').ScreenProps} props */
export function History({ navigation }) {
  // Out of view it selects nothing, so a scan costs the same however long the history is.
  return useIsCurrentTab() && <HistoryPage navigation={navigation} />;
}

/** @param {import('../shared/routes.js').ScreenProps} props */
function HistoryPage({ navigation }) {
  const store = useAppStore();
  const { filter, query } = useAppSelector(selectHistoryView);
  const hasExits = useAppSelector(selectHistoryHasExits);
  const List = filter === 'conflicts' ? Conflicts : Scans;
  return (
    <>
      <SearchField
        testID="history-search"
        label={t('history.searchYourScans')}
        value={query}
        onChange={(text) => store.dispatch(historySearched(text))}
      />
      <FilterChips
        labels={
          /** @type {ReturnType<typeof filterNamesWithExits>} */ (
            hasExits ? filterNamesWithExits() : filterNames()
          )
        }
        selected={filter}
        onSelect={(chosen) => store.dispatch(historyFiltered(chosen))}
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
  const rows = useMemo(() => scans.map((scan) => ownRow(scan, withDoors)), [scans, withDoors]);
  const open = useCallback(
    /** @param {string} id */
    (id) => navigation.navigate('ScanDetail', { id }),
    [navigation],
  );
  if (rows.length > 0) return <RowList key={query} rows={rows} onOpen={open} />;

  return query.trim() ? (
    <Message
      icon="magnify"
      title={filter === 'all' ? t('history.noScansMatch') : t('history.noScansMatchUnder')}
      detail={t('history.searchesScansOn')}
    />
  ) : (
    <Message icon="history" title={noScansTitles()[filter]} detail={t('history.ticketsScanAt')} />
  );
}
