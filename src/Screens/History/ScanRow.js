import { memo } from 'react';
import { View } from 'react-native';
import { Icon } from '../../component/base/Icon.js';
import { Text } from '../../component/base/Text.js';
import { Touchable } from '../../component/base/Touchable.js';
import { ResultMark } from '../../component/scan/ResultMark.js';
import { titleOf } from '../../component/scan/results.js';
import { GUTTER, themedStyles, TYPE } from '../../component/theme/theme.js';
import { syncTags } from '../shared/scanWords.js';

const MAX_SCALE = 1.5;
const ONE_LINE = { numberOfLines: 1, maxFontSizeMultiplier: MAX_SCALE };
const PADDING = 12;

/**
 * Every line of a row is one line high, so a list knows its whole length without drawing it. The
 * sheet has whatever is cut short here.
 * @param {number} extraLines
 * @param {number} fontScale
 */
export const heightOfRow = (extraLines, fontScale) =>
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
  /** @param {RowWords & {id: string, height: number, onOpen: (id: string) => void}} props */
  function ScanRow({ id, name, look, time, syncState, conflict, aside, height, onOpen }) {
    const styles = useStyles();
    const { label, icon, tone } = syncTags()[syncState];
    return (
      <Touchable
        testID="scan-row"
        onPress={() => onOpen(id)}
        style={[styles.row, { minHeight: height }]}
      >
        <ResultMark look={look} />
        <View style={styles.fill}>
          <View style={styles.line}>
            <Text variant="strong" {...ONE_LINE} style={styles.fill}>
              {name}
            </Text>
            <Text variant="detail" tone="muted" {...ONE_LINE} style={styles.time}>
              {time}
            </Text>
          </View>
          <View style={styles.line}>
            <Text variant="detail" tone="muted" {...ONE_LINE} style={styles.fill}>
              {titleOf(look)}
            </Text>
            <Icon name={icon} size={16} tone={tone} />
            <Text variant="label" tone={tone} {...ONE_LINE}>
              {label}
            </Text>
          </View>
          {!!conflict && (
            <Text variant="label" tone="conflict" {...ONE_LINE}>
              {conflict}
            </Text>
          )}
          {!!aside && (
            <Text variant="detail" {...ONE_LINE}>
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
    borderTopWidth: 1,
    borderColor: colors.line,
  },
  fill: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  time: { maxWidth: '55%' },
}));
