import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { DiscardSheet } from '../../components/DiscardSheet';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/**
 * Keeps the contract open while its order is being sent, so that the buyer sees the outcome. Asks
 * before a link, such as a tapped notification's, closes the filled-in form under it.
 */
export function OrderReviewGuard({ isSending }: { isSending: boolean }): ReactElement {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isSending, () => {});

  // Unlike `usePreventRemove`, a listener leaves iOS's back gesture uninterrupted.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', (event) => {
        if (!isSending && !BACK_ACTION_TYPES.includes(event.data.action.type)) {
          event.preventDefault();
          setBlockedAction(event.data.action);
        }
      }),
    [navigation, isSending],
  );

  return <DiscardSheet blockedAction={blockedAction} onClose={() => setBlockedAction(null)} />;
}
