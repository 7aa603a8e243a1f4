import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone';
import utc from 'dayjs/plugin/utc';
import { describeEvent } from '../../../src/features/notifications/notificationContent';
import { notificationEventSchema } from '../../../src/features/notifications/notificationRecord';
import {
  isNotificationAllowed,
  notificationPrefsSchema,
} from '../../../src/features/notifications/notificationSettings';
import type { PushSender } from '../../../src/features/notifications/pushService';
import { withTimeout } from '../../../src/features/common/withTimeout';
import { getTranslator } from '../../../src/i18n/locales/translate';
import { firestore } from '../common/database';
import type { DeliveryQueue } from '../delivery/deliveryQueue';

dayjs.extend(utc);
dayjs.extend(timezone);

export const PUSH_COLLECTION_NAME = 'pushQueue';
const PUSH_TIMEOUT_MS = 20_000;

/** A push that has no vendor or token, or that the user's settings forbid, is dropped. */
export function createPushQueue(pushSender: PushSender | null): DeliveryQueue {
  return {
    collectionName: PUSH_COLLECTION_NAME,
    async deliver({ id, userId, payload }, now) {
      if (!pushSender) {
        return;
      }
      const snapshot = await firestore.doc(`notificationPrefs/${userId}`).get();
      const prefs = notificationPrefsSchema.optional().parse(snapshot.data());
      if (!prefs?.pushToken) {
        return;
      }
      const event = notificationEventSchema.parse(payload);
      const timeOfDay = dayjs(now).tz(prefs.timezone).format('HH:mm');
      if (!isNotificationAllowed(prefs, event.type, timeOfDay)) {
        return;
      }
      const content = describeEvent(event, getTranslator(prefs.language));
      await withTimeout(
        pushSender.send(prefs.userId, event.type, {
          ...content,
          notificationId: id,
          pushToken: prefs.pushToken,
        }),
        PUSH_TIMEOUT_MS,
      );
    },
  };
}
