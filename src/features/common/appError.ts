import type { tr } from '../../i18n/locales/tr';

/** Selects the sentence that the user sees; every code has one in each language. */
export type ErrorCode = keyof typeof tr.errors;

/** Values that the translated sentence interpolates, or that the caller acts on. */
export type ErrorValues = Record<string, string | number>;

/** An expected failure. `message` is for developers and is never shown to the user. */
export class AppError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly values: ErrorValues = {},
  ) {
    super(message);
    this.name = 'AppError';
  }
}

export function hasErrorCode(error: unknown, code: ErrorCode): error is AppError {
  return error instanceof AppError && error.code === code;
}

export function isConnectionError(error: unknown): boolean {
  return hasErrorCode(error, 'offline') || hasErrorCode(error, 'unreachable');
}

/** The device is online but the server did not answer, so a later attempt can succeed. */
export function isServerOutage(error: unknown): boolean {
  return hasErrorCode(error, 'unreachable') || hasErrorCode(error, 'unconfirmed');
}
