import { ScrollView, StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { GUTTER } from '../theme/theme.js';

/**
 * Fills the place of content that is loading, empty or out of reach. Children are its buttons.
 * @param {import('react').PropsWithChildren<{
 *   icon?: import('./Icon.js').IconName, title: string, detail?: string}>} props With no icon, it spins.
 */
export function Message({ icon, title, detail, children }) {
  return (
    <ScrollView contentContainerStyle={styles.page} keyboardShouldPersistTaps="handled">
      <View style={styles.words}>
        {icon ? <Icon name={icon} size={40} tone="muted" /> : <ActivityIndicator aria-hidden />}
        <Text role="heading" variant="heading" style={styles.centred}>
          {title}
        </Text>
        {!!detail && (
          <Text tone="muted" style={styles.centred}>
            {detail}
          </Text>
        )}
      </View>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 400,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: 8,
    padding: GUTTER,
  },
  words: { alignItems: 'center', gap: 8, marginBottom: 8 },
  centred: { textAlign: 'center' },
});
