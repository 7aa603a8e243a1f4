import { randomUUID } from 'node:crypto';
import type { FirebaseClient } from '../../src/services/firebase/client';
import { createSignedInClient } from '../nodeClients';
import { createAccount } from '../seed/accounts';
import { TEST_LOGIN_DEFAULTS, type TestLogin } from '../testLogins';

export interface TestUser extends TestLogin {
  client: FirebaseClient;
}

/** A unique login: by default a verified user without a role. */
export function buildTestLogin(overrides: Partial<TestLogin> = {}): TestLogin {
  const id = randomUUID();
  return {
    ...TEST_LOGIN_DEFAULTS,
    id,
    email: `${id}@example.com`,
    displayName: 'Ali Veli',
    ...overrides,
  };
}

/** Creates an account with its profile, and signs the app's own client in to it. */
export async function createTestUser(overrides?: Partial<TestLogin>): Promise<TestUser> {
  const login = buildTestLogin(overrides);
  await createAccount(login);
  return { ...login, client: await createSignedInClient(login) };
}
