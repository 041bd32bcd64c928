import { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Logo } from '../../component/base/Logo.js';
import { Text } from '../../component/base/Text.js';
import { COLUMN, GUTTER } from '../../component/theme/theme.js';
import { OnInk } from '../../component/theme/Themed.js';
import { Language } from './Language.js';

/**
 * The page of a form that lets someone in. With `showEnd` it keeps its foot, where a problem is
 * told, in view.
 * @param {import('react').PropsWithChildren<{title: string, detail: string, showEnd: boolean}>} props
 */
export function WelcomePage({ title, detail, showEnd, children }) {
  const insets = useSafeAreaInsets();
  const page = useRef(/** @type {ScrollView | null} */ (null));
  return (
    <View style={styles.screen}>
      <OnInk style={{ height: insets.top }} />
      <ScrollView
        ref={page}
        contentContainerStyle={styles.page}
        keyboardShouldPersistTaps="handled"
      >
        <OnInk style={styles.head}>
          <View style={styles.brand}>
            <Language>
              <Logo />
            </Language>
            <Text role="heading" variant="verdictSmall">
              {title}
            </Text>
            <Text tone="muted">{detail}</Text>
          </View>
        </OnInk>
        <View style={[styles.form, { paddingBottom: insets.bottom + 24 }]}>
          {/* Only the form's own growth scrolls, so the list of languages stays in view. */}
          <View style={styles.fields} onLayout={() => showEnd && page.current?.scrollToEnd()}>
            {children}
          </View>
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  page: { flexGrow: 1 },
  head: { flexGrow: 1, justifyContent: 'flex-end' },
  brand: { ...COLUMN, gap: 6, paddingHorizontal: GUTTER, paddingVertical: 24 },
  form: { ...COLUMN, flexGrow: 1, paddingHorizontal: GUTTER, paddingTop: 24 },
  fields: { gap: 12 },
});
