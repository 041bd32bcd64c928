import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spelledByKeys } from '../component/entry/physicalKeys';
import { ReaderKeys } from '../component/entry/ReaderKeys';
import { ReaderContext } from '../component/entry/useBurst.js';
import { useSoftKeyboard } from '../component/entry/useSoftKeyboard.js';
import { useLanguage } from '../component/language/language.js';
import { DoorBar } from '../component/scan/DoorBar.js';
import { EXIT_GROUND, INK, INK_LINE, useWindowSpace } from '../component/theme/theme.js';
import { OnInk } from '../component/theme/Themed.js';
import { selectOnline } from '../redux/connection/state.js';
import { selectAccount } from '../redux/connection/user.js';
import { selectAssignment } from '../redux/door/selectors.js';
import { useAppStore, useAppSelector } from '../redux/hooks.js';
import { selectChoice } from '../redux/scan/options.js';
import { readerScanned } from '../redux/scan/pacing.js';
import { isRecognised } from '../redux/scan/presentation.js';
import { selectCard, selectQueueSize } from '../redux/scan/selectors.js';
import { Banners } from '../Screens/shared/Banners.js';
import { ResultOverBars } from '../Screens/shared/CurrentResult.js';

/**
 * What the four tabs share: the door bar, the banners, the reader, and following the door as it comes and goes.
 * @param {import('react').PropsWithChildren<{navigation: {navigate: (tab: string) => void}}>} props
 */
export function TabsFrame({ navigation, children }) {
  useLanguage();
  const { top, left, right } = useSafeAreaInsets();
  const keyboardUp = useSoftKeyboard();
  const sessionId = useAppSelector((state) => selectAssignment(state)?.session.id);
  const exit = useAppSelector((state) => !!selectAssignment(state)?.session.exit);
  const { short, small } = useWindowSpace();
  const makesRoom = useAppSelector((state) => small && !short && selectChoice(state) !== null);
  // On a small screen a card hides the banners. In Find it does not, or the rows would move under a finger.
  const cardNeedsRoom = useAppSelector(
    (state) => small && selectCard(state) !== null && state.scanner.current?.source !== 'search',
  );
  const reader = useReader(!!sessionId);
  const followed = useRef(sessionId);

  useEffect(() => {
    if (followed.current === sessionId) return;
    followed.current = sessionId;
    navigation.navigate(sessionId ? 'Scan' : 'Sessions');
  }, [navigation, sessionId]);

  return (
    <View
      style={[
        styles.frame,
        exit && styles.exit,
        { paddingTop: top, paddingLeft: left, paddingRight: right },
      ]}
    >
      <OnInk exit={exit} style={[styles.bar, makesRoom && styles.hidden]}>
        <CurrentDoor />
      </OnInk>
      <View style={(keyboardUp || makesRoom || cardNeedsRoom) && styles.hidden}>
        <Banners open={(tab) => navigation.navigate(tab)} />
      </View>
      <ReaderContext value={reader}>{children}</ReaderContext>
      {reader && <ReaderKeys onScan={reader.scan} />}
      <ResultOverBars />
      <CloseSheets />
    </View>
  );
}

/**
 * @param {boolean} atDoor
 * @returns {import('../component/entry/useBurst.js').Reader | null}
 */
function useReader(atDoor) {
  const store = useAppStore();
  const reader = useMemo(
    () => ({
      /** @type {(text: string, line: string) => void} */
      scan: (text, line) => readerScanned(store, text, line, spelledByKeys()),
      isRecognised: (/** @type {string} */ text) =>
        [text, spelledByKeys()].some((one) => one && isRecognised(store, one)),
    }),
    [store],
  );
  return atDoor ? reader : null;
}

/** A new card or choice closes any sheet, under which it could not be read. */
function CloseSheets() {
  const stack = useNavigation();
  const shown = useAppSelector((state) => (selectCard(state) ?? selectChoice(state))?.id);
  useEffect(() => {
    if (shown && !stack.isFocused()) stack.dispatch(StackActions.popTo('Tabs'));
  }, [shown, stack]);
  return null;
}

function CurrentDoor() {
  const assignment = useAppSelector(selectAssignment);
  const userName = useAppSelector((state) => selectAccount(state).user?.displayName ?? '');
  return (
    <DoorBar
      door={assignment?.session.doorLabel}
      subtitle={assignment?.event.name ?? userName}
      exit={!!assignment?.session.exit}
      online={useAppSelector(selectOnline)}
      queued={useAppSelector(selectQueueSize)}
    />
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: INK },
  exit: { backgroundColor: EXIT_GROUND },
  bar: { borderBottomWidth: 1, borderColor: INK_LINE },
  hidden: { display: 'none' },
});
