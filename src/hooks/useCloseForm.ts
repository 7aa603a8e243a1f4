import { CommonActions, useNavigation, type NavigationAction } from '@react-navigation/native';

/**
 * Returns a function that leaves a saved form. It does nothing if a tapped notification has opened
 * another screen during the save, because the action would close that one instead.
 */
export function useCloseForm(): (action?: NavigationAction) => void {
  const navigation = useNavigation();
  return (action = CommonActions.goBack()) => {
    if (navigation.isFocused()) {
      navigation.dispatch(action);
    }
  };
}
