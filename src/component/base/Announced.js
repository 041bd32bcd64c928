import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

/**
 * Has a screen reader say `text` when it appears or changes. A new `key` says it again.
 * @param {import('react-native').ViewProps & {text: string}} props
 */
export function Announced({ text, ...props }) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
  return <View {...props} />;
}
