import { httpsCallable } from 'firebase/functions';
import { cancelAccountDeletionContract } from '../../features/account/deletion';
import { callFunction } from './callFunction';
import { REQUEST_TIMEOUT_MS } from './client';

jest.mock('firebase/functions', () => ({
  ...jest.requireActual('firebase/functions'),
  httpsCallable: jest.fn(),
}));

const resolveAfterTimeout = () =>
  new Promise((resolve) => setTimeout(resolve, REQUEST_TIMEOUT_MS + 1));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each([
  ['the saved sign-in', { authStateReady: resolveAfterTimeout, currentUser: null }],
  [
    'the ID token',
    { authStateReady: async () => {}, currentUser: { getIdToken: resolveAfterTimeout } },
  ],
])('never sends a call for which %s arrives after the timeout', async (_cause, auth) => {
  const call = callFunction({ auth, isOnline: () => true }, cancelAccountDeletionContract, null);
  const settledCall = call.catch((error) => error);

  await jest.advanceTimersByTimeAsync(2 * REQUEST_TIMEOUT_MS);

  expect(await settledCall).toMatchObject({ code: 'unreachable' });
  expect(httpsCallable).not.toHaveBeenCalled();
});
