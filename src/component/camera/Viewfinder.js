import { StyleSheet, View } from 'react-native';
import { Text } from '../base/Text.js';
import { BAR_SCALE, RADIUS, SCRIM, WHITE } from '../theme/theme.js';

const STROKE = 4;
const CORNERS = [
  { top: 0, left: 0, borderTopWidth: STROKE, borderLeftWidth: STROKE },
  { top: 0, right: 0, borderTopWidth: STROKE, borderRightWidth: STROKE },
  { bottom: 0, left: 0, borderBottomWidth: STROKE, borderLeftWidth: STROKE },
  { bottom: 0, right: 0, borderBottomWidth: STROKE, borderRightWidth: STROKE },
];

/**
 * An aid to aiming, set high so that a card leaves it free. Codes are read outside it too.
 * @param {{starting: boolean}} props
 */
export function Viewfinder({ starting }) {
  return (
    <View style={styles.layer}>
      <Text variant="label" color={WHITE} maxFontSizeMultiplier={BAR_SCALE} style={styles.hint}>
        {starting ? 'Starting the camera…' : 'Hold a ticket’s code in view'}
      </Text>
      <View style={styles.frame}>
        {CORNERS.map((corner, index) => (
          <View key={index} style={[styles.corner, corner]} />
        ))}
      </View>

      <View style={styles.rest} />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 12, paddingTop: 12 },
  frame: { flex: 3, width: '72%', maxWidth: 360, maxHeight: 280 },
  corner: { position: 'absolute', width: 32, height: 32, borderColor: WHITE },
  hint: {
    overflow: 'hidden',
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: RADIUS,
    backgroundColor: SCRIM,
  },
  rest: { flex: 2, maxHeight: 220 },
});
