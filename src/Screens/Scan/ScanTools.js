import { View } from 'react-native';
import { Announced } from '../../component/base/Announced';
import { formatTime } from '../../component/base/format.js';
import { Icon } from '../../component/base/Icon.js';
import { Text } from '../../component/base/Text.js';
import { Touchable } from '../../component/base/Touchable.js';
import { useSoftKeyboard } from '../../component/entry/useSoftKeyboard.js';
import { t } from '../../component/language/language.js';
import { ResultMark } from '../../component/scan/ResultMark.js';
import { titleOf } from '../../component/scan/results.js';
import { COLUMN, RADIUS, SIGNALS, themedStyles, TOUCH } from '../../component/theme/theme.js';
import { selectNow } from '../../redux/connection/state.js';
import { useAppSelector } from '../../redux/hooks.js';
import { selectCard, selectLastScan } from '../../redux/scan/selectors.js';
import { lookOfScan, nameOf } from '../shared/scanWords.js';

const WRAPPING = { maxFontSizeMultiplier: 1.15 };
const ONE_LINE = { ...WRAPPING, numberOfLines: 1 };
const inViewWords = () => ({ still: t('scan.codeStillIn'), again: t('scan.sameCodeAgain') });
/** @typedef {{icon: import('../../component/base/Icon.js').IconName, words: string}} CueWords */

/** @type {() => Record<'waiting' | 'missed', CueWords>} */
const cues = () => ({
  waiting: { icon: 'timer-sand', words: t('scan.nextCodeNot') },
  missed: { icon: 'alert', words: t('scan.codeNotChecked') },
});

/**
 * The strip under the camera: the last scan, and the way to the search.
 * @param {{onOpen: (scanId: string) => void, onFind: () => void}} props
 */
export function ScanTools({ onOpen, onFind }) {
  const styles = useStyles();
  const last = useAppSelector(selectLastScan);
  const cardIsUp = useAppSelector((state) => selectCard(state) !== null);
  const cue = useAppSelector((state) => state.scanner.cue);
  if (useSoftKeyboard()) return null;
  return (
    <View style={styles.strip}>
      {cue && <Cue {...cues()[cue]} />}
      {last && !cue && (
        <View style={styles.wide}>
          {/* A second guest with the same code must not pass on the green that is still up. */}
          {cardIsUp && last.inView !== 'again' ? (
            <View style={styles.hint}>
              <Text variant="detail" tone="muted" {...WRAPPING}>
                {t('scan.tapCardClose')}
              </Text>
            </View>
          ) : (
            <LastScan {...last} onPress={() => onOpen(last.scan.id)} />
          )}
        </View>
      )}
      <Touchable
        testID="find-guest"
        aria-label={t('common.findAGuest')}
        onPress={onFind}
        style={[styles.find, !last && !cue && styles.wide]}
      >
        <Icon name="account-search" size={22} />
        <Text variant="strong" {...ONE_LINE}>
          {last || cue ? t('scan.find') : t('common.findAGuest')}
        </Text>
      </Touchable>
    </View>
  );
}

/**
 * A code with no card yet must not pass on the green that is up for someone else.
 * @param {CueWords} props
 */
function Cue({ icon, words }) {
  const styles = useStyles();
  const { fill, on } = SIGNALS.warning;
  return (
    <Announced
      testID="scan-cue"
      text={words}
      style={[styles.wide, styles.last, { backgroundColor: fill }]}
    >
      <Icon name={icon} color={on} />
      <Text variant="label" color={on} {...WRAPPING} style={styles.wide}>
        {words}
      </Text>
    </Announced>
  );
}

/** @param {NonNullable<ReturnType<typeof selectLastScan>> & {onPress: () => void}} props */
function LastScan({ scan, inView, onPress }) {
  const styles = useStyles();
  const now = useAppSelector(selectNow);
  const look = lookOfScan(scan);
  const alarm = inView === 'again' ? SIGNALS.duplicate : undefined;
  const time = formatTime(scan.scannedAt, scan.timezone, now);
  return (
    <Touchable
      testID="last-scan"
      accessibilityHint={t('scan.opensLastScan')}
      onPress={onPress}
      style={[styles.last, alarm && { backgroundColor: alarm.fill }]}
    >
      {alarm ? <Icon name="alert" color={alarm.on} /> : <ResultMark look={look} size={28} />}
      <View style={styles.wide}>
        <Text variant="label" color={alarm?.on} {...ONE_LINE}>
          {nameOf(scan)}
        </Text>
        <Text variant="detail" tone={inView ? 'warning' : 'muted'} color={alarm?.on} {...WRAPPING}>
          {inView ? inViewWords()[inView] : `${titleOf(look)} · ${time}`}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  strip: { ...COLUMN, flexDirection: 'row', gap: 6, paddingHorizontal: 8, paddingTop: 8 },
  wide: { flex: 1 },
  hint: { minHeight: TOUCH, justifyContent: 'center', paddingHorizontal: 12 },
  last: {
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 8,
    borderRadius: RADIUS,
    backgroundColor: colors.wash,
  },
  find: {
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: 8,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.edge,
  },
}));
