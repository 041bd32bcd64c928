import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TOUCH } from '../theme/theme.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/**
 * A line that opens to show what few people need.
 * @param {import('react').PropsWithChildren<{label: string, testID: string}>} props
 */
export function Fold({ label, testID, children }) {
  const [open, setOpen] = useState(false);
  return (
    <View style={styles.fold}>
      <Touchable
        testID={testID}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        style={styles.line}
      >
        <Text variant="strong" style={styles.label}>
          {label}
        </Text>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} />
      </Touchable>
      {open && children}
    </View>
  );
}

const styles = StyleSheet.create({
  fold: { gap: 8 },
  line: { minHeight: TOUCH, flexDirection: 'row', alignItems: 'center', gap: 8 },
  label: { flex: 1 },
});
