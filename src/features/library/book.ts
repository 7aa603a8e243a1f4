import { z } from 'zod';
import { instantSchema } from '../common/schemas';

const bookBaseSchema = z.object({
  id: z.string(),
  title: z.string(),
  author: z.string(),
  description: z.string(),
  coverKey: z.string().nullable(),
  /** A retired book leaves the catalogue; its downloads and orders stay. */
  active: z.boolean(),
  version: z.int(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});

export const paidBookSchema = bookBaseSchema.extend({
  kind: z.literal('paid'),
  priceTry: z.number(),
  stock: z.int(),
});

export const freeBookSchema = bookBaseSchema.extend({
  kind: z.literal('free'),
  fileKey: z.string(),
  sizeBytes: z.int(),
  licence: z.string(),
});

/** `books/{id}` */
export const bookSchema = z.discriminatedUnion('kind', [paidBookSchema, freeBookSchema]);

export type PaidBook = z.infer<typeof paidBookSchema>;
export type FreeBook = z.infer<typeof freeBookSchema>;
export type Book = z.infer<typeof bookSchema>;
