import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { Provider } from 'react-redux';
import { TapShield } from './component/base/TapShield.js';
import { INK } from './component/theme/theme.js';
import { Themed } from './component/theme/Themed.js';
import { RootStack } from './Navigation/RootStack.js';

/** @param {{store: import('./redux/store.js').Store}} props */
export function App({ store }) {
  return (
    <Provider store={store}>
      <Themed>
        {/* Drawn edge to edge, Android no longer shrinks the window for the keyboard either. */}
        <KeyboardAvoidingView behavior="padding" style={styles.app}>
          <RootStack />
        </KeyboardAvoidingView>
        <TapShield />
      </Themed>
    </Provider>
  );
}

const styles = StyleSheet.create({ app: { flex: 1, backgroundColor: INK } });
