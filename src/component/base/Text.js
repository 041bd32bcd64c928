import { Children } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';
import { currentLocale } from '../language/language.js';
import { TYPE, useColors } from '../theme/theme.js';

/** With one of these, a name could turn round the words that follow it. */
const DIRECTION_MARKS = /[\u202a-\u202e\u2066\u2067]/g;

/** @param {import('react').ReactNode} child */
const withoutDirectionMarks = (child) =>
  typeof child === 'string' ? child.replace(DIRECTION_MARKS, '') : child;

const fonts = StyleSheet.create(
  Object.fromEntries(
    Object.entries(TYPE).map(([variant, { maxScale, ...font }]) => [
      variant,
      // A browser would push a right-to-left name to the far edge of its row.
      { ...font, textAlign: /** @type {const} */ ('left') },
    ]),
  ),
);

/**
 * @param {import('react-native').TextProps & {
 *   variant?: keyof typeof TYPE, tone?: keyof import('../theme/theme.js').Colors, color?: string}} props
 *   `color` is for text on a signal's fill.
 */
export function Text({ variant = 'body', tone = 'text', color, style, children, ...props }) {
  const colors = useColors();
  return (
    <NativeText
      accessibilityLanguage={currentLocale()}
      maxFontSizeMultiplier={TYPE[variant].maxScale}
      style={[fonts[variant], { color: color ?? colors[tone] }, style]}
      {...props}
    >
      {Array.isArray(children)
        ? Children.map(children, withoutDirectionMarks)
        : withoutDirectionMarks(children)}
    </NativeText>
  );
}
