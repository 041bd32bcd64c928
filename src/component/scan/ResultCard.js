import { useEffect, useState } from 'react';
import { Animated, Platform, StyleSheet, View } from 'react-native';
import { Surface } from 'react-native-paper';
import { Announced } from '../base/Announced';
import { Icon } from '../base/Icon.js';
import { Text } from '../base/Text.js';
import { Touchable } from '../base/Touchable.js';
import { t } from '../language/language.js';
import { BAR_SCALE, COLUMN, GUTTER, INK, RADIUS, SIGNALS, TYPE, WHITE } from '../theme/theme.js';
import { lookFor, noteLine, titleOf } from './results.js';

const COMPACT_SCALE = 1.15;

/** How many letters fit across the narrowest card at full size. */
const LETTERS_ACROSS = 9.5;

/**
 * A long word is drawn smaller, since it could otherwise only break in its middle.
 * @param {string} verdict
 * @param {'verdict' | 'verdictSmall'} variant
 */
function fitted(verdict, variant) {
  const longest = Math.max(...verdict.split(' ').map((word) => word.length));
  return { fontSize: TYPE[variant].fontSize * Math.min(1, LETTERS_ACROSS / longest) };
}

/** A small jump on popIn, so that two equal cards in a row are seen as two. */
function usePopIn() {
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
 * @param {{card: import('./results.js').CardFacts, now: number, compact: boolean, onClose: () => void}} props
 */
export function ResultCard({ card, now, compact, onClose }) {
  const look = lookFor(card);
  const { fill, on } = SIGNALS[look.signal];
  // Typed text is quoted so that a typing error shows. A card with a reason has found the ticket, so there is none.
  const typed = card.typedText && !card.reason ? t('card.typedText', { text: card.typedText }) : '';
  const name = card.holderName || typed;
  const { ticketType } = card;
  const note = noteLine(card.note);
  const advice = look.advice?.(card, now);
  const spoken = [titleOf(look), name, ticketType, note, advice].filter(Boolean).join('. ');
  const variant = compact ? 'verdictSmall' : 'verdict';
  const popIn = usePopIn();
  const scale = compact ? COMPACT_SCALE : BAR_SCALE;
  /** @type {Parameters<typeof Text>[0]} */
  const line = { variant: compact ? 'strong' : 'heading', color: on, maxFontSizeMultiplier: scale };

  return (
    <Announced text={spoken} style={styles.slot}>
      <Surface mode="flat" elevation={0} style={popIn}>
        <Touchable
          testID="result-card"
          accessibilityHint={t('card.closesTheCard')}
          onPress={onClose}
          style={[
            compact ? styles.compact : styles.roomy,
            look.isFlagged && styles.flagged,
            { backgroundColor: fill },
          ]}
        >
          <View style={styles.verdict}>
            <Icon name={look.icon} size={compact ? 36 : 52} color={on} />
            <Text variant={variant} color={on} style={[styles.word, fitted(look.word(), variant)]}>
              {look.word()}
              {look.aside && (
                <Text variant="heading" color={on} maxFontSizeMultiplier={1}>
                  {` ${look.aside().replaceAll(' ', '\u00a0')}`}
                </Text>
              )}
            </Text>
          </View>
          {!!(name || ticketType) && (
            <View>
              {!!name && (
                <Text
                  {...line}
                  variant={compact ? 'heading' : 'title'}
                  numberOfLines={compact && advice && note ? 1 : 2}
                >
                  {name}
                </Text>
              )}
              {!!ticketType && (
                <Text {...line} numberOfLines={1}>
                  {ticketType}
                </Text>
              )}
            </View>
          )}
          {!!note && (
            <View style={[styles.note, look.isFlagged && styles.flaggedNote]}>
              <Text
                {...line}
                color={INK}
                numberOfLines={look.isFlagged ? 5 : compact && advice ? 1 : 3}
              >
                {note}
              </Text>
            </View>
          )}
          {!!advice && (
            <View style={!compact && [styles.stub, { borderColor: on }]}>
              <Text {...line} numberOfLines={5}>
                {advice}
              </Text>
            </View>
          )}
        </Touchable>
      </Surface>
    </Announced>
  );
}

/**
 * The same answer in one line, at the head of a page whose rows say the rest.
 * @param {{card: import('./results.js').CardFacts, now: number, onClose: () => void}} props
 */
export function ResultStrip({ card, now, onClose }) {
  const look = lookFor(card);
  const { fill, on } = SIGNALS[look.signal];
  const detail = [card.holderName, look.isFlagged && noteLine(card.note), look.advice?.(card, now)]
    .filter(Boolean)
    .join(' · ');
  const text = { color: on, maxFontSizeMultiplier: COMPACT_SCALE };
  return (
    <Announced text={`${titleOf(look)}. ${detail}`} style={styles.word}>
      <Touchable
        testID="result-card"
        accessibilityHint={t('card.closesTheCard')}
        onPress={onClose}
        style={[
          styles.verdict,
          styles.strip,
          look.isFlagged && styles.flagged,
          { backgroundColor: fill },
        ]}
      >
        <Icon name={look.icon} size={32} color={on} />
        <View style={styles.word}>
          <Text variant="heading" {...text}>
            {titleOf(look)}
          </Text>
          <Text variant="label" numberOfLines={3} {...text}>
            {detail}
          </Text>
        </View>
      </Touchable>
    </Announced>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 1, paddingHorizontal: GUTTER, paddingVertical: 6 },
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
  note: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: RADIUS,
    backgroundColor: WHITE,
  },
  flagged: { borderWidth: 8, borderColor: SIGNALS.duplicate.fill },
  flaggedNote: { backgroundColor: SIGNALS.duplicate.fill },
  stub: { borderTopWidth: 1, paddingTop: 12 },
});
