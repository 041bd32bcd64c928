import { View } from 'react-native';
import { Announced } from './Announced';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { RADIUS, themedStyles, TYPE } from '../theme/theme.js';

const ICONS = /** @type {const} */ ({
  good: 'check-circle',
  warning: 'alert-circle',
  danger: 'alert-circle',
  conflict: 'flag',
});

/**
 * Says, within a page, what happened and what to do. Children are its buttons.
 * @param {import('react').PropsWithChildren<{
 *   title: string, detail: string, tone?: keyof typeof ICONS}>} props
 */
export function Notice({ title, detail, tone = 'warning', children }) {
  const styles = useStyles();
  return (
    <View style={styles.notice}>
      <Announced text={`${title}. ${detail}`} style={styles.words}>
        <View style={styles.head}>
          <Icon name={ICONS[tone]} size={22} tone={tone} />
          <Text
            variant="strong"
            tone={tone}
            maxFontSizeMultiplier={TYPE.heading.maxScale}
            style={styles.title}
          >
            {title}
          </Text>
        </View>
        <Text>{detail}</Text>
      </Announced>
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  notice: { gap: 12, padding: 12, borderRadius: RADIUS, backgroundColor: colors.wash },
  words: { gap: 4 },
  head: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flex: 1 },
}));
