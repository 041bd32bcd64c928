import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar, Surface } from 'react-native-paper';
import { GUTTER, SIGNALS, TOUCH } from '../theme/theme.js';
import { Announced } from './Announced';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/**
 * @typedef {object} Banner
 * @property {string} testID
 * @property {import('../theme/theme.js').Signal} signal
 * @property {import('./Icon.js').IconName} icon
 * @property {string} title
 * @property {string} detail
 * @property {number} [progress] From 0 to 1.
 * @property {() => void} [onPress]
 */

const SCALE = 1.15;

/**
 * Any number of banners in the height of one, so that the camera keeps its room. The first is open.
 * The others wait beside it as tiles, and a tap on one opens it.
 * @param {{banners: Banner[]}} props
 */
export function BannerStrip({ banners }) {
  const all = banners.map(({ testID }) => testID).join();
  const [choice, setChoice] = useState({ testID: '', among: all });
  // The choice lapses when a banner comes or goes, so a new one is not left unread.
  const chosen = banners.find(({ testID }) => choice.among === all && testID === choice.testID);
  const open = chosen ?? banners[0];
  if (!open) return null;
  return (
    <Surface mode="flat" elevation={0}>
      <View style={styles.strip}>
        {banners.map((banner) =>
          banner === open ? (
            <OpenBanner key={banner.testID} {...banner} alone={banners.length === 1} />
          ) : (
            <Tile
              key={banner.testID}
              {...banner}
              onPress={() => setChoice({ testID: banner.testID, among: all })}
            />
          ),
        )}
      </View>
    </Surface>
  );
}

/** @param {Banner & {alone: boolean}} props */
function OpenBanner({ signal, icon, title, detail, testID, progress, onPress, alone }) {
  const { fill, on } = SIGNALS[signal];
  // A banner with no action is not announced, since a download's would be read out at every step.
  const [Frame, Body] = onPress ? [Announced, Touchable] : [View, View];
  return (
    <Frame text={`${title}. ${detail}`} style={styles.open}>
      <Body testID={testID} onPress={onPress} style={[styles.body, { backgroundColor: fill }]}>
        {alone && <Icon name={icon} size={22} color={on} />}
        <View style={styles.words}>
          <Text variant="label" color={on} maxFontSizeMultiplier={SCALE}>
            {title}
          </Text>
          <Text variant="detail" color={on} maxFontSizeMultiplier={SCALE}>
            {detail}
          </Text>
        </View>
      </Body>
      {progress !== undefined && (
        <View aria-hidden style={styles.progress}>
          <ProgressBar progress={progress} color={on} style={{ backgroundColor: fill }} />
        </View>
      )}
    </Frame>
  );
}

/** @param {Banner} props */
function Tile({ signal, icon, title, testID, onPress }) {
  const { fill, on } = SIGNALS[signal];
  return (
    <Touchable
      testID={testID}
      aria-label={title}
      onPress={onPress}
      style={[styles.tile, { backgroundColor: fill }]}
    >
      <Icon name={icon} size={22} color={on} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: 1 },
  open: { flex: 1 },
  body: {
    flexGrow: 1,
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: GUTTER - 4,
    paddingRight: 6,
    paddingVertical: 5,
  },
  words: { flex: 1 },
  tile: { width: TOUCH, alignItems: 'center', justifyContent: 'center' },
  progress: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 4 },
});
