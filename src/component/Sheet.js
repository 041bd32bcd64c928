import { Modal, Platform, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Surface } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from './Button.js';
import { COLUMN, GUTTER, RADIUS, SCRIM, themedStyles } from './theme.js';

/**
 * A bottom sheet, for a screen that the stack presents over another.
 * @param {import('react').PropsWithChildren<{label: string, onClose: () => void}>} props
 */
export function Sheet({ label, onClose, children }) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const sheet = (
    <View style={[styles.layer, { paddingTop: top + 40 }]} onAccessibilityEscape={onClose}>
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      <Surface testID="sheet" mode="flat" elevation={0} style={styles.sheet}>
        <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        <View style={{ padding: GUTTER, paddingBottom: GUTTER + bottom }}>
          <Button kind="main" label="Close" onPress={onClose} />
        </View>
      </Surface>
    </View>
  );
  // A phone's stack makes the screen modal. In a browser this adds Escape and keeps the focus in.
  return Platform.OS === 'web' ? (
    <Modal transparent aria-label={label} onRequestClose={onClose}>
      {sheet}
    </Modal>
  ) : (
    sheet
  );
}

const useStyles = themedStyles((colors) => ({
  layer: { flex: 1, justifyContent: 'flex-end', backgroundColor: SCRIM },
  sheet: {
    ...COLUMN,
    flexShrink: 1,
    borderTopLeftRadius: 2 * RADIUS,
    borderTopRightRadius: 2 * RADIUS,
    backgroundColor: colors.ground,
  },
  content: { gap: 12, padding: GUTTER, paddingBottom: 0 },
}));
