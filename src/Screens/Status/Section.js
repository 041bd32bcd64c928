import { StyleSheet, View } from 'react-native';
import { Text } from '../../component/base/Text.js';

/** @param {import('react').PropsWithChildren<{title: string, detail?: string, testID?: string}>} props */
export function Section({ title, detail, testID, children }) {
  return (
    <View testID={testID} style={styles.section}>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      {!!detail && (
        <Text variant="detail" tone="muted">
          {detail}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: 8 } });
