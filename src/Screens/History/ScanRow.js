import { memo } from 'react';
import { View } from 'react-native';
import { Tag } from '../../component/base/Tag.js';
import { Text } from '../../component/base/Text.js';
import { Touchable } from '../../component/base/Touchable.js';
import { ResultMark } from '../../component/scan/ResultMark.js';
import { titleOf } from '../../component/scan/results.js';
import { GUTTER, themedStyles, TYPE } from '../../component/theme/theme.js';
import { syncTags } from '../shared/scanWords.js';

const MAX_SCALE = 1.5;
const SCALE = { maxFontSizeMultiplier: MAX_SCALE };
const PADDING = 12;

/**
 * The height of a row in which no text wraps.
 * @param {number} extraLines
 * @param {number} fontScale
 */
export const leastHeightOf = (extraLines, fontScale) =>
  2 * PADDING +
  Math.ceil(
    (TYPE.strong.lineHeight + (1 + extraLines) * TYPE.detail.lineHeight) *
      Math.min(Math.max(fontScale, 1), MAX_SCALE),
  );

/**
 * @typedef {object} RowWords
 * @property {string} name
 * @property {import('../../component/scan/results.js').Look} look
 * @property {string} time
 * @property {keyof ReturnType<typeof syncTags>} syncState
 * @property {string} [conflict] An extra line.
 * @property {string} [aside] An extra line: the door, who scanned, the ticket's notes.
 */

export const ScanRow = memo(
  /**
   * @param {RowWords & {id: string, minHeight: number, onOpen: (id: string) => void,
   *   onGrown: (id: string, growth: number) => void}} props `onGrown` hears how much higher than
   *   `minHeight` it was drawn.
   */
  function ScanRow({
    id,
    name,
    look,
    time,
    syncState,
    conflict,
    aside,
    minHeight,
    onOpen,
    onGrown,
  }) {
    const styles = useStyles();
    return (
      <Touchable
        testID="scan-row"
        onPress={() => onOpen(id)}
        onLayout={({ nativeEvent }) =>
          onGrown(id, Math.max(0, Math.round(nativeEvent.layout.height - minHeight)))
        }
        style={[styles.row, { minHeight }]}
      >
        <ResultMark look={look} />
        <View style={styles.fill}>
          <View style={styles.line}>
            <Text variant="strong" {...SCALE} style={styles.lead}>
              {name}
            </Text>
            <Text variant="detail" tone="muted" {...SCALE}>
              {time}
            </Text>
          </View>
          <View style={styles.line}>
            <Text variant="detail" tone="muted" {...SCALE} style={styles.lead}>
              {titleOf(look)}
            </Text>
            <Tag {...syncTags()[syncState]} />
          </View>
          {!!conflict && (
            <Text variant="label" tone="conflict" {...SCALE}>
              {conflict}
            </Text>
          )}
          {!!aside && (
            <Text variant="detail" numberOfLines={3} {...SCALE}>
              {aside}
            </Text>
          )}
        </View>
      </Touchable>
    );
  },
);

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: GUTTER,
    paddingVertical: PADDING - 1,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
  fill: { flex: 1 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  lead: { flexGrow: 1, flexShrink: 1 },
}));
