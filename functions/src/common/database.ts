import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import {
  getFirestore,
  type DocumentData,
  type DocumentReference,
  type DocumentSnapshot,
} from 'firebase-admin/firestore';
import type { z } from 'zod';
import { AppError } from '../../../src/features/common/appError';

const app = initializeApp();

export const auth = getAuth(app);
export const firestore = getFirestore(app);

/** The part of a transaction or a batch that adds a write to the caller's commit. */
export interface DocumentWriter {
  set(reference: DocumentReference, data: DocumentData): unknown;
}

/** Returns the document's fields with its `id`, or throws `notFound`. */
export function parseDocument<Value>(snapshot: DocumentSnapshot, schema: z.ZodType<Value>): Value {
  if (!snapshot.exists) {
    throw new AppError('notFound', `document ${snapshot.ref.path} does not exist`);
  }
  return schema.parse({ ...snapshot.data(), id: snapshot.id });
}
