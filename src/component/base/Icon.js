// The static entry, since the native projects and the page each carry the font themselves.
import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { useColors } from '../theme/theme.js';

/** @typedef {import('react').ComponentProps<typeof MaterialDesignIcons>['name']} IconName */

/**
 * Hidden from screen readers, since a word always stands beside it.
 * @param {{name: IconName, size?: number, tone?: keyof import('../theme/theme.js').Colors, color?: string}} props
 */
export function Icon({ name, size = 24, tone = 'text', color }) {
  const colors = useColors();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={color ?? colors[tone]}
      style={{ width: size, lineHeight: size }}
    />
  );
}
