import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsStable } from '../../component/base/useIsStable.js';
import { Checking } from '../../component/scan/Checking.js';
import { PageChoice, PartyChoice } from '../../component/scan/ChoiceCard.js';
import { ResultCard, ResultStrip } from '../../component/scan/ResultCard.js';
import { useWindowSpace } from '../../component/theme/theme.js';
import { selectNow } from '../../redux/connection/state.js';
import { useAppStore, useAppSelector } from '../../redux/hooks.js';
import {
  chooseAll,
  choosePeople,
  chooseTicket,
  closeChoice,
  keepTicket,
  listOptions,
} from '../../redux/scan/choices.js';
import { selectChoice } from '../../redux/scan/options.js';
import { closeCard } from '../../redux/scan/pacing.js';
import { selectCard, selectChecking } from '../../redux/scan/selectors.js';
import { undoScan } from '../../redux/scan/writer.js';

/**
 * The latest scan's card, the wait for it, or a choice. Only the tab that is showing draws this.
 * @param {{compact: boolean}} props
 */
export function CurrentResult({ compact }) {
  return !useWindowSpace().short && <Result compact={compact} />;
}

/** In a short window it lies over the door bar instead, and a long choice over the tabs too. */
export function ResultOverBars() {
  const insets = useSafeAreaInsets();
  const { short, sideways } = useWindowSpace();
  const besideTools = useAppSelector((state) => sideways && selectChoice(state) === null);
  return (
    short && (
      <View style={[styles.over, insets, besideTools && styles.left]}>
        <Result compact />
      </View>
    )
  );
}

/** @param {{compact: boolean}} props */
function Result({ compact }) {
  const store = useAppStore();
  const card = useAppSelector(selectCard);
  const choice = useAppSelector(selectChoice);
  const checking = useAppSelector(selectChecking);
  const now = useAppSelector(selectNow);
  const close = () => closeCard(store);
  const whole = choice ? null : card;
  const strip = card && <ResultStrip key={card.id} card={card} now={now} onClose={close} />;
  return (
    <>
      {choice ? <CurrentChoice choice={choice} verdict={strip} /> : checking && <Checking />}
      <CardPlace>
        {whole && (
          <ResultCard key={whole.id} card={whole} now={now} compact={compact} onClose={close} />
        )}
      </CardPlace>
    </>
  );
}

/**
 * Keeps a card's place covered for a moment after it has gone, so that a tap that was meant to close
 * it does not land on an Admit beneath.
 * @param {import('react').PropsWithChildren} props
 */
function CardPlace({ children }) {
  const [height, setHeight] = useState(0);
  const isStable = useIsStable(children ? 'card' : '', { atFirst: true });
  const edge = useWindowSpace().short ? { top: 0 } : { bottom: 0 };
  if (children) {
    return (
      <View
        style={styles.place}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      >
        {children}
      </View>
    );
  }
  const style = [styles.shield, edge, { height }];
  return !isStable && <Pressable testID="card-shield" aria-hidden tabIndex={-1} style={style} />;
}

/** @param {{choice: import('../../redux/scan/scannerState.js').Choice, verdict: import('react').ReactNode}} props */
function CurrentChoice({ choice, verdict }) {
  const store = useAppStore();
  // The tickets are outside Redux, but whatever changes them also changes the state.
  useAppSelector((state) => state.scanner);
  useAppSelector((state) => state.scans);
  useAppSelector((state) => state.lists);
  const options = listOptions(store);
  const exit = !!choice.offers[0].presentation.assignment.session.exit;
  const shared = { exit, onClose: () => closeChoice(store) };
  if (options.length === 0) return null;
  return choice.kind === 'party' ? (
    <PartyChoice {...shared} option={options[0]} onChoose={(n) => choosePeople(store, n)} />
  ) : (
    <PageChoice
      {...shared}
      options={options}
      verdict={verdict}
      onChoose={(key) => chooseTicket(store, key)}
      onChooseAll={() => chooseAll(store)}
      onKeep={(key) => keepTicket(store, key)}
      onUndo={(id) => undoScan(store, id)}
    />
  );
}

const styles = StyleSheet.create({
  over: { position: 'absolute', pointerEvents: 'box-none' },
  place: { flexShrink: 1 },
  shield: { position: 'absolute', left: 0, right: 0, outlineWidth: 0 },
  left: { right: '50%' },
});
