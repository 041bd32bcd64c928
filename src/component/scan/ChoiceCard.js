/** The card that asks before anything is spent: which tickets of a page, or how many of a party. */
import { ScrollView, StyleSheet, View } from 'react-native';
import { Announced } from '../base/Announced';
import { IconButton } from '../base/Button.js';
import { Icon } from '../base/Icon.js';
import { Text } from '../base/Text.js';
import { Touchable } from '../base/Touchable.js';
import { useIsStable } from '../base/useIsStable.js';
import { t } from '../language/language.js';
import {
  BAR_SCALE,
  COLUMN,
  GUTTER,
  INK,
  RADIUS,
  SIGNALS,
  themedStyles,
  TOUCH,
  useWindowSpace,
  WHITE,
} from '../theme/theme.js';
import { OnPaper } from '../theme/Themed.js';
import { lookFor, noteLine } from './results.js';

/**
 * @typedef {object} Option
 * @property {string} key
 * @property {'open' | 'checking' | 'passed' | 'refused'} status
 * @property {string} codeEnd
 * @property {boolean} isKnown
 * @property {string} [holderName]
 * @property {string} [ticketType]
 * @property {string} [note]
 * @property {number} partySize
 * @property {number} inside
 * @property {number} everyone How many people "all" means.
 * @property {number} most How many people can be chosen.
 * @property {boolean} isSpent
 * @property {Parameters<typeof lookFor>[0]} [verdict]
 * @property {string} [undoes] The id of the scan that can be taken back.
 * @property {boolean} asks It was scanned before its page came into view, and awaits Keep or Undo.
 */

const SCALE = { maxFontSizeMultiplier: BAR_SCALE };

/** @param {Option} option */
const nameOf = ({ holderName, codeEnd }) => holderName || t('choice.ticketEnding', { codeEnd });

/** @param {Option} option */
const partyLine = ({ inside, partySize }) =>
  inside > 0
    ? t('common.insideTotalIn', { inside, total: partySize })
    : t('common.partyOfSize', { size: partySize });

/**
 * @param {object} props
 * @param {Option[]} props.options
 * @param {boolean} props.exit
 * @param {import('react').ReactNode} props.verdict The card of one of them, in the heading's place.
 * @param {(key: string) => void} props.onChoose
 * @param {() => void} props.onChooseAll
 * @param {(key: string) => void} props.onKeep
 * @param {(scanId: string) => void} props.onUndo
 * @param {() => void} props.onClose
 */
export function PageChoice({ options, exit, verdict, onChooseAll, onClose, ...answers }) {
  // A code that is read late adds a row, and an answered question shrinks one. Both move the others.
  const isStable = useIsStable(options.map(({ key, asks }) => key + asks).join(), {
    atFirst: true,
  });
  const open = options.filter(({ status }) => status === 'open');
  const people = open.reduce((sum, { everyone }) => sum + everyone, 0);
  const who = exit ? t('choice.whoIsLeaving') : t('choice.whoComingIn');
  const asks = options.some((option) => option.asks);
  const hasNamesake = (/** @type {Option} */ { key, holderName }) =>
    !!holderName && options.some((other) => other.key !== key && other.holderName === holderName);
  return (
    <Frame
      exit={exit}
      title={people > 0 ? who : asks ? t('choice.isGuestHere') : t('choice.nobodyLeftScan')}
      detail={t('choice.shownTogether', { tickets: options.length })}
      verdict={verdict}
      onClose={asks ? undefined : onClose}
      foot={
        people > 0 ? (
          <Key
            testID="choice-all"
            size="large"
            label={allLabel(people, open.length === options.length, exit)}
            disabled={!isStable}
            onPress={onChooseAll}
          />
        ) : (
          <Key
            testID="choice-done"
            size="large"
            plain
            label={t('choice.done')}
            disabled={asks}
            onPress={onClose}
          />
        )
      }
    >
      {options.map((option) => (
        <Row
          key={option.key}
          hasNamesake={hasNamesake(option)}
          {...{ option, exit, isStable }}
          {...answers}
        />
      ))}
    </Frame>
  );
}

/** @type {(people: number, isWholePage: boolean, exit: boolean) => string} */
function allLabel(people, isWholePage, exit) {
  if (isWholePage)
    return exit ? t('choice.allPeopleOut', { people }) : t('choice.admitAllPeople', { people });
  if (people === 1) return exit ? t('choice.otherOneOut') : t('choice.admitOtherOne');
  return exit ? t('choice.otherPeopleOut', { people }) : t('choice.admitOtherPeople', { people });
}

