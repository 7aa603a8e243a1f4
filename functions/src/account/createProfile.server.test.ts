import { Timestamp } from 'firebase-admin/firestore';
import { adminAuth, adminFirestore } from '../../../dev/admin';
import { createGuestClient, createSignedInClient } from '../../../dev/nodeClients';
import { readProfile } from '../../../dev/testing/accountFixtures';
import { buildTestLogin, createTestUser } from '../../../dev/testing/testUsers';
import { createUserProfileContract } from '../../../src/features/account/registration';
import { callFunction } from '../../../src/services/firebase/callFunction';

const input = {
  displayName: 'ismail ışık',
  hasReadNotice: true,
  hasGivenConsent: true,
  noticeVersion: 1,
  language: 'tr',
};

async function createUserWithoutProfile() {
  const login = buildTestLogin();
  await adminAuth.createUser({ uid: login.id, email: login.email, password: login.password });
  return { ...login, client: await createSignedInClient(login) };
}

it('creates an active profile with the address of the sign-in', async () => {
  const user = await createUserWithoutProfile();

  await callFunction(user.client, createUserProfileContract, input);

  expect(await readProfile(user.id)).toMatchObject({
    email: user.email,
    displayName: 'ismail ışık',
    initials: 'İI',
    status: 'active',
  });
});

it('records the acknowledgement and the consent, each with its version and time', async () => {
  const user = await createUserWithoutProfile();

  await callFunction(user.client, createUserProfileContract, input);

  const record = { version: 1, recordedAt: expect.any(Timestamp) };
  expect(await readProfile(user.id)).toMatchObject({
    noticeAcknowledgement: record,
    explicitConsent: record,
  });
});

it('ignores roles in the request', async () => {
  const user = await createUserWithoutProfile();

  await callFunction(user.client, createUserProfileContract, {
    ...input,
    isMember: true,
    isStaff: true,
  });

  expect(await readProfile(user.id)).toMatchObject({ isMember: false, isStaff: false });
});

it.each(['hasReadNotice', 'hasGivenConsent'])('refuses a request without %s', async (field) => {
  const user = await createUserWithoutProfile();

  const call = callFunction(user.client, createUserProfileContract, { ...input, [field]: false });

  await expect(call).rejects.toMatchObject({ code: 'invalidInput' });
});

it('refuses a guest', async () => {
  const call = callFunction(createGuestClient(), createUserProfileContract, input);

  await expect(call).rejects.toMatchObject({ code: 'signInRequired' });
});

it('leaves an existing profile as it is', async () => {
  const member = await createTestUser({ isMember: true });
  const profile = await readProfile(member.id);

  await callFunction(member.client, createUserProfileContract, input);

  expect(await readProfile(member.id)).toEqual(profile);
});

it('does not revive a deleted account', async () => {
  const user = await createTestUser();
  await adminFirestore.doc(`users/${user.id}`).update({ status: 'deleted' });

  await callFunction(user.client, createUserProfileContract, input);

  expect((await readProfile(user.id)).status).toBe('deleted');
});
