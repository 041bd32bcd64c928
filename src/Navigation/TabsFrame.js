import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSoftKeyboard } from '../component/entry/useSoftKeyboard.js';
import { DoorBar } from '../component/scan/DoorBar.js';
import { INK, INK_LINE } from '../component/theme/theme.js';
import { OnInk } from '../component/theme/Themed.js';
import { selectOnline } from '../redux/connection/state.js';
import { selectAccount } from '../redux/connection/user.js';
import { selectAssignment } from '../redux/door/selectors.js';
import { useAppSelector } from '../redux/hooks.js';
import { selectQueueSize } from '../redux/scan/selectors.js';
import { Banners } from '../Screens/shared/Banners.js';

/**
 * What the four tabs share: the door bar, the banners, and following the door as it comes and goes.
 * @param {import('react').PropsWithChildren<{navigation: {navigate: (tab: string) => void}}>} props
 */
export function TabsFrame({ navigation, children }) {
  const { top, left, right } = useSafeAreaInsets();
  const keyboardUp = useSoftKeyboard();
  const sessionId = useAppSelector((state) => selectAssignment(state)?.session.id);
  const followed = useRef(sessionId);

  useEffect(() => {
    if (followed.current === sessionId) return;
    followed.current = sessionId;
    navigation.navigate(sessionId ? 'Scan' : 'Sessions');
  }, [navigation, sessionId]);

  return (
    <View style={[styles.frame, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <OnInk style={styles.bar}>
        <CurrentDoor />
      </OnInk>
      <View style={keyboardUp && styles.hidden}>
        <Banners open={(tab) => navigation.navigate(tab)} />
      </View>
      {children}
    </View>
  );
}

function CurrentDoor() {
  const assignment = useAppSelector(selectAssignment);
  const userName = useAppSelector((state) => selectAccount(state).user?.displayName ?? '');
  return (
    <DoorBar
      title={assignment?.session.doorLabel ?? 'No door chosen'}
      subtitle={assignment?.event.name ?? userName}
      online={useAppSelector(selectOnline)}
      queued={useAppSelector(selectQueueSize)}
    />
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: INK },
  bar: { borderBottomWidth: 1, borderColor: INK_LINE },
  hidden: { display: 'none' },
});
