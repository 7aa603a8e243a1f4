import { collection, limit, orderBy, query, where, type Unsubscribe } from 'firebase/firestore';
import { audioRecordSchema, type AudioRecord } from '../../features/audio/audioRecord';
import type { FirebaseClient } from './client';
import { subscribeToQuery, type Observer } from './subscriptions';

/** The active recordings, newest first. */
export function subscribeToAudioRecords(
  { firestore }: FirebaseClient,
  maxItemCount: number,
  observer: Observer<AudioRecord[]>,
): Unsubscribe {
  const recordsQuery = query(
    collection(firestore, 'audioRecords'),
    where('active', '==', true),
    orderBy('createdAt', 'desc'),
    limit(maxItemCount),
  );
  return subscribeToQuery(recordsQuery, audioRecordSchema, observer);
}
