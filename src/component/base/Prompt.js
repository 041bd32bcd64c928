import { ScrollView, View } from 'react-native';
import { Announced } from './Announced';
import { Text } from './Text.js';
import { COLUMN, GUTTER, themedStyles } from '../theme/theme.js';

/**
 * A question docked at the foot of a screen, in thumb reach. Children are its answers.
 * @param {import('react').PropsWithChildren<{title: string, detail: string}>} props
 */
export function Prompt({ title, detail, children }) {
  const styles = useStyles();
  return (
    <View testID="prompt" style={styles.dock}>
      <ScrollView style={styles.scroll} contentContainerStyle={styles.content}>
        <Announced text={`${title}. ${detail}`} style={styles.words}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text>{detail}</Text>
        </Announced>
        {children}
      </ScrollView>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  dock: {
    maxHeight: '100%',
    borderTopWidth: 2,
    borderColor: colors.text,
    backgroundColor: colors.wash,
  },
  scroll: { flexGrow: 0 },
  content: { ...COLUMN, gap: 8, padding: GUTTER },
  words: { gap: 4, marginBottom: 4 },
}));
