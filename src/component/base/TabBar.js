import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '../language/language.js';
import { COLUMN, INK_LINE, RADIUS, WHITE } from '../theme/theme.js';
import { OnInk } from '../theme/Themed.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** VoiceOver has no trait for a tab. */
export const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

/** @typedef {{name: string, label: import('../language/language.js').Key, icon: import('./Icon.js').IconName}} Tab */

/** @param {{tabs: Tab[], current: string, onSelect: (name: string) => void}} props */
export function TabBar({ tabs, current, onSelect }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <OnInk style={[styles.bar, { paddingBottom: bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {tabs.map(({ name, label, icon }) => {
          const selected = name === current;
          const tone = selected ? 'text' : 'muted';
          return (
            <Touchable
              key={name}
              testID={`tab-${name.toLowerCase()}`}
              role={TAB_ROLE}
              aria-selected={selected}
              onPress={() => onSelect(name)}
              style={styles.tab}
            >
              <View style={[styles.mark, selected && styles.selected]}>
                <Icon name={icon} size={22} tone={selected ? 'ground' : 'muted'} />
              </View>
              <Text
                variant={selected ? 'label' : 'detail'}
                tone={tone}
                maxFontSizeMultiplier={1.15}
              >
                {t(label)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </OnInk>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, borderColor: INK_LINE },
  tabs: { ...COLUMN, flexDirection: 'row' },
  // A long name takes room from its neighbours.
  tab: { flexGrow: 1, minWidth: 64, alignItems: 'center', gap: 2, paddingTop: 7, paddingBottom: 4 },
  mark: { paddingHorizontal: 15, paddingVertical: 3, borderRadius: RADIUS },
  selected: { backgroundColor: WHITE },
});
