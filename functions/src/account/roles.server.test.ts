import { adminAuth } from '../../../dev/admin';
import { backdateDeletionRequest, readProfile } from '../../../dev/testing/accountFixtures';
import { resetData } from '../../../dev/testing/resetData';
import { createTestUser } from '../../../dev/testing/testUsers';
import { setUserRolesContract } from '../../../src/features/account/roles';
import { callFunction } from '../../../src/services/firebase/callFunction';
import { applyRoles } from './roles';

const NO_ROLES = { isMember: false, isStaff: false };
const MEMBER = { isMember: true, isStaff: false };

const readClaims = async (userId) => (await adminAuth.getUser(userId)).customClaims;

let staff;

beforeEach(async () => {
  await resetData();
  staff = await createTestUser({ isStaff: true });
});

const setRoles = (userId, roles) =>
  callFunction(staff.client, setUserRolesContract, { userId, ...roles });

it('grants a role in both the claims and the profile', async () => {
  const user = await createTestUser();

  await setRoles(user.id, MEMBER);

  expect(await readClaims(user.id)).toEqual(MEMBER);
  expect(await readProfile(user.id)).toMatchObject(MEMBER);
});

it('revokes a role in both the claims and the profile', async () => {
  const user = await createTestUser({ isMember: true, isStaff: true });

  await setRoles(user.id, NO_ROLES);

  expect(await readClaims(user.id)).toEqual(NO_ROLES);
  expect(await readProfile(user.id)).toMatchObject(NO_ROLES);
});

it('keeps a role that the call omits', async () => {
  const user = await createTestUser({ isMember: true });

  await setRoles(user.id, { isStaff: true });

  expect(await readClaims(user.id)).toEqual({ isMember: true, isStaff: true });
  expect(await readProfile(user.id)).toMatchObject({ isMember: true, isStaff: true });
});

it('refuses a member who grants themselves staff', async () => {
  const { id, client } = await createTestUser({ isMember: true });

  const call = callFunction(client, setUserRolesContract, {
    userId: id,
    isMember: true,
    isStaff: true,
  });

  await expect(call).rejects.toMatchObject({ code: 'permissionDenied' });
});

it('refuses a role for an unverified address', async () => {
  const user = await createTestUser({ isEmailVerified: false });

  await expect(setRoles(user.id, MEMBER)).rejects.toMatchObject({ code: 'roleNeedsVerifiedEmail' });
});

it('refuses a role when the verified address is not the one on the profile', async () => {
  const user = await createTestUser();
  await adminAuth.updateUser(user.id, { email: 'other@example.com', emailVerified: true });

  await expect(setRoles(user.id, MEMBER)).rejects.toMatchObject({ code: 'roleNeedsVerifiedEmail' });
});

it('revokes the role of an unverified address', async () => {
  const member = await createTestUser({ isMember: true, isEmailVerified: false });

  await setRoles(member.id, NO_ROLES);

  expect(await readProfile(member.id)).toMatchObject(NO_ROLES);
});

it('reports an unknown user', async () => {
  await expect(setRoles('unknown', MEMBER)).rejects.toMatchObject({ code: 'notFound' });
});

it('keeps the role of the last staff account', async () => {
  await expect(setRoles(staff.id, NO_ROLES)).rejects.toMatchObject({ code: 'lastStaffAccount' });

  expect((await readClaims(staff.id)).isStaff).toBe(true);
});

it('does not count staff who are waiting for deletion as a successor', async () => {
  const otherStaff = await createTestUser({ isStaff: true });
  await backdateDeletionRequest(otherStaff.id, 1);

  await expect(setRoles(staff.id, NO_ROLES)).rejects.toMatchObject({ code: 'lastStaffAccount' });
});

it('leaves one staff account when two remove each other at once', async () => {
  const userIds = [staff.id, (await createTestUser({ isStaff: true })).id];

  await Promise.allSettled(userIds.map((userId) => applyRoles(userId, NO_ROLES)));

  const profiles = await Promise.all(userIds.map(readProfile));
  expect(profiles.filter(({ isStaff }) => isStaff)).toHaveLength(1);
});
