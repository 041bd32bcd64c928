import { StyleSheet, View } from 'react-native';
import { Icon } from '../base/Icon.js';
import { Text } from '../base/Text.js';
import { t } from '../language/language.js';
import { BAR_SCALE, GUTTER, RADIUS, SIGNALS } from '../theme/theme.js';

const ONE_LINE = { numberOfLines: 1, maxFontSizeMultiplier: BAR_SCALE };

/** @param {{door: string | undefined, subtitle: string, online: boolean, queued: number, exit: boolean}} props */
export function DoorBar({ door, subtitle, online, queued, exit }) {
  const tone = online ? 'good' : 'warning';
  return (
    <View style={styles.bar}>
      <View style={styles.row}>
        <Text variant="heading" {...ONE_LINE} numberOfLines={door ? 1 : 2} style={styles.name}>
          {door ?? t('doorBar.noDoorChosen')}
        </Text>
        <View style={styles.line}>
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
      </View>
      <View style={styles.row}>
        {exit && (
          <View testID="exit-mark" style={[styles.line, styles.exit]}>
            <Icon name="exit-run" size={18} color={SIGNALS.exit.on} />
            <Text variant="label" color={SIGNALS.exit.on} maxFontSizeMultiplier={1}>
              {t('doorBar.exit')}
            </Text>
          </View>
        )}
        <Text variant="detail" tone="muted" {...ONE_LINE} style={styles.name}>
          {subtitle}
        </Text>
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
  bar: { paddingHorizontal: GUTTER, paddingVertical: 8 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  name: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  exit: { paddingHorizontal: 6, borderRadius: RADIUS / 2, backgroundColor: SIGNALS.exit.fill },
});
