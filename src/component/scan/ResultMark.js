import { StyleSheet, View } from 'react-native';
import { Icon } from '../base/Icon.js';
import { RADIUS, SIGNALS } from '../theme/theme.js';

/**
 * A card in small: its colour and its icon.
 * @param {{look: import('./results.js').Look, size?: number}} props
 */
export function ResultMark({ look, size = 40 }) {
  const { fill, on } = SIGNALS[look.signal];
  return (
    <View style={[styles.mark, { width: size, height: size, backgroundColor: fill }]}>
      <Icon name={look.icon} size={size * 0.6} color={on} />
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS },
});
