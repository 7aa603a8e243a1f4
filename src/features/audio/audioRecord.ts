import { z } from 'zod';
import { instantSchema } from '../common/schemas';

/** `audioRecords/{id}` */
export const audioRecordSchema = z.object({
  id: z.string(),
  title: z.string(),
  speaker: z.string(),
  durationSec: z.int(),
  fileKey: z.string(),
  active: z.boolean(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});

export type AudioRecord = z.infer<typeof audioRecordSchema>;
