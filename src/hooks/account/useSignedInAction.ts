import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import type { CurrentUser } from '../../features/account/userProfile';
import { useSessionStore } from '../../store/sessionStore';

type SignedInAction = (user: CurrentUser) => void;

/**
 * Returns a function that runs an action for the signed-in user. A guest is sent to sign in
 * first, and the action runs when they return signed in.
 */
export function useSignedInAction(): (action: SignedInAction) => void {
  const navigation = useNavigation();
  const pendingAction = useRef<SignedInAction | null>(null);

  useEffect(
    () =>
      navigation.addListener('focus', () => {
        const action = pendingAction.current;
        pendingAction.current = null;
        const { user } = useSessionStore.getState();
        if (user) {
          action?.(user);
        }
      }),
    [navigation],
  );

  return (action) => {
    const { user } = useSessionStore.getState();
    if (user) {
      action(user);
    } else {
      pendingAction.current = action;
      navigation.navigate('SignIn');
    }
  };
}
