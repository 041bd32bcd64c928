import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Chip } from 'react-native-paper';
import { TAB_ROLE } from './TabBar.js';
import { COLUMN, GUTTER, RADIUS, TYPE, useColors } from '../theme/theme.js';

/**
 * @template {string} T
 * @param {{labels: Record<T, string>, selected: T, onSelect: (value: T) => void}} props
 */
export function FilterChips({ labels, selected, onSelect }) {
  const colors = useColors();
  // As roomy as one row of four allows.
  const side = useWindowDimensions().width < 360 ? 7 : 12;
  return (
    <View role="tablist" aria-label="Filter" style={styles.chips}>
      {
        /** @type {T[]} */ (Object.keys(labels)).map((value) => {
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
        })
      }
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    ...COLUMN,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 4,
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
  },
  chip: { borderRadius: RADIUS },
  label: {
    minWidth: 34,
    marginVertical: 14,

    fontFamily: 'System',
    fontWeight: '600',
    textAlign: 'center',
  },
});
