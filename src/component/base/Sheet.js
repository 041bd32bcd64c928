import {
  Modal,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { Surface } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from './Button.js';
import { COLUMN, GUTTER, RADIUS, SCRIM, themedStyles } from '../theme/theme.js';

/**
 * A bottom sheet, for a screen that the stack presents over another.
 * @param {import('react').PropsWithChildren<{label: string, onClose: () => void}>} props
 */
export function Sheet({ label, onClose, children }) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const sheet = (
    <View style={styles.layer} onAccessibilityEscape={onClose}>
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      <View testID="sheet" style={COLUMN}>
        <Surface mode="flat" elevation={0} style={[styles.sheet, { maxHeight: height - top - 48 }]}>
          <ScrollView tabIndex={0} style={styles.scroll} contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          <View style={[styles.foot, { paddingBottom: GUTTER + bottom }]}>
            <Button kind="main" label="Close" onPress={onClose} />
          </View>
        </Surface>
      </View>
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
    borderTopLeftRadius: 2 * RADIUS,
    borderTopRightRadius: 2 * RADIUS,
    backgroundColor: colors.ground,
  },
  scroll: { flexGrow: 0 },
  content: { gap: 12, padding: GUTTER },
  foot: { padding: GUTTER, borderTopWidth: 1, borderColor: colors.line },
}));
