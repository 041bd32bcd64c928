import { StyleSheet, View } from 'react-native';
import { TYPE } from '../theme/theme.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';

/** @typedef {{label: string, icon: import('./Icon.js').IconName, tone: keyof import('../theme/theme.js').Colors}} TagProps */

/**
 * A state, as an icon and a word.
 * @param {TagProps} props
 */
export function Tag({ label, icon, tone }) {
  return (
    <View style={styles.tag}>
      <Icon name={icon} size={16} tone={tone} />
      <Text
        variant="label"
        tone={tone}
        maxFontSizeMultiplier={TYPE.heading.maxScale}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { flexDirection: 'row', alignItems: 'center', gap: 4, maxWidth: '100%' },
  label: { flexShrink: 1 },
});
