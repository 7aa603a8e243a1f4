import { z } from 'zod';
import { defineCallable } from '../common/callableContract';
import {
  createLineSchema,
  createParagraphSchema,
  documentIdSchema,
  isoDateSchema,
  withErrorCode,
} from '../common/schemas';
import { isPastDate } from './dueDate';
import { sectionNumberSchema } from './section';

const readingFieldsSchema = z.object({
  title: createLineSchema({ min: 3, max: 80, errorCode: 'invalidReadingTitle' }),
  intention: createParagraphSchema({
    min: 1,
    max: 300,
    errorCode: 'invalidIntention',
  }),
  dueDate: isoDateSchema.nullable(),
});

export type ReadingFields = z.infer<typeof readingFieldsSchema>;

/** A due date must not be in the past, unless an edit leaves it as it was. */
export function isDueDateAllowed(
  dueDate: string | null,
  storedDueDate: string | null,
  today: string,
): boolean {
  return dueDate === storedDueDate || !isPastDate(dueDate, today);
}

export function createReadingFormSchema(
  storedDueDate: string | null,
  today: string,
): typeof readingFieldsSchema {
  return readingFieldsSchema.extend({
    dueDate: readingFieldsSchema.shape.dueDate.refine(
      (dueDate) => isDueDateAllowed(dueDate, storedDueDate, today),
      withErrorCode('dueDateInPast'),
    ),
  });
}

export const assigneeSchema = z.object({
  name: createLineSchema({ min: 2, max: 60, errorCode: 'invalidAssigneeName' }).regex(
    /\p{L}/u,
    withErrorCode('invalidAssigneeName'),
  ),
});

const readingKeySchema = z.object({ readingId: documentIdSchema });
const sectionKeySchema = readingKeySchema.extend({ sectionNumber: sectionNumberSchema });
const sectionHolderSchema = z.object({ sectionNumber: sectionNumberSchema, name: z.string() });

export type ReadingKey = z.infer<typeof readingKeySchema>;
export type SectionKey = z.infer<typeof sectionKeySchema>;
export type SectionHolder = z.infer<typeof sectionHolderSchema>;

export const createReadingContract = defineCallable({
  name: 'createReading',
  role: 'member',
  input: readingKeySchema.extend(readingFieldsSchema.shape),
  output: z.null(),
});

export const removeReadingContract = defineCallable({
  name: 'removeReading',
  role: 'staff',
  input: readingKeySchema,
  output: z.null(),
});

// An organiser is a member or staff, depending on the reading, so the handlers below check that.

export const updateReadingContract = defineCallable({
  name: 'updateReading',
  role: 'user',
  input: createReadingContract.input,
  output: z.null(),
});

export const closeReadingContract = defineCallable({
  name: 'closeReading',
  role: 'user',
  input: readingKeySchema,
  output: z.null(),
});

export const getSectionHoldersContract = defineCallable({
  name: 'getSectionHolders',
  role: 'user',
  input: readingKeySchema,
  output: z.array(sectionHolderSchema),
  isReadOnly: true,
});

export const assignSectionContract = defineCallable({
  name: 'assignSection',
  role: 'user',
  input: sectionKeySchema.extend(assigneeSchema.shape),
  output: z.null(),
});

export const setAssignedSectionStateContract = defineCallable({
  name: 'setAssignedSectionState',
  role: 'user',
  input: sectionKeySchema.extend({ state: z.enum(['taken', 'finished']) }),
  output: z.null(),
});

export const releaseSectionAsOrganiserContract = defineCallable({
  name: 'releaseSectionAsOrganiser',
  role: 'user',
  input: sectionKeySchema.extend({
    /** The holder that the organiser saw; null for an assigned section. */
    takenBy: z.string().nullable(),
  }),
  output: z.null(),
});
