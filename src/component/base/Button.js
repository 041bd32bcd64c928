import { ActivityIndicator } from 'react-native-paper';
import { GUTTER, RADIUS, themedStyles, TOUCH, TYPE, useColors } from '../theme/theme.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** @import {IconName} from './Icon.js' */

const LABEL_TONES = /** @type {const} */ ({ main: 'ground', plain: 'text', danger: 'danger' });

/**
 * @typedef {object} ButtonProps
 * @property {string} label It wraps at large text sizes, where Paper's button would cut it off.
 * @property {string} [spoken] For screen readers, where the label leans on what is beside it.
 * @property {() => void} onPress
 * @property {keyof typeof LABEL_TONES} [kind]
 * @property {IconName} [icon]
 * @property {string} [language] Of the label, if it is not the app's.
 * @property {boolean} [expanded] For one that unfolds something.
 * @property {boolean} [busy]
 * @property {boolean} [disabled]
 * @property {string} [testID]
 */

/** @param {ButtonProps} props */
export function Button({
  label,
  spoken,
  onPress,
  kind = 'plain',
  icon,
  language,
  expanded,
  busy = false,
  disabled,
  testID,
}) {
  const styles = useStyles();
  const color = useColors()[LABEL_TONES[kind]];
  return (
    <Touchable
      testID={testID}
      aria-label={spoken}
      aria-busy={busy}
      aria-expanded={expanded}
      {...(language && { lang: language, accessibilityLanguage: language })}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, kind === 'main' && styles.main, disabled && styles.disabled]}
    >
      {busy && <ActivityIndicator aria-hidden size={20} color={color} />}
      {!busy && icon && <Icon name={icon} size={20} color={color} />}
      <Text
        variant="strong"
        color={color}
        maxFontSizeMultiplier={TYPE.heading.maxScale}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** @param {{icon: IconName, label: string, onPress: () => void, color?: string, testID?: string}} props */
export function IconButton({ icon, label, onPress, color, testID }) {
  const styles = useStyles();
  return (
    <Touchable testID={testID} aria-label={label} onPress={onPress} style={styles.square}>
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.edge,
  },
  main: { backgroundColor: colors.text, borderColor: colors.text },
  disabled: { opacity: 0.5 },
  label: { flexShrink: 1, textAlign: 'center' },
  square: { width: TOUCH, minHeight: TOUCH, alignItems: 'center', justifyContent: 'center' },
}));
