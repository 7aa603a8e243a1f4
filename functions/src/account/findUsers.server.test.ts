import { createAccount } from '../../../dev/seed/accounts';
import { resetData } from '../../../dev/testing/resetData';
import { buildTestLogin, createTestUser } from '../../../dev/testing/testUsers';
import { searchUsersContract } from '../../../src/features/account/roles';
import { callFunction } from '../../../src/services/firebase/callFunction';
import { USER_PAGE_SIZE } from './findUsers';

let staff;

beforeEach(async () => {
  await resetData();
  staff = await createTestUser({ email: 'staff@example.com', isStaff: true });
});

const addAccount = (overrides) => createAccount(buildTestLogin(overrides));
const findPage = (emailPrefix, cursor = null) =>
  callFunction(staff.client, searchUsersContract, { emailPrefix, cursor });
const getEmails = ({ users }) => users.map(({ email }) => email);

it('finds users by the start of their address, however it is typed', async () => {
  await addAccount({ email: 'ismail@example.com' });
  await addAccount({ email: 'irem@example.com' });

  const page = await findPage(' İsmaıl');

  expect(getEmails(page)).toEqual(['ismail@example.com']);
});

it('lists members and staff when nothing is typed', async () => {
  await addAccount({ email: 'member@example.com', isMember: true });
  await addAccount({ email: 'user@example.com' });

  const page = await findPage('');

  expect(getEmails(page)).toEqual(['member@example.com', 'staff@example.com']);
});

it('says that an address is unverified', async () => {
  await addAccount({ email: 'new@example.com', isEmailVerified: false });

  const { users } = await findPage('new@example.com');

  expect(users).toMatchObject([{ isEmailVerified: false }]);
});

it('returns an empty page for an unknown address', async () => {
  expect(await findPage('nobody@example.com')).toEqual({ users: [], nextCursor: null });
});

it('continues on the next page without a gap or a repeat', async () => {
  const emails = Array.from({ length: USER_PAGE_SIZE + 1 }, (_, index) => `m${index}@example.com`);
  await Promise.all(emails.map((email) => addAccount({ email, isMember: true })));

  const firstPage = await findPage('');
  const secondPage = await findPage('', firstPage.nextCursor);

  expect([...getEmails(firstPage), ...getEmails(secondPage)]).toEqual([
    ...emails.sort(),
    staff.email,
  ]);
});
