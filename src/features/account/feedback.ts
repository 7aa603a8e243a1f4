import { z } from 'zod';
import { defineCallable } from '../common/callableContract';
import { createParagraphSchema, documentIdSchema, instantSchema } from '../common/schemas';

export const MAX_FEEDBACK_LENGTH = 2000;

export const feedbackTextSchema = createParagraphSchema({
  min: 10,
  max: MAX_FEEDBACK_LENGTH,
  errorCode: 'feedbackLength',
});

/** A report need not give a reason. */
export const reportReasonSchema = createParagraphSchema({
  min: 0,
  max: MAX_FEEDBACK_LENGTH,
  errorCode: 'reportReasonLength',
});

export const submitFeedbackContract = defineCallable({
  name: 'submitFeedback',
  role: 'guest',
  input: z.discriminatedUnion('kind', [
    z.object({ id: documentIdSchema, kind: z.literal('feedback'), text: feedbackTextSchema }),
    z.object({
      id: documentIdSchema,
      kind: z.literal('report'),
      readingId: documentIdSchema,
      text: reportReasonSchema.default(''),
    }),
  ]),
  output: z.null(),
});

export const setFeedbackResolvedContract = defineCallable({
  name: 'setFeedbackResolved',
  role: 'staff',
  input: z.object({ feedbackId: documentIdSchema, isResolved: z.boolean() }),
  output: z.null(),
});

/** `feedback/{id}` */
export const feedbackSchema = z.object({
  id: z.string(),
  kind: z.enum(['feedback', 'report']),
  text: z.string(),
  /** The reported reading; null for other feedback. */
  readingId: z.string().nullable(),
  /** Null for a guest. */
  sender: z.object({ displayName: z.string(), email: z.string() }).nullable(),
  isResolved: z.boolean(),
  createdAt: instantSchema,
});

export type Feedback = z.infer<typeof feedbackSchema>;
