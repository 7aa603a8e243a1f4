import { adminFirestore } from '../../../dev/admin';
import { createGuestClient } from '../../../dev/nodeClients';
import { resetData } from '../../../dev/testing/resetData';
import { createTestUser } from '../../../dev/testing/testUsers';
import { fillHolyDaysContract } from '../../../src/features/holyDays/holyDaysContracts';
import { callFunction } from '../../../src/services/firebase/callFunction';
import { generateHolyDays } from './generateHolyDays';

const berat = adminFirestore.doc('holyDays/1448-berat');
const fillHolyDays = (client) => callFunction(client, fillHolyDaysContract, {});

let staff;

beforeEach(async () => {
  await resetData();
  staff = await createTestUser({ isStaff: true });
});

it('creates every holy day of the table for staff', async () => {
  const { createdCount } = await fillHolyDays(staff.client);

  expect(createdCount).toBe(generateHolyDays().length);
  expect((await berat.get()).data()).toMatchObject({ gregorianDate: '2027-01-22', active: true });
});

it('creates only the days that are missing', async () => {
  await fillHolyDays(staff.client);
  await berat.delete();

  expect(await fillHolyDays(staff.client)).toEqual({ createdCount: 1 });
});

it.each([
  ['edited', { name: 'Berat Gecesi', gregorianDate: '2027-01-23' }],
  ['retired', { active: false }],
])('leaves a day that staff %s as it is', async (_, changes) => {
  await fillHolyDays(staff.client);
  await berat.update(changes);

  await fillHolyDays(staff.client);

  expect((await berat.get()).data()).toMatchObject(changes);
});

it('refuses a member', async () => {
  const member = await createTestUser({ isMember: true });

  await expect(fillHolyDays(member.client)).rejects.toMatchObject({ code: 'permissionDenied' });
});

it('refuses a guest', async () => {
  await expect(fillHolyDays(createGuestClient())).rejects.toMatchObject({ code: 'signInRequired' });
});
