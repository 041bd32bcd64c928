import { memo, useCallback, useMemo, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { FilterChips } from '../../component/base/FilterChips.js';
import { formatTime } from '../../component/base/format.js';
import { Message } from '../../component/base/Message.js';
import { lookOf } from '../../component/scan/results.js';
import { ScanRow } from '../../component/scan/ScanRow.js';
import { COLUMN } from '../../component/theme/theme.js';
import { useAppSelector } from '../../redux/hooks.js';
import { groupOf, syncStateOf } from '../../redux/scan/row.js';
import { selectHistory } from '../../redux/scan/selectors.js';
import { selectNow } from '../../redux/selectors.js';
import { useIsCurrentTab } from '../shared/routes.js';
import { nameOf } from '../shared/scanWords.js';

/** @typedef {import('../../redux/scan/row.js').Scan} Scan */
/** @typedef {keyof typeof FILTERS} Filter */

const FILTERS = { all: 'All', admitted: 'Admitted', rejected: 'Rejected', duplicate: 'Duplicate' };

/** @param {import('../shared/routes.js').ScreenProps} props */
export function History({ navigation }) {
  // Out of view it selects nothing, so a scan costs the same however long the history is.
  return useIsCurrentTab() && <ScanList navigation={navigation} />;
}

/** @param {import('../shared/routes.js').ScreenProps} props */
function ScanList({ navigation }) {
  const [filter, setFilter] = useState(/** @type {Filter} */ ('all'));
  const history = useAppSelector(selectHistory);
  const scans = useMemo(
    () => (filter === 'all' ? history : history.filter((scan) => groupOf(scan) === filter)),
    [history, filter],
  );
  const renderItem = useCallback(
    /** @param {{item: Scan}} row */
    ({ item }) => <Row scan={item} navigation={navigation} />,
    [navigation],
  );

  return (
    <>
      <FilterChips labels={FILTERS} selected={filter} onSelect={setFilter} />
      {scans.length > 0 ? (
        <FlatList
          key={filter}
          testID="scan-list"
          data={scans}
          renderItem={renderItem}
          initialNumToRender={12}
          windowSize={3}
          contentContainerStyle={styles.list}
        />
      ) : (
        <Message
          icon="history"
          title={filter === 'all' ? 'No scans yet' : `No ${filter} scans`}
          detail="Tickets that you scan on this phone are listed here, newest first."
        />
      )}
    </>
  );
}

const Row = memo(
  /** @param {import('../shared/routes.js').ScreenProps & {scan: Scan}} props */
  function Row({ scan, navigation }) {
    const now = useAppSelector(selectNow);
    return (
      <ScanRow
        name={nameOf(scan)}
        look={lookOf(scan.outcome)}
        time={formatTime(scan.scannedAt, scan.timezone, now)}
        syncState={syncStateOf(scan)}
        onPress={() => navigation.navigate('ScanDetail', { id: scan.id })}
      />
    );
  },
);

const styles = StyleSheet.create({ list: COLUMN });
