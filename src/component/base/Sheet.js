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
import { t } from '../language/language.js';
import { COLUMN, GUTTER, RADIUS, SCRIM, themedStyles } from '../theme/theme.js';
import { Button } from './Button.js';
import { shield, TapShield } from './TapShield.js';

/**
 * A bottom sheet, for a screen that the stack presents over another.
 * @param {object} props
 * @param {string} props.label
 * @param {() => void} props.onClose
 * @param {import('react').ReactNode} [props.action] A button beside Close.
 * @param {import('react').ReactNode} [props.prompt] Takes the place of both.
 * @param {import('react').ReactNode} props.children
 */
export function Sheet({ label, onClose, action, prompt, children }) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const room = { maxHeight: height - top - 48, paddingBottom: bottom };
  const sheet = (
    <View style={styles.layer} onAccessibilityEscape={onClose}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={(tap) => {
          shield(tap);
          onClose();
        }}
        style={StyleSheet.absoluteFill}
      />
      <View testID="sheet" style={COLUMN}>
        <Surface mode="flat" elevation={0} style={[styles.sheet, room]}>
          <ScrollView tabIndex={0} style={styles.scroll} contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {prompt || (
            <View style={styles.foot}>
              {action && <View style={styles.button}>{action}</View>}
              <View style={styles.button}>
                <Button kind="main" label={t('common.close')} onPress={onClose} />
              </View>
            </View>
          )}
        </Surface>
      </View>
      <TapShield />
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
  // It gives way to a prompt long before the prompt has to scroll.
  scroll: { flexGrow: 0, flexShrink: 1000, minHeight: 72 },
  content: { gap: 12, padding: GUTTER },
  foot: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 8,
    padding: GUTTER,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
  button: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
}));
