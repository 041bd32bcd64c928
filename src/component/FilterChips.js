import { Platform, View } from 'react-native';
import { Chip } from 'react-native-paper';
import { COLUMN, GUTTER, RADIUS, themedStyles, TYPE, useColors } from './theme.js';

/**
 * @template {string} T
 * @param {{labels: Record<T, string>, selected: T, onSelect: (value: T) => void}} props
 */
export function FilterChips({ labels, selected, onSelect }) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.chips}>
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
              // In a browser Paper's chip does not tell a screen reader that it is selected.
              accessibilityLabel={
                on && Platform.OS === 'web' ? `${labels[value]}, selected` : undefined
              }
              maxFontSizeMultiplier={TYPE.heading.maxScale}
              onPress={() => onSelect(value)}
              style={[styles.chip, { backgroundColor: on ? colors.text : colors.wash }]}
              textStyle={[styles.label, { color: on ? colors.ground : colors.text }]}
            >
              {labels[value]}
            </Chip>
          );
        })
      }
    </View>
  );
}

const useStyles = themedStyles(() => ({
  chips: {
    ...COLUMN,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 4,
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
  },
  chip: { flexGrow: 1, minWidth: 48, borderRadius: RADIUS },
  label: {
    flexGrow: 1,
    marginVertical: 14,
    marginLeft: 5,
    marginRight: 5,
    fontFamily: 'System',
    fontWeight: '600',
    textAlign: 'center',
  },
}));