/**
 * How a ticket stands, in a few words.
 * @param {Option} option
 * @param {boolean} exit
 * @returns {{words: string, icon: import('../base/Icon.js').IconName, signal: import('../theme/theme.js').Signal}}
 */
function stateOf(option, exit) {
  const { status, verdict, partySize, inside } = option;
  if (status === 'checking')
    return { words: t('common.checking'), icon: 'timer-sand', signal: 'neutral' };
  const party = partySize > 1 && partyLine(option);
  if (!verdict) {
    const outside = exit ? t('common.notKnownInside') : t('choice.notInYet');
    const words = option.isKnown
      ? party || (inside > 0 ? t('choice.inside') : outside)
      : t('choice.notCheckedYet');
    return { words, icon: party ? 'account-multiple' : 'account', signal: 'neutral' };
  }
  const look = lookFor(verdict);
  if (verdict.result === 'duplicate') return { ...look, words: party || t('choice.alreadyIn') };
  return { ...look, words: look.signal === 'admit' ? party || t('choice.in') : look.word() };
}

/**
 * @param {{option: Option, exit: boolean, isStable: boolean, hasNamesake: boolean} &
 *   Pick<Parameters<typeof PageChoice>[0], 'onChoose' | 'onKeep' | 'onUndo'>} props
 */
function Row({ option, exit, isStable, hasNamesake, onChoose, onKeep, onUndo }) {
  const styles = useStyles();
  const { key, status, ticketType, note, undoes, isSpent, codeEnd } = option;
  // Undo takes the place of Admit.
  const canUndo = useIsStable(undoes ?? '', { atFirst: true }) && isStable;
  const asks = option.asks && !!undoes;
  const end = hasNamesake ? `…${codeEnd}` : '';
  const name = `${nameOf(option)} ${end}`.trim();
  const { words, icon, signal } = stateOf(option, exit);
  const { fill, on } = SIGNALS[signal];
  const [label, spoken] =
    status === 'refused'
      ? [t('choice.check'), t('common.checkName', { name })]
      : exit
        ? [t('choice.out'), t('common.letOutName', { name })]
        : [t('choice.admit'), t('common.admitName', { name })];
  return (
    <View testID="choice-row" style={[styles.row, asks && styles.asking]}>
      <View style={[styles.mark, { backgroundColor: fill }]}>
        <Icon name={icon} size={22} color={on} />
      </View>
      <View style={styles.fill}>
        <Text variant="strong" numberOfLines={2} {...SCALE}>
          {nameOf(option)}
        </Text>
        <Text variant="detail" tone="muted" {...SCALE}>
          <Text variant="label" {...SCALE}>
            {words}
          </Text>
          {[ticketType, end].map((fact) => fact && ` · ${fact}`)}
        </Text>
        {asks && (
          <Text variant="label" {...SCALE}>
            {t('choice.scannedFirst')}
          </Text>
        )}
        {!!note && (
          <Text variant="label" numberOfLines={2} {...SCALE}>
            {noteLine(note)}
          </Text>
        )}
      </View>
      <View style={styles.actions}>
        {asks && (
          <Key
            testID="choice-keep"
            label={t('choice.keep')}
            spoken={t('choice.keepName', { name })}
            disabled={!canUndo}
            onPress={() => onKeep(key)}
          />
        )}
        {!!undoes && (
          <Key
            testID="undo"
            plain
            label={t('common.undo')}
            spoken={t('choice.undoName', { name })}
            disabled={!canUndo}
            onPress={() => onUndo(undoes)}
          />
        )}
        {!isSpent && (
          <Key
            testID="choice-admit"
            plain={status === 'refused'}
            label={label}
            spoken={spoken}
            disabled={!isStable || status === 'checking'}
            onPress={() => onChoose(key)}
          />
        )}
      </View>
    </View>
  );
}

