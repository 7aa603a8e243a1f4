import {
  collection,
  orderBy,
  query,
  where,
  type Query,
  type QueryConstraint,
} from 'firebase/firestore';
import type { z } from 'zod';
import { audioRecordSchema } from '../../features/audio/audioRecord';
import { getLocalDate } from '../../features/common/dates';
import { holyDaySchema } from '../../features/holyDays/holyDay';
import { bookSchema } from '../../features/library/book';
import { sayingSchema } from '../../features/sayings/saying';
import type { DeviceStorage } from '../deviceStorage';
import type { FirebaseClient } from './client';
import { fetchAllSayings } from './sayings';

/** A collection as staff list it, retired documents included. */
export interface ContentCollection<Item> {
  name: string;
  schema: z.ZodType<Item>;
  getConstraints: () => QueryConstraint[];
  /** Replaces the read of the whole collection for a search. */
  fetchAll?: (client: FirebaseClient, storage: DeviceStorage) => Promise<Item[]>;
}

function orderByLastEdit(): QueryConstraint[] {
  return [orderBy('updatedAt', 'desc')];
}

function selectUpcoming(): QueryConstraint[] {
  return [where('gregorianDate', '>=', getLocalDate(Date.now())), orderBy('gregorianDate')];
}

export const CONTENT_COLLECTIONS = {
  sayings: {
    name: 'sayings',
    schema: sayingSchema,
    getConstraints: orderByLastEdit,
    fetchAll: fetchAllSayings,
  },
  holyDays: { name: 'holyDays', schema: holyDaySchema, getConstraints: selectUpcoming },
  books: { name: 'books', schema: bookSchema, getConstraints: orderByLastEdit },
  audioRecords: {
    name: 'audioRecords',
    schema: audioRecordSchema,
    getConstraints: orderByLastEdit,
  },
} as const satisfies Record<string, ContentCollection<unknown>>;

export function createContentQuery(
  client: FirebaseClient,
  { name, getConstraints }: ContentCollection<unknown>,
): Query {
  return query(collection(client.firestore, name), ...getConstraints());
}
