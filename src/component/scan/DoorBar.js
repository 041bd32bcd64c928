import { StyleSheet, View } from 'react-native';
import { Icon } from '../base/Icon.js';
import { Text } from '../base/Text.js';
import { t } from '../language/language.js';
import { BAR_SCALE, GUTTER, RADIUS, SIGNALS } from '../theme/theme.js';

const ONE_LINE = { numberOfLines: 1, maxFontSizeMultiplier: BAR_SCALE };

/** @param {{title: string, subtitle: string, online: boolean, queued: number, exit: boolean}} props */
export function DoorBar({ title, subtitle, online, queued, exit }) {
  const tone = online ? 'good' : 'warning';
  return (
    <View style={styles.bar}>
      {exit && (
        <View testID="exit-mark" style={styles.exit}>
          <Icon name="exit-run" size={20} color={SIGNALS.exit.on} />
          <Text variant="label" color={SIGNALS.exit.on} maxFontSizeMultiplier={1}>
            {t('doorBar.exit')}
          </Text>
        </View>
      )}
      <View style={styles.names}>
        <Text variant="heading" {...ONE_LINE}>
          {title}
        </Text>
        <Text variant="detail" tone="muted" {...ONE_LINE}>
          {subtitle}
        </Text>
      </View>
      <View style={styles.state}>
        <View style={[styles.line, styles.badge]}>
          <Icon name={online ? 'cloud-check' : 'cloud-off-outline'} size={18} tone={tone} />
          <Text
            testID="connection-badge"
            aria-live="polite"
            variant="label"
            tone={tone}
            {...ONE_LINE}
          >
            {online ? t('common.online') : t('common.offline')}
          </Text>
        </View>
        <View accessible style={styles.line}>
          <Text testID="queue-count" variant="label" tone={queued ? 'text' : 'muted'} {...ONE_LINE}>
            {queued}
          </Text>
          <Text variant="detail" tone="muted" {...ONE_LINE}>
            {t('doorBar.queued')}
          </Text>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 8, paddingHorizontal: GUTTER, paddingVertical: 8 },
  exit: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 4,
    minWidth: 48,
    borderRadius: RADIUS,
    backgroundColor: SIGNALS.exit.fill,
  },
  names: { flex: 1 },
  state: { alignItems: 'flex-end', justifyContent: 'space-between' },
  line: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  badge: { minHeight: 24, gap: 6 },
});
