import { useEffect, useState } from 'react';
import { Animated, Platform, StyleSheet, View } from 'react-native';
import { Surface } from 'react-native-paper';
import { Announced } from '../base/Announced';
import { Icon } from '../base/Icon.js';
import { describeFirstScan, RESULTS, titleOf } from './results.js';
import { Text } from '../base/Text.js';
import { BAR_SCALE, COLUMN, GUTTER, SIGNALS } from '../theme/theme.js';
import { Touchable } from '../base/Touchable.js';

/**
 * @typedef {object} Card
 * @property {import('./results.js').Result} result
 * @property {string} eventName
 * @property {string} timezone
 * @property {string} [holderName]
 * @property {string} [ticketType]
 * @property {import('../../../rules/api.js').FirstScan} [firstScan]
 */

const COMPACT_SCALE = 1.15;

/** A small jump on arrival, so that two equal cards in a row are seen as two. */
function useArrival() {
  const [scale] = useState(() => new Animated.Value(0.95));
  useEffect(() => {
    const useNativeDriver = Platform.OS !== 'web';
    const jump = Animated.timing(scale, { toValue: 1, duration: 120, useNativeDriver });
    jump.start();
    return () => jump.stop();
  }, [scale]);
  return { transform: [{ scale }] };
}

/**
 * The answer to one scan. Give each its own `key`.
 * @param {{card: Card, now: number, compact: boolean, onClose: () => void}} props
 */
export function ResultCard({ card, now, compact, onClose }) {
  const { result, eventName, timezone, holderName, ticketType, firstScan } = card;
  const look = RESULTS[result];
  const { fill, on } = SIGNALS[look.signal];
  const advice =
    result === 'duplicate'
      ? `Already scanned ${firstScan ? describeFirstScan(firstScan, timezone, now) : 'earlier'}`
      : look.advice?.(eventName);
  const spoken = [titleOf(look), holderName, ticketType, advice].filter(Boolean).join('. ');
  const arrival = useArrival();
  const scale = compact ? COMPACT_SCALE : BAR_SCALE;

  return (
    <Announced text={spoken} style={styles.slot}>
      <Surface mode="flat" elevation={0} style={arrival}>
        <Touchable
          testID="result-card"
          accessibilityHint="Closes the card"
          onPress={onClose}
          style={[compact ? styles.compact : styles.roomy, { backgroundColor: fill }]}
        >
          <View style={styles.verdict}>
            <Icon name={look.icon} size={compact ? 36 : 52} color={on} />
            <Text variant={compact ? 'verdictSmall' : 'verdict'} color={on} style={styles.word}>
              {look.word}
              {look.aside && (
                <Text variant="heading" color={on} maxFontSizeMultiplier={1}>
                  {` ${look.aside}`}
                </Text>
              )}
            </Text>
          </View>
          {!!(holderName || ticketType) && (
            <View>
              {!!holderName && (
                <Text
                  variant={compact ? 'heading' : 'title'}
                  color={on}
                  maxFontSizeMultiplier={scale}
                  numberOfLines={compact && advice ? 1 : 2}
                >
                  {holderName}
                </Text>
              )}
              {!!ticketType && (
                <Text
                  variant={compact ? 'strong' : 'heading'}
                  color={on}
                  maxFontSizeMultiplier={scale}
                  numberOfLines={1}
                >
                  {ticketType}
                </Text>
              )}
            </View>
          )}
          {!!advice && (
            <View style={!compact && [styles.stub, { borderColor: on }]}>
              <Text
                variant={compact ? 'strong' : 'heading'}
                color={on}
                maxFontSizeMultiplier={scale}
                numberOfLines={4}
              >
                {advice}
              </Text>
            </View>
          )}
        </Touchable>
      </Surface>
    </Announced>
  );
}

const styles = StyleSheet.create({
  // Short of room, the card loses its last line and never the verdict.
  slot: { ...COLUMN, flexShrink: 1, overflow: 'hidden' },
  roomy: { minHeight: 208, justifyContent: 'center', gap: 12, padding: GUTTER + 4 },
  compact: {
    minHeight: 132,
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: GUTTER,
    paddingVertical: 10,
  },
  verdict: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  word: { flex: 1 },
  stub: { borderTopWidth: 1, paddingTop: 12 },
});
