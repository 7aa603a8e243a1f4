import { z } from 'zod';
import { instantSchema, languageSchema } from '../common/schemas';
import { contractSchema } from './salesContract';
import { orderStatusSchema } from './orderStatus';

export const ORDER_SCHEMA_VERSION = 1;

/** `orders/{id}`. The buyer's fields become null when their account is deleted. */
export const orderSchema = z.object({
  id: z.string(),
  number: z.string(),
  /** The running part of `number`; lists sort by it. */
  sequence: z.int(),
  userId: z.string().nullable(),
  email: z.string().nullable(),
  language: languageSchema,
  fullName: z.string().nullable(),
  phone: z.string().nullable(),
  address: z.string().nullable(),
  city: z.string().nullable(),
  bookId: z.string(),
  bookTitle: z.string(),
  coverKey: z.string().nullable(),
  quantity: z.int(),
  totalTry: z.number(),
  contract: contractSchema,
  contractAcceptedAt: instantSchema,
  status: orderStatusSchema,
  statusTimes: z.partialRecord(orderStatusSchema, instantSchema),
  trackingCode: z.string().nullable(),
  withdrawal: z.object({ sentAt: instantSchema, note: z.string() }).nullable(),
  updatedAt: instantSchema,
});

export type Order = z.infer<typeof orderSchema>;

/** Staff confirm an order once its payment has arrived. */
export function isAwaitingPayment({
  status,
  withdrawal,
}: Pick<Order, 'status' | 'withdrawal'>): boolean {
  return status === 'received' && withdrawal === null;
}
