import { z } from 'zod';
import { AppError } from '../common/appError';
import { BOOK_FORMAT_VERSION, bookFileSchema, type BookFile } from '../reader/bookFile';

const newerFormatSchema = z.object({ formatVersion: z.int().gt(BOOK_FORMAT_VERSION) });

function parseJson(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch (error) {
    throw new AppError('bookFileInvalid', `the book file is not JSON: ${String(error)}`);
  }
}

/** Throws `bookFormatTooNew` for a later release's format, and otherwise `bookFileInvalid`. */
export function parseBookFile(json: string): BookFile {
  const value = parseJson(json);
  if (newerFormatSchema.safeParse(value).success) {
    throw new AppError('bookFormatTooNew', `formatVersion is above ${BOOK_FORMAT_VERSION}`);
  }
  const result = bookFileSchema.safeParse(value);
  if (!result.success) {
    throw new AppError('bookFileInvalid', z.prettifyError(result.error));
  }
  return result.data;
}
