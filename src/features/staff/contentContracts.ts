import { z } from 'zod';
import { defineCallable } from '../common/callableContract';
import {
  createLineSchema,
  createParagraphSchema,
  documentIdSchema,
  emailSchema,
  isoDateSchema,
  phoneSchema,
  withErrorCode,
} from '../common/schemas';
import { mediaKeySchema } from '../library/mediaKey';
import { MAX_PRICE_TRY } from '../orders/money';

export const MAX_STOCK = 100_000;

const titleSchema = createLineSchema({ min: 1, max: 120, errorCode: 'shortTextLength' });

export const sayingFieldsSchema = z.object({
  text: createParagraphSchema({ min: 1, max: 1000, errorCode: 'sayingTextLength' }),
  author: titleSchema,
  sourceTitle: titleSchema.nullable(),
  category: createLineSchema({ min: 1, max: 40, errorCode: 'categoryLength' }),
  publishOn: isoDateSchema.nullable(),
  active: z.boolean(),
});

export const holyDayFieldsSchema = z.object({
  name: titleSchema,
  gregorianDate: isoDateSchema,
  active: z.boolean(),
});

export const audioRecordFieldsSchema = z.object({
  title: titleSchema,
  speaker: titleSchema,
  durationSec: z.int().positive(),
  fileKey: mediaKeySchema,
  active: z.boolean(),
});

const longTextSchema = createParagraphSchema({ min: 1, max: 2000, errorCode: 'longTextLength' });

export const bookFieldsSchema = z.object({
  title: titleSchema,
  author: titleSchema,
  description: longTextSchema,
  coverKey: mediaKeySchema.nullable(),
  active: z.boolean(),
});

export const freeBookFieldsSchema = bookFieldsSchema.extend({
  fileKey: mediaKeySchema.regex(/\.json$/i, withErrorCode('notBookFile')),
  licence: titleSchema,
});

export const foundationFieldsSchema = z.object({
  name: titleSchema,
  registrationNumber: z
    .string()
    .overwrite((text) => text.replace(/[\s.-]/g, ''))
    .regex(/^(\d{10}|\d{16})$/, withErrorCode('invalidRegistrationNumber')),
  address: longTextSchema,
  // Kept as typed, because buyers read it.
  phone: titleSchema.refine(
    (text) => phoneSchema.safeParse(text).success,
    withErrorCode('invalidPhone'),
  ),
  email: emailSchema,
  returnCarrier: titleSchema,
  paymentInstructions: longTextSchema,
});

const idShape = { id: documentIdSchema };
const staffWrite = { role: 'staff', output: z.null() } as const;

export const saveSayingContract = defineCallable({
  ...staffWrite,
  name: 'saveSaying',
  input: sayingFieldsSchema.extend(idShape),
});

export const saveHolyDayContract = defineCallable({
  ...staffWrite,
  name: 'saveHolyDay',
  input: holyDayFieldsSchema.extend(idShape),
});

export const saveAudioRecordContract = defineCallable({
  ...staffWrite,
  name: 'saveAudioRecord',
  input: audioRecordFieldsSchema.extend(idShape),
});

export const saveFreeBookContract = defineCallable({
  ...staffWrite,
  name: 'saveFreeBook',
  input: freeBookFieldsSchema.extend(idShape),
});

export const savePaidBookContract = defineCallable({
  ...staffWrite,
  name: 'savePaidBook',
  input: bookFieldsSchema.extend({
    ...idShape,
    priceTry: z.number().positive().max(MAX_PRICE_TRY).multipleOf(0.01),
    /** A difference instead of a total, so that copies ordered meanwhile stay reserved. */
    stockChange: z.int().min(-MAX_STOCK).max(MAX_STOCK),
    /** One per opened form, so that a repeated request changes the stock once. */
    editId: documentIdSchema,
  }),
});

export const saveFoundationSettingsContract = defineCallable({
  ...staffWrite,
  name: 'saveFoundationSettings',
  input: foundationFieldsSchema,
});
