import { StackActions, useNavigation } from '@react-navigation/native';
import { fetchCurrentUser } from '../../services/firebase/session';
import { setCurrentUser } from '../../store/sessionStore';
import { useServices } from '../useServices';

/**
 * Returns the last step of every way to sign in: it loads the profile and returns to the screen
 * that opened `SignIn`, or asks for what an interrupted registration did not store.
 */
export function useFinishSignIn(): () => Promise<void> {
  const { firebase } = useServices();
  const navigation = useNavigation();

  function closeSignInScreens(): void {
    const routes = navigation.getState()?.routes ?? [];
    const signInIndex = routes.findIndex((route) => route.name === 'SignIn');
    navigation.dispatch(StackActions.pop(routes.length - signInIndex));
  }

  return async () => {
    const user = await fetchCurrentUser(firebase);
    if (user) {
      setCurrentUser(user);
      closeSignInScreens();
    } else {
      navigation.navigate('CompleteRegistration');
    }
  };
}
