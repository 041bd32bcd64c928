import { View } from 'react-native';
import { Icon } from '../base/Icon.js';
import { titleOf } from './results.js';
import { Tag } from '../base/Tag.js';
import { Text } from '../base/Text.js';
import { GUTTER, RADIUS, SIGNALS, themedStyles } from '../theme/theme.js';
import { Touchable } from '../base/Touchable.js';

/** @satisfies {Record<string, import('../base/Tag.js').TagProps>} */
export const SYNC_TAGS = {
  pending: { label: 'Pending', icon: 'cloud-upload-outline', tone: 'warning' },
  synced: { label: 'Synced', icon: 'cloud-check-outline', tone: 'muted' },
  conflict: { label: 'Conflict', icon: 'flag', tone: 'conflict' },
  local: { label: 'On this phone', icon: 'cellphone', tone: 'muted' },
};

/** @param {{look: import('./results.js').Look}} props */
export function ResultMark({ look }) {
  const styles = useStyles();
  const { fill, on } = SIGNALS[look.signal];
  return (
    <View style={[styles.mark, { backgroundColor: fill }]}>
      <Icon name={look.icon} color={on} />
    </View>
  );
}

/**
 * @param {object} props
 * @param {string} props.name
 * @param {import('./results.js').Look} props.look
 * @param {string} props.time
 * @param {keyof typeof SYNC_TAGS} props.syncState
 * @param {() => void} props.onPress
 */
export function ScanRow({ name, look, time, syncState, onPress }) {
  const styles = useStyles();
  return (
    <Touchable testID="scan-row" onPress={onPress} style={styles.row}>
      <ResultMark look={look} />
      <View style={styles.words}>
        <View style={styles.line}>
          <Text variant="strong" numberOfLines={2} style={styles.name}>
            {name}
          </Text>
          <Text variant="detail" tone="muted">
            {time}
          </Text>
        </View>
        <View style={styles.line}>
          <Text variant="detail" tone="muted" style={styles.outcome}>
            {titleOf(look)}
          </Text>
          <Tag {...SYNC_TAGS[syncState]} />
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: GUTTER,
    paddingVertical: 12,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  mark: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS,
  },
  words: { flex: 1, gap: 2 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  name: { flexGrow: 1, flexBasis: 140 },
  outcome: { maxWidth: '100%' },
}));
