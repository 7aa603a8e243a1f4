// Owner: notifications
import { z } from 'zod';
import { createPersistedStore } from './createPersistedStore';

export const useNotificationSettingsStore = createPersistedStore(
  { key: 'notificationSettings', version: 1, schema: z.object({}) },
  {},
);
