import { StyleSheet, View } from 'react-native';
import { Icon } from '../base/Icon.js';
import { Text } from '../base/Text.js';
import { BAR_SCALE, GUTTER } from '../theme/theme.js';

const ONE_LINE = { numberOfLines: 1, maxFontSizeMultiplier: BAR_SCALE };

/** @param {{title: string, subtitle: string, online: boolean, queued: number}} props */
export function DoorBar({ title, subtitle, online, queued }) {
  const tone = online ? 'good' : 'warning';
  return (
    <View style={styles.bar}>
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
            {online ? 'Online' : 'Offline'}
          </Text>
        </View>
        <View accessible style={styles.line}>
          <Text testID="queue-count" variant="label" tone={queued ? 'text' : 'muted'} {...ONE_LINE}>
            {queued}
          </Text>
          <Text variant="detail" tone="muted" {...ONE_LINE}>
            queued
          </Text>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 12, paddingHorizontal: GUTTER, paddingVertical: 8 },
  names: { flex: 1 },
  state: { alignItems: 'flex-end', justifyContent: 'space-between' },
  line: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  badge: { minHeight: 24, gap: 6 },
});
