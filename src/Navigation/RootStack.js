import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { useColors } from '../component/theme/theme.js';
import { start } from '../redux/flows/start.js';
import { useAppDispatch, useAppSelector } from '../redux/hooks.js';
import { ScanDetail } from '../Screens/ScanDetail/ScanDetail.js';
import { SignIn } from '../Screens/SignIn/SignIn.js';
import { Starting } from '../Screens/Starting/Starting.js';
import { Tabs } from './Tabs.js';

const Stack =
  /** @type {ReturnType<typeof createNativeStackNavigator<import('../Screens/shared/routes.js').StackRoutes>>} */ (
    createNativeStackNavigator()
  );

/** Which screens exist follows from who is signed in. */
export function RootStack() {
  const dispatch = useAppDispatch();
  const { ground } = useColors();
  const { storage, user, expired } = useAppSelector((state) => state.account);

  // Offered again after a sign-in has run out, but not to whoever follows a sign-out.
  const [lastEmail, setLastEmail] = useState('');
  const email = user && expired ? user.email : '';
  if (user && email !== lastEmail) setLastEmail(email);

  if (storage !== 'ready') return <Starting stage={storage} onRetry={() => dispatch(start())} />;
  return (
    <NavigationContainer
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: ground } }}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false, animation: 'fade' }}>
        {user ? (
          <>
            <Stack.Screen name="Tabs" component={Tabs} />
            <Stack.Screen
              name="ScanDetail"
              component={ScanDetail}
              options={{ presentation: 'transparentModal' }}
            />
          </>
        ) : (
          <Stack.Screen name="SignIn">{() => <SignIn lastEmail={lastEmail} />}</Stack.Screen>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
