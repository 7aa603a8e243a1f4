import { Timestamp } from 'firebase-admin/firestore';
import type { NotificationRecord } from '../../src/features/notifications/notificationRecord';
import { adminFirestore } from '../admin';

export async function storeNotificationRecords(records: NotificationRecord[]): Promise<void> {
  const batch = adminFirestore.batch();
  for (const { id, createdAt, ...fields } of records) {
    batch.set(adminFirestore.doc(`notifications/${id}`), {
      ...fields,
      createdAt: Timestamp.fromMillis(createdAt),
    });
  }
  await batch.commit();
}
