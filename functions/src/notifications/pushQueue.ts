import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone';
import utc from 'dayjs/plugin/utc';
import { withTimeout } from '../../../src/features/common/withTimeout';
import { describeEvent } from '../../../src/features/notifications/notificationContent';
import { notificationRecordSchema } from '../../../src/features/notifications/notificationRecord';
import {
  isNotificationAllowed,
  notificationPrefsSchema,
} from '../../../src/features/notifications/notificationSettings';
import type { PushSender } from '../../../src/features/notifications/pushService';
import { getTranslator } from '../../../src/i18n/locales/translate';
import { firestore, parseDocument } from '../common/database';
import type { DeliveryJob, DeliveryQueue } from '../delivery/deliveryQueue';

dayjs.extend(utc);
dayjs.extend(timezone);

export const PUSH_COLLECTION_NAME = 'pushQueue';
const PUSH_TIMEOUT_MS = 20_000;

/** Sends nothing if the user has no token, has read the record, or forbids it at `now`. */
async function sendPush(pushSender: PushSender, job: DeliveryJob, now: number): Promise<void> {
  const [recordSnapshot, prefsSnapshot] = await Promise.all([
    firestore.doc(`notifications/${job.id}`).get(),
    firestore.doc(`notificationPrefs/${job.userId}`).get(),
  ]);
  if (!recordSnapshot.exists || !prefsSnapshot.exists) {
    return;
  }
  const { id, userId, event, isRead } = parseDocument(recordSnapshot, notificationRecordSchema);
  const prefs = parseDocument(prefsSnapshot, notificationPrefsSchema);
  const timeOfDay = dayjs(now).tz(prefs.timezone).format('HH:mm');
  if (isRead || !prefs.pushToken || !isNotificationAllowed(prefs, event.type, timeOfDay)) {
    return;
  }
  const payload = {
    ...describeEvent(event, getTranslator(prefs.language)),
    notificationId: id,
    pushToken: prefs.pushToken,
  };
  await withTimeout(pushSender.send(userId, event.type, payload), PUSH_TIMEOUT_MS);
}

/** Without a vendor, each job is deleted unsent. */
export function createPushQueue(pushSender: PushSender | null): DeliveryQueue {
  return {
    collectionName: PUSH_COLLECTION_NAME,
    async deliver(job, now) {
      if (pushSender) {
        await sendPush(pushSender, job, now);
      }
    },
  };
}
