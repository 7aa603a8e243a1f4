import { z } from 'zod';
import { instantSchema } from '../common/schemas';

const notificationEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('reading'), readingId: z.string(), readingTitle: z.string() }),
  z.object({
    type: z.literal('order'),
    orderId: z.string(),
    orderNumber: z.string(),
    status: z.enum(['confirmed', 'shipped', 'delivered', 'cancelled']),
  }),
]);

/** `notifications/{id}`: a completed reading or an order's new status. */
export const notificationRecordSchema = z.object({
  id: z.string(),
  userId: z.string(),
  event: notificationEventSchema,
  isRead: z.boolean(),
  createdAt: instantSchema,
});

export type NotificationEvent = z.infer<typeof notificationEventSchema>;
export type NotificationRecord = z.infer<typeof notificationRecordSchema>;