/** @param {{option: Option, exit: boolean, onChoose: (people: number) => void, onClose: () => void}} props */
export function PartyChoice({ option, exit, onChoose, onClose }) {
  const styles = useStyles();
  const { key, ticketType, note } = option;
  // Another door may let the last of them in meanwhile. The answer then gets its amber card.
  const everyone = Math.max(option.everyone, 1);
  const isStable = useIsStable(`${key} ${everyone}`, { atFirst: true });
  const others = Array.from({ length: option.most }, (_, index) => index + 1).filter(
    (people) => people !== everyone,
  );
  const keyFor = (/** @type {number} */ people) => ({
    testID: `party-${people}`,
    disabled: !isStable,
    onPress: () => onChoose(people),
  });
  return (
    <Frame
      exit={exit}
      title={exit ? t('choice.howManyLeaving') : t('choice.howManyComing')}
      detail={[nameOf(option), partyLine(option), ticketType].filter(Boolean).join(' · ')}
      onClose={onClose}
      foot={
        <Key
          {...keyFor(everyone)}
          size="large"
          label={
            everyone === 1 ? t('choice.theLastOne') : t('choice.allPeople', { people: everyone })
          }
        />
      }
    >
      {!!note && (
        <Text variant="strong" {...SCALE} style={styles.note}>
          {noteLine(note)}
        </Text>
      )}
      <View style={styles.numbers}>
        {others.map((people) => (
          <Key key={people} {...keyFor(people)} size="number" plain label={String(people)} />
        ))}
      </View>
    </Frame>
  );
}

/**
 * White in both modes, so that it is taken for no verdict. Short of room, its middle scrolls.
 * @param {import('react').PropsWithChildren<{exit: boolean, title: string, detail: string,
 *   verdict?: import('react').ReactNode, foot: import('react').ReactNode, onClose?: () => void}>} props
 */
function Frame({ exit, title, detail, verdict, foot, onClose, children }) {
  const { height } = useWindowSpace();
  const { fill } = SIGNALS[exit ? 'exit' : 'neutral'];
  return (
    <OnPaper testID="choice-card" style={[frame.card, { maxHeight: height }]}>
      <View style={[frame.head, { backgroundColor: fill }]}>
        {verdict || (
          <Announced text={`${title} ${detail}`} style={frame.words}>
            <Text role="heading" variant="heading" maxFontSizeMultiplier={1.15}>
              {title}
            </Text>
            <Text variant="label" numberOfLines={3} maxFontSizeMultiplier={1.15}>
              {detail}
            </Text>
          </Announced>
        )}
        {onClose && (
          <IconButton
            testID="choice-close"
            icon="close"
            label={t('common.close')}
            onPress={onClose}
          />
        )}
      </View>
      <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" style={frame.scroll}>
        {children}
      </ScrollView>
      <View style={frame.foot}>{foot}</View>
    </OnPaper>
  );
}

/**
 * @param {{label: string, spoken?: string, size?: 'row' | 'number' | 'large', plain?: boolean,
 *   disabled?: boolean, testID: string, onPress: () => void}} props
 */
function Key({ label, spoken, size = 'row', plain, disabled, ...press }) {
  const { short, small } = useWindowSpace();
  const tall = !short && size === 'large';
  return (
    <Touchable
      {...press}
      aria-label={spoken}
      disabled={disabled}
      style={[keys.key, keys[size], tall && keys.tall, plain && keys.plain, disabled && keys.off]}
    >
      <Text
        variant={tall && !small ? 'title' : size === 'row' ? 'strong' : 'heading'}
        color={plain ? INK : WHITE}
        maxFontSizeMultiplier={1.15}
        style={keys.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const frame = StyleSheet.create({
  card: { ...COLUMN, flexShrink: 1 },
  head: { minHeight: 60, flexDirection: 'row' },
  words: { flex: 1, justifyContent: 'center', paddingLeft: GUTTER, paddingVertical: 6 },
  scroll: { flexGrow: 0 },
  foot: { padding: 8 },
});

const keys = StyleSheet.create({
  key: {
    minHeight: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS,
    borderWidth: 2,
    borderColor: INK,
    backgroundColor: INK,
  },
  row: { minWidth: 76, paddingHorizontal: 8 },
  number: { flexGrow: 1, flexBasis: 52, maxWidth: '50%', minHeight: 52 },
  large: { minHeight: 56, paddingHorizontal: 8 },
  tall: { minHeight: 68 },
  plain: { backgroundColor: WHITE },
  label: { textAlign: 'center' },
  off: { opacity: 0.5 },
});

const useStyles = themedStyles((colors) => ({
  fill: { flex: 1 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 8,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  asking: { borderLeftWidth: 6, borderLeftColor: SIGNALS.warning.fill, paddingLeft: 2 },
  mark: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS,
  },
  actions: { gap: 4, maxWidth: 144 },
  note: { paddingHorizontal: GUTTER, paddingTop: 8 },
  numbers: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, paddingHorizontal: 8, paddingTop: 8 },
}));
