import { z } from 'zod';
import { createLineSchema, createParagraphSchema, phoneSchema } from '../common/schemas';

export const MAX_QUANTITY = 10;

/** What the buyer enters in the order form. */
export const orderDetailsSchema = z.strictObject({
  quantity: z.int().min(1).max(MAX_QUANTITY),
  fullName: createLineSchema({ min: 3, max: 80, errorCode: 'invalidRecipientName' }),
  phone: phoneSchema,
  address: createLineSchema({ min: 10, max: 300, errorCode: 'invalidDeliveryAddress' }),
  city: createLineSchema({ min: 2, max: 60, errorCode: 'invalidDeliveryCity' }),
});

export type OrderDetails = z.infer<typeof orderDetailsSchema>;

export const shipmentSchema = z.strictObject({
  trackingCode: createLineSchema({ min: 4, max: 60, errorCode: 'invalidTrackingCode' }),
});

export const withdrawalNoticeSchema = z.strictObject({
  note: createParagraphSchema({ min: 0, max: 500, errorCode: 'withdrawalNoteTooLong' }),
});
