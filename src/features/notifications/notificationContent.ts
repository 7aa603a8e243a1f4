import type { TFunction } from 'i18next';
import type { NotificationEvent } from './notificationRecord';

export interface NotificationContent {
  title: string;
  body: string;
  /** The deep-link path of the screen that a tap opens, such as `/orders/abc`. */
  path: string;
}

export function getEventPath(event: NotificationEvent): string {
  return event.type === 'reading' ? `/readings/${event.readingId}` : `/orders/${event.orderId}`;
}

export function describeEvent(event: NotificationEvent, t: TFunction): NotificationContent {
  const path = getEventPath(event);
  switch (event.type) {
    case 'reading':
      return {
        title: t('notifications.readingCompleted.title'),
        body: t('notifications.readingCompleted.body', {
          title: event.readingTitle || t('readings.untitled'),
        }),
        path,
      };
    case 'order':
      return {
        title: t(`notifications.orderStatus.${event.status}`),
        body: t('notifications.orderStatus.body', { orderNumber: event.orderNumber }),
        path,
      };
  }
}
