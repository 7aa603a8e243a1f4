import { FirebaseError } from 'firebase/app';
import { AppError, type ErrorCode } from '../../features/common/appError';

const ERROR_CODES_BY_FIREBASE_CODE: Record<string, ErrorCode> = {
  'permission-denied': 'permissionDenied',
  unauthenticated: 'signInRequired',
  unavailable: 'unreachable',
  'deadline-exceeded': 'unreachable',
  // Firestore reports an HTTP request that got no response as `unknown`.
  unknown: 'unreachable',
  'auth/network-request-failed': 'unreachable',
};

export function toAppError(error: unknown): AppError {
  if (error instanceof AppError) {
    return error;
  }
  const code = error instanceof FirebaseError && ERROR_CODES_BY_FIREBASE_CODE[error.code];
  return new AppError(code || 'unknown', String(error));
}
