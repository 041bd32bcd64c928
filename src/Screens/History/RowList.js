import { useCallback, useMemo, useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';
import { COLUMN, GUTTER } from '../../component/theme/theme.js';
import { selectNow } from '../../redux/connection/state.js';
import { useAppSelector } from '../../redux/hooks.js';
import { leastHeightOf, ScanRow } from './ScanRow.js';

/**
 * Draws only the rows in view, but knows where each one lies, so a fling runs to the real end. A row
 * that has not been drawn yet is taken to have its least height.
 * @param {{rows: import('./rows.js').Row[], onOpen: (id: string) => void,
 *   footer?: import('react').ReactElement | null}} props
 */
export function RowList({ rows, onOpen, footer }) {
  const now = useAppSelector(selectNow);
  const { fontScale } = useWindowDimensions();
  const [growths, setGrowths] = useState(() => /** @type {Map<string, number>} */ (new Map()));
  const noteGrowth = useCallback(
    /** @type {(id: string, growth: number) => void} */
    (id, growth) =>
      setGrowths((known) =>
        (known.get(id) ?? 0) === growth ? known : new Map(known).set(id, growth),
      ),
    [],
  );
  const layouts = useMemo(() => {
    let end = 0;
    return rows.map(({ id, extraLines }, index) => {
      const length = leastHeightOf(extraLines, fontScale) + (growths.get(id) ?? 0);
      end += length;
      return { index, length, offset: end - length };
    });
  }, [rows, growths, fontScale]);

  return (
    <FlatList
      testID="scan-list"
      data={rows}
      extraData={now}
      getItemLayout={(_, index) => layouts[index]}
      renderItem={({ item }) => (
        <ScanRow
          id={item.id}
          {...item.words(now)}
          minHeight={leastHeightOf(item.extraLines, fontScale)}
          onOpen={onOpen}
          onGrown={noteGrowth}
        />
      )}
      initialNumToRender={12}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.list}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.footer}
    />
  );
}

const styles = StyleSheet.create({ list: COLUMN, footer: { gap: 8, padding: GUTTER } });
