import { deleteApp } from 'firebase/app';
import type { Firestore } from 'firebase-admin/firestore';
import type { z } from 'zod';
import type { CallableContract } from '../../src/features/common/callableContract';
import { callFunction } from '../../src/services/firebase/callFunction';
import { adminFirestore } from '../admin';
import { createSignedInClient } from '../nodeClients';
import { testLogins, type TestLoginName } from '../testLogins';

export interface SeedOptions {
  /** A directory of EPUB files to add to the free books. */
  epubDirectory?: string;
}

export interface SeedContext extends SeedOptions {
  firestore: Firestore;
  logins: typeof testLogins;
  callAs: typeof callAs;
}

export type Seed = (context: SeedContext) => Promise<unknown>;

/** Calls a Cloud Function as one of the test logins, which must exist. */
export async function callAs<Input extends z.ZodType, Output extends z.ZodType>(
  loginName: TestLoginName,
  contract: CallableContract<Input, Output>,
  input: z.input<Input>,
): Promise<z.output<Output>> {
  const client = await createSignedInClient(testLogins[loginName]);
  try {
    return await callFunction(client, contract, input);
  } finally {
    await deleteApp(client.auth.app);
  }
}

export async function runSeeds(seeds: Seed[], options: SeedOptions = {}): Promise<void> {
  const context = { ...options, firestore: adminFirestore, logins: testLogins, callAs };
  for (const seed of seeds) {
    await seed(context);
  }
}
