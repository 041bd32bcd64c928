import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { Provider } from 'react-redux';
import { TapShield } from './component/base/TapShield.js';
import { LanguageProvider } from './component/language/language.js';
import { INK } from './component/theme/theme.js';
import { Themed } from './component/theme/Themed.js';
import { RootStack } from './Navigation/RootStack.js';
import { selectAccount } from './redux/connection/user.js';
import { useAppSelector } from './redux/hooks.js';
import { ErrorBoundary } from './component/base/ErrorBoundary.js';
import { Starting } from './Screens/Starting/Starting.js';

/** @param {{store: import('./redux/store.js').Store}} props */
export function App({ store }) {
  return (
    <Provider store={store}>
      <InChosenLanguage>
        <Themed>
          {/* Drawn edge to edge, Android no longer shrinks the window for the keyboard either. */}
          <KeyboardAvoidingView behavior="padding" style={styles.app}>
            <ErrorBoundary fallback={(goOn) => <Starting stage="failed" onRetry={goOn} />}>
              <RootStack />
            </ErrorBoundary>
          </KeyboardAvoidingView>
          <TapShield />
        </Themed>
      </InChosenLanguage>
    </Provider>
  );
}

/** @param {import('react').PropsWithChildren} props */
function InChosenLanguage({ children }) {
  const chosen = useAppSelector((state) => selectAccount(state).language);
  return <LanguageProvider chosen={chosen}>{children}</LanguageProvider>;
}

const styles = StyleSheet.create({ app: { flex: 1, backgroundColor: INK } });
