import { z } from 'zod';
import type { ErrorCode } from './appError';
import { normalizePhone } from './phoneNumber';
import { collapseWhitespace } from './text';

const firestoreTimestampSchema = z.custom<{ toMillis: () => number }>(
  (value) => typeof value === 'object' && value !== null && 'toMillis' in value,
);

/** An instant in epoch milliseconds, read from JSON or from a Firestore `Timestamp`. */
export const instantSchema = z.union([
  z.number(),
  firestoreTimestampSchema.transform((timestamp) => timestamp.toMillis()),
]);

/** A calendar date without a zone, as `YYYY-MM-DD`. */
export const isoDateSchema = z.iso.date(withErrorCode('dateRequired'));

/** Excludes `/` and `.`, with which an id could address another Firestore path. */
export const documentIdSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,127}$/);

/** Uses a form's error code as a zod message; the form's field shows its translation. */
export function withErrorCode(code: ErrorCode): { error: string } {
  return { error: code };
}

interface TextLimits {
  min: number;
  max: number;
  errorCode: ErrorCode;
}

/** One line of typed text, with runs of whitespace collapsed before its length is checked. */
export function createLineSchema({ min, max, errorCode }: TextLimits): z.ZodString {
  return z.string().overwrite(collapseWhitespace).min(min, errorCode).max(max, errorCode);
}

/** Typed text that keeps its line breaks. */
export function createParagraphSchema({ min, max, errorCode }: TextLimits): z.ZodString {
  return z.string().trim().min(min, errorCode).max(max, errorCode);
}

/** An optional text field: blank text becomes null. */
export function allowBlank(
  schema: z.ZodType<string | null, string | null>,
): z.ZodType<string | null, string> {
  return z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(schema);
}

/** A Turkish keyboard capitalises "i" to "İ" and lowers "I" to "ı"; an address has neither. */
export const emailTextSchema = z
  .string()
  .overwrite((text) => text.replace(/[İı]/g, 'i').trim().toLowerCase())
  .max(254, withErrorCode('invalidEmail'));

export const emailSchema = emailTextSchema.regex(z.regexes.email, withErrorCode('invalidEmail'));

/** 10 to 13 digits, with an optional leading `+`; typed separators are dropped. */
export const phoneSchema = z
  .string()
  .overwrite(normalizePhone)
  .regex(/^\+?\d{10,13}$/, withErrorCode('invalidPhone'));

export const LANGUAGES = ['tr', 'en'] as const;
export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;
