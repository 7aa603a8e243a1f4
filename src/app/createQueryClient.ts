import { focusManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';

export function createQueryClient(): QueryClient {
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) =>
      setFocused(state === 'active'),
    );
    return () => subscription.remove();
  });

  // By default, react-query holds a request while offline and sends it later. Here it must fail
  // at once: the screen then says so, and a refused write never lands.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', refetchOnReconnect: true, retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}
