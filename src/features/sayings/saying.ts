import { z } from 'zod';
import { instantSchema, isoDateSchema } from '../common/schemas';

/** `sayings/{id}` */
export const sayingSchema = z.object({
  id: z.string(),
  text: z.string(),
  author: z.string(),
  sourceTitle: z.string().nullable(),
  category: z.string(),
  publishOn: isoDateSchema.nullable(),
  active: z.boolean(),
  updatedAt: instantSchema,
});

export type Saying = z.infer<typeof sayingSchema>;
