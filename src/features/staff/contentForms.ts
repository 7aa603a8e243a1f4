import { z } from 'zod';
import { allowBlank, withErrorCode } from '../common/schemas';
import { priceTextSchema } from '../orders/money';
import {
  audioRecordFieldsSchema,
  bookFieldsSchema,
  freeBookFieldsSchema,
  MAX_STOCK,
  sayingFieldsSchema,
} from './contentContracts';

const stockTextSchema = z
  .string()
  .trim()
  .regex(/^\d+$/, withErrorCode('invalidStock'))
  .transform(Number)
  .pipe(z.number().max(MAX_STOCK, withErrorCode('invalidStock')));

/** "38:05" or "1:02:30"; Turkish also writes times with full stops. */
const durationTextSchema = z
  .string()
  .overwrite((text) => text.replace(/\s/g, '').replace(/\./g, ':'))
  .regex(/^\d{1,3}(:[0-5]\d){1,2}$/, withErrorCode('invalidDuration'))
  .transform((text) => text.split(':').reduce((seconds, part) => seconds * 60 + Number(part), 0))
  .pipe(z.number().positive(withErrorCode('invalidDuration')));

const coverKeyTextSchema = allowBlank(bookFieldsSchema.shape.coverKey);

export const sayingFormSchema = sayingFieldsSchema.extend({
  sourceTitle: allowBlank(sayingFieldsSchema.shape.sourceTitle),
});

export const audioRecordFormSchema = audioRecordFieldsSchema.extend({
  durationSec: durationTextSchema,
});

export const freeBookFormSchema = freeBookFieldsSchema.extend({ coverKey: coverKeyTextSchema });

export const paidBookFormSchema = bookFieldsSchema.extend({
  coverKey: coverKeyTextSchema,
  priceTry: priceTextSchema,
  stock: stockTextSchema,
});
