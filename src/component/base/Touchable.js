import { Pressable, StyleSheet } from 'react-native';

/**
 * The base of every control. It dims while pressed, which shows on any fill.
 * @param {Omit<import('react-native').PressableProps, 'style'> & Pick<import('react-native').ViewProps, 'style'>} props
 */
export function Touchable({ style, ...props }) {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });
