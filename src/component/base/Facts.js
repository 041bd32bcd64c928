import { View } from 'react-native';
import { Text } from './Text.js';
import { themedStyles } from '../theme/theme.js';

/**
 * Labels with their values. A fact with no value is left out.
 * @param {{facts: [label: string, value: string | false | null | undefined][]}} props
 */
export function Facts({ facts }) {
  const styles = useStyles();
  return (
    <View>
      {facts.map(
        ([label, value]) =>
          !!value && (
            <View key={label} accessible style={styles.fact}>
              <Text tone="muted" style={styles.words}>
                {label}
              </Text>
              <Text variant="strong" selectable style={styles.words}>
                {value}
              </Text>
            </View>
          ),
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  fact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 16,
    paddingVertical: 10,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  words: { maxWidth: '100%' },
}));
