import { onAuthStateChanged, onIdTokenChanged } from 'firebase/auth';
import { subscribeToSession } from './session';
import { subscribeToDocument } from './subscriptions';

jest.mock('firebase/auth', () => ({ onAuthStateChanged: jest.fn(), onIdTokenChanged: jest.fn() }));
jest.mock('./subscriptions');
jest.mock('./users');

const memberProfile = { id: 'user-1', status: 'active', isMember: true, isStaff: false };

const flushPromises = () => new Promise((resolve) => setImmediate(resolve));

/** Signs in a member whose token has no claims, and has `refreshedClaims` after a refresh. */
async function startMemberSession(refreshedClaims) {
  let claims = {};
  const refreshToken = jest.fn(() => (claims = refreshedClaims));
  const getIdTokenResult = async (isForced) => ({ claims: isForced ? refreshToken() : claims });
  const onChange = jest.fn();
  subscribeToSession({}, onChange);
  jest.mocked(onAuthStateChanged).mock.lastCall[1]({ uid: 'user-1', getIdTokenResult });
  jest.mocked(subscribeToDocument).mock.lastCall[2].onData(memberProfile);
  await flushPromises();
  return { onChange, refreshToken, onTokenChange: jest.mocked(onIdTokenChanged).mock.lastCall[1] };
}

it('reports a newly granted role once the refreshed token has it', async () => {
  const { onChange } = await startMemberSession({ isMember: true });

  expect(onChange.mock.calls).toEqual([[expect.objectContaining({ isMember: true })]]);
});

it('withholds a role that only the profile has', async () => {
  const { onChange } = await startMemberSession({});

  expect(onChange.mock.calls).toEqual([[expect.objectContaining({ isMember: false })]]);
});

it('does not refresh again when the refreshed token still lacks the role', async () => {
  const { onTokenChange, refreshToken } = await startMemberSession({});

  onTokenChange();
  await flushPromises();

  expect(refreshToken).toHaveBeenCalledTimes(1);
});
