import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TabBar } from '../component/base/TabBar.js';
import { useSoftKeyboard } from '../component/entry/useSoftKeyboard.js';
import { useLanguage } from '../component/language/language.js';
import { selectAssignment } from '../redux/door/selectors.js';
import { useAppSelector } from '../redux/hooks.js';
import { History } from '../Screens/History/History.js';
import { Scan } from '../Screens/Scan/Scan.js';
import { Sessions } from '../Screens/Sessions/Sessions.js';
import { CurrentResult } from '../Screens/shared/CurrentResult.js';
import { useIsCurrentTab } from '../Screens/shared/routes.js';
import { Status } from '../Screens/Status/Status.js';
import { TabsFrame } from './TabsFrame.js';

const Tab = createBottomTabNavigator();

/** @type {(import('../component/base/TabBar.js').Tab & {screen: import('react').ComponentType<any>})[]} */
const TABS = [
  { name: 'Sessions', label: 'tab.sessions', icon: 'door-open', screen: Sessions },
  { name: 'Scan', label: 'tab.scan', icon: 'line-scan', screen: Scan },
  { name: 'History', label: 'tab.history', icon: 'history', screen: History },
  { name: 'Status', label: 'tab.status', icon: 'sync', screen: Status },
];

export function Tabs() {
  const atDoor = useAppSelector((state) => selectAssignment(state) !== null);
  const [firstTab] = useState(atDoor ? 'Scan' : 'Sessions');
  return (
    <Tab.Navigator
      initialRouteName={firstTab}
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      layout={({ navigation, children }) => (
        <TabsFrame navigation={navigation}>{children}</TabsFrame>
      )}
      screenLayout={({ route, children }) => <TabPage name={route.name}>{children}</TabPage>}
      tabBar={(props) => <Bar {...props} />}
    >
      {TABS.map(({ name, screen }) => (
        <Tab.Screen key={name} name={name} component={screen} />
      ))}
    </Tab.Navigator>
  );
}

/**
 * Scan lays the card over its camera. On the other tabs it stands above the page and hides nothing.
 * @param {import('react').PropsWithChildren<{name: string}>} props
 */
function TabPage({ name, children }) {
  const current = useIsCurrentTab();
  const language = useLanguage();
  return (
    // A browser only stacks the tabs, which would leave the lower ones in reach of the Tab key.
    <View style={current ? styles.page : styles.hidden}>
      <View style={styles.card}>{current && name !== 'Scan' && <CurrentResult compact />}</View>
      {/* The key mounts the page again in a new language, so that no row or form keeps its old words. */}
      <View key={language} style={styles.page}>
        {children}
      </View>
    </View>
  );
}

/** @param {import('@react-navigation/bottom-tabs').BottomTabBarProps} props */
function Bar({ state, navigation }) {
  useLanguage();
  const current = state.routes[state.index].name;
  return (
    !useSoftKeyboard() && (
      <TabBar tabs={TABS} current={current} onSelect={(name) => navigation.navigate(name)} />
    )
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  card: { maxHeight: '60%' },
  hidden: { display: 'none' },
});
