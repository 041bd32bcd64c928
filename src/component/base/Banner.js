import { StyleSheet, View } from 'react-native';
import { ProgressBar, Surface } from 'react-native-paper';
import { IconButton } from './Button.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { BAR_SCALE, GUTTER, SIGNALS, TOUCH } from '../theme/theme.js';
import { Touchable } from './Touchable.js';

/**
 * @typedef {object} BannerProps
 * @property {import('../theme/theme.js').Signal} signal
 * @property {import('./Icon.js').IconName} icon
 * @property {string} title
 * @property {string} detail
 * @property {string} testID
 * @property {number} [progress] From 0 to 1.
 * @property {() => void} [onPress]
 * @property {() => void} [onDismiss]
 */

/**
 * A low strip. Paper's own banner is too tall for three to share a screen with the camera.
 * @param {BannerProps} props
 */
export function Banner({ signal, icon, title, detail, testID, progress, onPress, onDismiss }) {
  const { fill, on } = SIGNALS[signal];
  const Body = onPress ? Touchable : View;
  return (
    <Surface mode="flat" elevation={0} style={styles.banner}>
      <View style={[styles.row, { backgroundColor: fill }]}>
        <Body testID={testID} onPress={onPress} style={[styles.body, { backgroundColor: fill }]}>
          <Icon name={icon} size={22} color={on} />
          <View style={styles.words}>
            <Text variant="label" color={on} maxFontSizeMultiplier={BAR_SCALE} numberOfLines={2}>
              {title}
            </Text>
            <Text variant="detail" color={on} maxFontSizeMultiplier={BAR_SCALE}>
              {detail}
            </Text>
          </View>
        </Body>
        {onDismiss && <IconButton icon="close" label="Dismiss" color={on} onPress={onDismiss} />}
      </View>
      {progress !== undefined && (
        <View aria-hidden style={styles.progress}>
          <ProgressBar progress={progress} color={on} style={{ backgroundColor: fill }} />
        </View>
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: 1 },
  row: { flexDirection: 'row' },
  body: {
    flex: 1,
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: GUTTER,
    paddingRight: 4,
    paddingVertical: 5,
  },
  words: { flex: 1 },
  progress: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 4 },
});
