import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel, type Firestore } from 'firebase/firestore';
import { getInitials } from '../../src/features/account/initials';
import { createProfile } from '../seed/accounts';
import { HOST, PORTS, PROJECT_ID } from '../settings';
import type { TestLogin } from '../testLogins';
import { buildTestLogin } from './testUsers';

export interface RulesUser extends TestLogin {
  initials: string;
  firestore: Firestore;
}

// The SDK logs every denied request, which rules tests make on purpose.
setLogLevel('silent');

/** It passes no rules, so tests run against those that the emulator has loaded. */
function createEnvironment(): Promise<RulesTestEnvironment> {
  return initializeTestEnvironment({
    projectId: PROJECT_ID,
    firestore: { host: HOST, port: PORTS.firestore },
  });
}

// The library returns the compat type, which the modular functions also accept.
function toModularFirestore(compatFirestore: unknown): Firestore {
  return compatFirestore as Firestore;
}

export async function createGuestFirestore(): Promise<Firestore> {
  return toModularFirestore((await createEnvironment()).unauthenticatedContext().firestore());
}

/**
 * Creates a profile, and a connection whose token has the same roles. The token never changes:
 * to test a revoked role or a deleted account, update the profile afterwards.
 */
export async function createRulesUser(overrides?: Partial<TestLogin>): Promise<RulesUser> {
  const login = buildTestLogin(overrides);
  const { id, email, displayName, isEmailVerified, isMember, isStaff } = login;
  await createProfile(login);
  const claims = { email, email_verified: isEmailVerified, isMember, isStaff };
  const context = (await createEnvironment()).authenticatedContext(id, claims);
  return {
    ...login,
    initials: getInitials(displayName),
    firestore: toModularFirestore(context.firestore()),
  };
}
