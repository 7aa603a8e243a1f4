import { z } from 'zod';
import { instantSchema, isoDateSchema } from '../common/schemas';

export const HOLY_DAY_KINDS = [
  'mevlid',
  'regaib',
  'mirac',
  'berat',
  'ramadanStart',
  'kadir',
  'ramadanFeast',
  'sacrificeFeast',
] as const;

export type HolyDayKind = (typeof HOLY_DAY_KINDS)[number];

/** `holyDays/{id}` */
export const holyDaySchema = z.object({
  id: z.string(),
  /** Selects the translated name and description; null for a day that staff added. */
  kind: z.enum(HOLY_DAY_KINDS).nullable(),
  name: z.string(),
  hijriYear: z.int(),
  hijriMonth: z.int(),
  hijriDay: z.int(),
  gregorianDate: isoDateSchema,
  /** The Gregorian year. */
  year: z.int(),
  active: z.boolean(),
  updatedAt: instantSchema,
});

export type HolyDay = z.infer<typeof holyDaySchema>;
