import { Pressable, StyleSheet } from 'react-native';
import { currentLocale } from '../language/language.js';
import { shield } from './TapShield.js';

/**
 * The base of every control. It dims while pressed, which shows on any fill, and a double tap on it
 * is one tap.
 * @param {Omit<import('react-native').PressableProps, 'style' | 'onPress'> &
 *   Pick<import('react-native').ViewProps, 'style'> & {onPress?: () => void}} props
 */
export function Touchable({ style, onPress, ...props }) {
  return (
    <Pressable
      role="button"
      accessibilityLanguage={currentLocale()}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      onPress={(tap) => {
        shield(tap);
        onPress?.();
      }}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });
