import { adminAuth, adminFirestore } from '../../../dev/admin';
import { readReceivedMail } from '../../../dev/mail/mailbox';
import { waitForMail } from '../../../dev/mail/waitForMail';
import { createGuestClient, createSignedInClient } from '../../../dev/nodeClients';
import { createAccount } from '../../../dev/seed/accounts';
import { readAllDocuments, waitForSignInCode } from '../../../dev/testing/accountFixtures';
import { buildTestLogin } from '../../../dev/testing/testUsers';
import { waitUntil } from '../../../dev/testing/waitUntil';
import {
  redeemSignInCodeContract,
  requestSignInCodeContract,
} from '../../../src/features/account/signInCode';
import { DAY_MS, MINUTE_MS } from '../../../src/features/common/dates';
import { signInWithToken } from '../../../src/services/firebase/authentication';
import { callFunction } from '../../../src/services/firebase/callFunction';
import { deleteExpiredDocuments } from './deleteDocuments';
import {
  exchangeSignInCode,
  mailSignInCode,
  MAX_CODE_ATTEMPT_COUNT,
  SIGN_IN_CODE_RATE_LIMIT,
} from './signInCodes';

const WRONG_CODE_ERROR = { code: 'wrongSignInCode' };

const requestCode = (email) =>
  callFunction(createGuestClient(), requestSignInCodeContract, { email, language: 'tr' });
const redeemCode = (email, code) => exchangeSignInCode(email, code, Date.now());
const waitForRequestsHandled = () =>
  waitUntil(async () => (await adminFirestore.collection('signInCodeRequests').get()).empty);

async function signInWithCode(client, emailAndCode) {
  const { customToken } = await callFunction(client, redeemSignInCodeContract, emailAndCode);
  await signInWithToken(client, customToken);
}

async function createLoginWithCode(overrides) {
  const login = buildTestLogin(overrides);
  await createAccount(login);
  await requestCode(login.email);
  return { ...login, code: await waitForSignInCode(login.email) };
}

async function enterWrongCodes({ email, code }, attemptCount) {
  const wrongCode = code === '000000' ? '000001' : '000000';
  for (let attempt = 0; attempt < attemptCount; attempt++) {
    await expect(redeemCode(email, wrongCode)).rejects.toMatchObject(WRONG_CODE_ERROR);
  }
}

describe('requesting a code', () => {
  it('gives an unknown address the same reply and no mail', async () => {
    const { email } = buildTestLogin();

    const reply = await requestCode(email);

    await waitForRequestsHandled();
    expect(reply).toBeNull();
    expect(await readReceivedMail(email)).toEqual([]);
  });

  it('stores the code nowhere in clear', async () => {
    const { code } = await createLoginWithCode();

    const documents = JSON.stringify(Object.values(await readAllDocuments()));

    expect(documents).not.toMatch(new RegExp(`\\b${code}\\b`));
  });

  it('limits the requests for an address, even one without an account', async () => {
    const { email } = buildTestLogin();
    for (let count = 0; count < SIGN_IN_CODE_RATE_LIMIT.maxCount; count++) {
      await requestCode(email);
    }

    await expect(requestCode(email.toUpperCase())).rejects.toMatchObject({
      code: 'signInCodeLimit',
    });
  });

  it('sends nothing for an event whose request was already handled', async () => {
    const mailer = { secrets: [], send: jest.fn() };

    await mailSignInCode(mailer, 'handled-request', Date.now());

    expect(mailer.send).not.toHaveBeenCalled();
  });

  it('leaves nothing stored once the code and the rate limit have expired', async () => {
    await createLoginWithCode();

    await deleteExpiredDocuments(Date.now() + DAY_MS);

    const paths = Object.keys(await readAllDocuments());
    expect(paths.filter((path) => !path.startsWith('users/'))).toEqual([]);
  });
});

describe('redeeming a code', () => {
  it('signs the user in, with the code typed in two groups', async () => {
    const { id, email, code } = await createLoginWithCode();
    const client = createGuestClient();

    await signInWithCode(client, { email, code: `${code.slice(0, 3)} ${code.slice(3)}` });

    expect(client.auth.currentUser.uid).toBe(id);
  });

  it('works once', async () => {
    const { email, code } = await createLoginWithCode();
    await redeemCode(email, code);

    await expect(redeemCode(email, code)).rejects.toMatchObject(WRONG_CODE_ERROR);
  });

  it('works after 9 minutes', async () => {
    const { email, code } = await createLoginWithCode();

    const customToken = await exchangeSignInCode(email, code, Date.now() + 9 * MINUTE_MS);

    expect(customToken).toEqual(expect.any(String));
  });

  it('fails after 10 minutes', async () => {
    const { email, code } = await createLoginWithCode();

    const exchange = exchangeSignInCode(email, code, Date.now() + 10 * MINUTE_MS);

    await expect(exchange).rejects.toMatchObject(WRONG_CODE_ERROR);
  });

  it('works at the last attempt', async () => {
    const login = await createLoginWithCode();
    await enterWrongCodes(login, MAX_CODE_ATTEMPT_COUNT - 1);

    await expect(redeemCode(login.email, login.code)).resolves.toEqual(expect.any(String));
  });

  it('fails once the attempts are used up', async () => {
    const login = await createLoginWithCode();
    await enterWrongCodes(login, MAX_CODE_ATTEMPT_COUNT);

    await expect(redeemCode(login.email, login.code)).rejects.toMatchObject(WRONG_CODE_ERROR);
  });

  it('fails for another address with the same error', async () => {
    const { code } = await createLoginWithCode();

    await expect(redeemCode('unknown@example.com', code)).rejects.toMatchObject(WRONG_CODE_ERROR);
  });

  it('keeps the password of a verified address', async () => {
    const login = await createLoginWithCode();

    await redeemCode(login.email, login.code);

    expect((await createSignedInClient(login)).auth.currentUser.uid).toBe(login.id);
  });
});

describe('redeeming a code for an unverified address', () => {
  it('is preceded by a warning in the mail', async () => {
    const { email } = await createLoginWithCode({ isEmailVerified: false });

    expect((await waitForMail(email, /giriş kodunuz/)).text).toContain('şifreniz geçersiz olur');
  });

  it('removes the password', async () => {
    const login = await createLoginWithCode({ isEmailVerified: false });

    await redeemCode(login.email, login.code);

    await expect(createSignedInClient(login)).rejects.toMatchObject({
      code: 'auth/wrong-password',
    });
  });

  it('revokes the earlier tokens', async () => {
    const login = await createLoginWithCode({ isEmailVerified: false });
    const idToken = await (await createSignedInClient(login)).auth.currentUser.getIdToken();
    // Revocation times are whole seconds.
    const signInSecond = Math.floor(Date.now() / 1000);
    await waitUntil(() => Math.floor(Date.now() / 1000) > signInSecond);

    await redeemCode(login.email, login.code);

    await expect(adminAuth.verifyIdToken(idToken, true)).rejects.toMatchObject({
      code: 'auth/id-token-revoked',
    });
  });

  it('signs in with the address verified', async () => {
    const { email, code } = await createLoginWithCode({ isEmailVerified: false });
    const client = createGuestClient();

    await signInWithCode(client, { email, code });

    expect(client.auth.currentUser).toMatchObject({ email, emailVerified: true });
  });
});
