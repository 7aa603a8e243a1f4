import { z } from 'zod';
import { defineCallable } from '../common/callableContract';
import { documentIdSchema, languageSchema } from '../common/schemas';
import { offerSchema } from './offer';
import { orderDetailsSchema, shipmentSchema, withdrawalNoticeSchema } from './orderForms';
import { orderStatusSchema } from './orderStatus';

// The inputs are strict, so a request that carries a total or a status is refused.

export const placeOrderContract = defineCallable({
  name: 'placeOrder',
  role: 'user',
  input: z.strictObject({
    orderId: documentIdSchema,
    bookId: documentIdSchema,
    details: orderDetailsSchema,
    shownOffer: offerSchema,
    language: languageSchema,
    isContractAccepted: z.literal(true),
  }),
  output: z.object({ orderNumber: z.string() }),
});

export const changeOrderStatusContract = defineCallable({
  name: 'changeOrderStatus',
  role: 'staff',
  input: z.discriminatedUnion('status', [
    shipmentSchema.extend({ orderId: documentIdSchema, status: z.literal('shipped') }),
    z.strictObject({ orderId: documentIdSchema, status: orderStatusSchema.exclude(['shipped']) }),
  ]),
  output: z.null(),
});

export const sendWithdrawalNoticeContract = defineCallable({
  name: 'sendWithdrawalNotice',
  role: 'user',
  input: withdrawalNoticeSchema.extend({ orderId: documentIdSchema }),
  output: z.null(),
});

export type PlaceOrderInput = z.infer<typeof placeOrderContract.input>;
export type ChangeOrderStatusInput = z.infer<typeof changeOrderStatusContract.input>;
export type WithdrawalNoticeInput = z.infer<typeof sendWithdrawalNoticeContract.input>;
