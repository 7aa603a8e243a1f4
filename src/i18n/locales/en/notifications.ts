import type * as tr from '../tr/notifications';

export const notifications: typeof tr.notifications = {
  title: 'Notifications',
  titleWithUnread: 'Notifications, you have unread ones',
  types: {
    prayer: { title: 'Prayer times', description: 'When each time begins' },
    reading: { title: 'Readings', description: 'Before the due date, and when completed' },
    holyDay: { title: 'Holy days', description: 'A week before, a day before, that morning' },
    order: { title: 'Orders', description: 'When the status changes' },
    dailySaying: { title: 'Daily saying', description: 'Every morning at {{time}}' },
  },
  readingCompleted: {
    title: 'Reading completed',
    body: 'All thirty sections of “{{title}}” have been read. May Allah accept it.',
  },
  orderStatus: {
    confirmed: 'Your order is confirmed',
    shipped: 'Your order has shipped',
    delivered: 'Your order was delivered',
    cancelled: 'Your order was cancelled',
    body: 'Order no. {{orderNumber}}',
  },
};

export const notificationsErrors: typeof tr.notificationsErrors = {};
