import type * as tr from '../tr/notifications';

export const notifications: typeof tr.notifications = {
  title: 'Notifications',
  titleWithUnread: 'Notifications, some unread',
  types: {
    prayer: { title: 'Prayer times', description: 'At the start of each prayer time' },
    reading: { title: 'Readings', description: 'Before the due date, and when completed' },
    holyDay: { title: 'Holy days', description: 'A week before, a day before, that morning' },
    order: { title: 'Orders', description: 'When the status changes' },
    dailySaying: { title: 'Daily saying', description: 'Every morning at {{time}}' },
  },
  settingsTitle: 'Notification settings',
  inbox: {
    unread: 'New',
    markAllRead: 'Mark all as read',
    emptyTitle: 'No notifications yet',
    emptyMessage: 'Updates on the readings you join and on your orders appear here.',
    openSettings: 'Set up notifications',
    guestTitle: 'Reading and order updates',
    guestMessage:
      'Sign in to see them. You do not need an account for prayer time, holy day or daily saying notifications.',
  },
  quietHours: {
    title: 'Quiet hours',
    description: 'No notifications in this period',
    start: 'Start',
    end: 'End',
    conflict_one: 'This notification will be silenced: {{names}}.',
    conflict_other: 'These notifications will be silenced: {{names}}.',
    emptyRange: 'The start and the end are the same, so nothing is silenced.',
    holyDayReminder: 'Holy day reminder',
    sectionReminder: 'Section reminder',
  },
  access: {
    settingsNotOpened: 'The settings could not be opened. Choose Rahle in your phone’s settings.',
    notRequested: 'Rahle needs your permission to send notifications.',
    allow: 'Allow',
    blocked: 'Rahle’s notifications are off in your phone’s settings, so none will arrive.',
    typesBlocked: 'These notifications are off in your phone’s settings: {{names}}.',
    openSettings: 'Open phone settings',
  },
  exactAlarms: {
    title: 'Get notifications on time',
    message:
      'The “Alarms and reminders” permission is off on your phone. Without it, notifications can be up to an hour late.',
    openSettings: 'Allow alarms',
    later: 'Later',
  },
  test: {
    send: 'Send a test notification',
    sent: 'Test notification sent',
    title: 'Notifications are working',
    body: 'This is how Rahle’s notifications will look.',
  },
  holyDayToggles: {
    title: 'Reminders',
    weekBefore: 'A week before',
    dayBefore: 'A day before',
    morning: 'That morning',
    time: 'At {{time}}',
    quietTime: 'Silenced: {{time}} is in your quiet hours',
    typeOff: 'Holy day notifications are off, so these reminders will not arrive.',
    enable: 'Turn them on',
  },
  prayer: {
    title: '{{name}} time',
    openApp: 'Please open Rahle to keep receiving prayer times.',
    cityRequired: 'Prayer time notifications start when you choose your city.',
    chooseCity: 'Choose a city',
  },
  holyDay: {
    weekBefore: 'One week to go: {{date}}.',
    dayBefore: 'Tomorrow, {{date}}.',
    morning: 'Today, {{date}}. May it be blessed.',
  },
  sectionDue_one: 'Tomorrow is the last day. Your section: {{numbers}}.',
  sectionDue_other: 'Tomorrow is the last day. Your sections: {{numbers}}.',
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

export const notificationsErrors: typeof tr.notificationsErrors = {
  notificationsBlocked: 'First allow notifications in your phone’s settings.',
  quietHoursActive: 'Quiet hours are on right now, so no notification will arrive.',
};
