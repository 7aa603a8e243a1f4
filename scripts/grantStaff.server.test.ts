import { spawnSync } from 'node:child_process';
import { readProfile } from '../dev/testing/accountFixtures';
import { createTestUser } from '../dev/testing/testUsers';

const runScript = (...scriptArguments) =>
  spawnSync(process.execPath, ['--import', 'tsx', 'scripts/grantStaff.ts', ...scriptArguments], {
    encoding: 'utf8',
    env: { ...process.env, GOOGLE_APPLICATION_CREDENTIALS: undefined },
  });

it('makes a member staff too', async () => {
  const member = await createTestUser({ isMember: true });

  const { status } = runScript(member.email.toUpperCase(), '--emulator');

  expect(status).toBe(0);
  expect(await readProfile(member.id)).toMatchObject({ isMember: true, isStaff: true });
});

it.each([
  ['an unknown address', ['unknown@example.com', '--emulator'], 'no account has the address'],
  ['a missing address', ['--emulator'], 'Usage:'],
  ['missing credentials', ['user@example.com'], 'GOOGLE_APPLICATION_CREDENTIALS'],
])('fails and names the cause for %s', (_, scriptArguments, expectedMessage) => {
  const { status, stderr } = runScript(...scriptArguments);

  expect({ status, stderr }).toEqual({
    status: 1,
    stderr: expect.stringContaining(expectedMessage),
  });
});
