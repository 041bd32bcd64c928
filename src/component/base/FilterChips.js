import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { Chip } from 'react-native-paper';
import { t } from '../language/language.js';
import { COLUMN, GUTTER, RADIUS, TYPE, useColors } from '../theme/theme.js';
import { TAB_ROLE } from './TabBar.js';

/**
 * One row, which scrolls where it does not fit and keeps the chosen chip in view.
 * @template {string} T
 * @param {{labels: Record<T, string>, selected: T, onSelect: (value: T) => void}} props
 */
export function FilterChips({ labels, selected, onSelect }) {
  const colors = useColors();
  const { width } = useWindowDimensions();
  const row = useRef(/** @type {ScrollView | null} */ (null));
  const [rowWidth, setRowWidth] = useState(0);
  const values = /** @type {T[]} */ (Object.keys(labels));
  // Five must share the width of a usual phone.
  const side = values.length < 5 ? 14 : 8;
  const share = values.indexOf(selected) / (values.length - 1);
  useEffect(() => {
    row.current?.scrollTo({ x: Math.max(0, rowWidth - width) * share, animated: false });
  }, [rowWidth, width, share]);

  return (
    <ScrollView
      ref={row}
      horizontal
      role="tablist"
      aria-label={t('history.filter')}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={setRowWidth}
      style={styles.row}
      contentContainerStyle={styles.chips}
    >
      {values.map((value) => {
        const on = value === selected;
        return (
          <Chip
            key={value}
            testID={`filter-${value}`}
            compact
            selected={on}
            showSelectedCheck={false}
            accessibilityRole={TAB_ROLE}
            maxFontSizeMultiplier={TYPE.heading.maxScale}
            onPress={() => onSelect(value)}
            style={[styles.chip, { backgroundColor: on ? colors.text : colors.wash }]}
            textStyle={[
              styles.label,
              { color: on ? colors.ground : colors.text, marginLeft: side, marginRight: side },
            ]}
          >
            {labels[value]}
          </Chip>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { ...COLUMN, flexGrow: 0, flexShrink: 0 },
  chips: { flexGrow: 1, gap: 4, paddingHorizontal: GUTTER / 2, paddingBottom: 8 },
  chip: { borderRadius: RADIUS },
  label: {
    minWidth: 34,
    marginVertical: 14,
    fontFamily: 'System',
    fontWeight: '600',
    letterSpacing: 0,
    textAlign: 'center',
  },
});
