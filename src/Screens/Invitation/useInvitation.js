import { useEffect } from 'react';
import { BackHandler } from 'react-native';
import { invitationHeld, selectInvitation } from '../../redux/connection/user.js';
import { useAppStore, useAppSelector } from '../../redux/hooks.js';

/** The invitation on offer. Its screen is the only one, so Android's Back would leave the app. */
export function useInvitation() {
  const store = useAppStore();
  const invitation = useAppSelector(selectInvitation);
  useEffect(() => {
    if (!invitation) return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      store.dispatch(invitationHeld(null));
      return true;
    });
    return () => back.remove();
  }, [store, invitation]);
  return invitation;
}
