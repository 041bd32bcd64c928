import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { useColors } from '../component/theme/theme.js';
import { selectAccount } from '../redux/connection/user.js';
import { useAppStore, useAppSelector } from '../redux/hooks.js';
import { start } from '../redux/start.js';
import { Invitation } from '../Screens/Invitation/Invitation.js';
import { InvitationCamera } from '../Screens/Invitation/InvitationCamera.js';
import { ConflictDetail } from '../Screens/ScanDetail/ConflictDetail.js';
import { ScanDetail } from '../Screens/ScanDetail/ScanDetail.js';
import { SignIn } from '../Screens/SignIn/SignIn.js';
import { Starting } from '../Screens/Starting/Starting.js';
import { Tabs } from './Tabs.js';
import { useInvitation } from '../Screens/Invitation/useInvitation';

const Stack =
  /** @type {ReturnType<typeof createNativeStackNavigator<import('../Screens/shared/routes.js').StackRoutes>>} */ (
    createNativeStackNavigator()
  );

export function RootStack() {
  const store = useAppStore();
  const { storage } = useAppSelector(selectAccount);
  if (storage !== 'ready') return <Starting stage={storage} onRetry={() => start(store)} />;
  return <Screens />;
}

/** Which screens exist follows from who is signed in, and from an invitation on offer. */
function Screens() {
  const { ground } = useColors();
  const { user, expired } = useAppSelector(selectAccount);
  const invitation = useInvitation();

  // The e-mail address is filled in again after a sign-in has expired, but not after a sign-out.
  const [lastEmail, setLastEmail] = useState('');
  const email = user && expired && !user.invited ? user.email : '';
  if (user && email !== lastEmail) setLastEmail(email);

  return (
    <NavigationContainer
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: ground } }}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false, animation: 'fade' }}>
        {invitation && (
          <Stack.Screen name="Invitation" navigationKey={`invite=${invitation.invite}`}>
            {() => <Invitation invitation={invitation} />}
          </Stack.Screen>
        )}
        {!invitation && !user && (
          <Stack.Screen name="SignIn">
            {({ navigation }) => <SignIn navigation={navigation} lastEmail={lastEmail} />}
          </Stack.Screen>
        )}
        {!invitation && user && (
          <>
            <Stack.Screen name="Tabs" component={Tabs} />
            <Stack.Group screenOptions={{ presentation: 'transparentModal' }}>
              <Stack.Screen name="ScanDetail" component={ScanDetail} />
              <Stack.Screen name="ConflictDetail" component={ConflictDetail} />
            </Stack.Group>
          </>
        )}
        {!invitation && (
          <Stack.Screen name="InvitationCamera" navigationKey={user?.id ?? 'nobody'}>
            {({ navigation }) => <InvitationCamera onBack={navigation.goBack} />}
          </Stack.Screen>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
