import { useMemo } from 'react';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';
import { COLUMN, GUTTER } from '../../component/theme/theme.js';
import { selectNow } from '../../redux/connection/state.js';
import { useAppSelector } from '../../redux/hooks.js';
import { heightOfRow, ScanRow } from './ScanRow.js';

/**
 * Draws only the rows in view, but knows where each one lies, so a fling runs to the real end.
 * @param {{entries: import('./entries.js').Entry[], onOpen: (id: string) => void,
 *   footer?: import('react').ReactElement | null}} props
 */
export function EntryList({ entries, onOpen, footer }) {
  const now = useAppSelector(selectNow);
  const { fontScale } = useWindowDimensions();
  const layouts = useMemo(() => {
    let end = 0;
    return entries.map(({ extraLines }, index) => {
      const length = heightOfRow(extraLines, fontScale);
      end += length;
      return { index, length, offset: end - length };
    });
  }, [entries, fontScale]);

  return (
    <FlatList
      testID="scan-list"
      data={entries}
      extraData={now}
      getItemLayout={(_, index) => layouts[index]}
      renderItem={({ item, index }) => (
        <ScanRow id={item.id} {...item.words(now)} height={layouts[index].length} onOpen={onOpen} />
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
