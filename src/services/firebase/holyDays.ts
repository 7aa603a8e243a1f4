import { collection, doc, orderBy, query, where, type Unsubscribe } from 'firebase/firestore';
import { holyDaySchema, type HolyDay } from '../../features/holyDays/holyDay';
import type { FirebaseClient } from './client';
import { subscribeToDocument, subscribeToAllPages, type Observer } from './subscriptions';

/** The active days from `firstDate` to the end of the following year. */
export function subscribeToHolyDays(
  client: FirebaseClient,
  firstDate: string,
  observer: Observer<HolyDay[]>,
): Unsubscribe {
  const followingYear = Number(firstDate.slice(0, 4)) + 1;
  const holyDaysQuery = query(
    collection(client.firestore, 'holyDays'),
    where('active', '==', true),
    where('gregorianDate', '>=', firstDate),
    where('gregorianDate', '<=', `${followingYear}-12-31`),
    orderBy('gregorianDate'),
  );
  return subscribeToAllPages(holyDaysQuery, holyDaySchema, observer);
}

export function subscribeToHolyDay(
  client: FirebaseClient,
  holyDayId: string,
  observer: Observer<HolyDay | null>,
): Unsubscribe {
  return subscribeToDocument(doc(client.firestore, 'holyDays', holyDayId), holyDaySchema, observer);
}
