import {
  HttpsError,
  onCall,
  type CallableFunction,
  type CallableOptions,
  type CallableRequest,
  type FunctionsErrorCode,
} from 'firebase-functions/v2/https';
import { z } from 'zod';
import type { CurrentUser } from '../../../src/features/account/userProfile';
import { AppError, type ErrorCode } from '../../../src/features/common/appError';
import {
  FUNCTIONS_REGION,
  type CallableContract,
  type Role,
} from '../../../src/features/common/callableContract';
import { authorizeCaller, requireCallerAuth, type CallerAuth } from './authorizeCaller';

type Caller<RequiredRole extends Role> = RequiredRole extends 'guest' ? null : CurrentUser;

const STATUS_BY_ERROR_CODE: Partial<Record<ErrorCode, FunctionsErrorCode>> = {
  signInRequired: 'unauthenticated',
  permissionDenied: 'permission-denied',
  invalidInput: 'invalid-argument',
  notFound: 'not-found',
  tooManyRequests: 'resource-exhausted',
};

function parseInput<Input extends z.ZodType>(schema: Input, data: unknown): z.output<Input> {
  const result = schema.safeParse(data);
  if (!result.success) {
    throw new AppError('invalidInput', z.prettifyError(result.error));
  }
  return result.data;
}

function toHttpsError({ code, message, values }: AppError): HttpsError {
  return new HttpsError(STATUS_BY_ERROR_CODE[code] ?? 'failed-precondition', message, {
    code,
    values,
  });
}

function createEndpoint(
  handleRequest: (request: CallableRequest) => Promise<unknown>,
  options: CallableOptions = {},
): CallableFunction<unknown, unknown> {
  return onCall({ region: FUNCTIONS_REGION, ...options }, (request) =>
    handleRequest(request).catch((error: unknown) => {
      throw error instanceof AppError ? toHttpsError(error) : error;
    }),
  );
}

/**
 * Implements a contract: checks the caller's role, parses the input, and sends an `AppError`
 * to the app with its code. A `guest` handler gets no profile; it can read `request.auth`.
 */
export function createCallable<
  Input extends z.ZodType,
  Output extends z.ZodType,
  RequiredRole extends Role,
>(
  contract: CallableContract<Input, Output, RequiredRole>,
  handleCall: (
    input: z.output<Input>,
    caller: Caller<RequiredRole>,
    request: CallableRequest,
  ) => Promise<z.output<Output>> | z.output<Output>,
  options?: CallableOptions,
): CallableFunction<unknown, unknown> {
  const role: Role = contract.role;
  return createEndpoint(async (request) => {
    const caller = role === 'guest' ? null : await authorizeCaller(request, role);
    const input = parseInput(contract.input, request.data);
    return handleCall(input, caller as Caller<RequiredRole>, request);
  }, options);
}

/**
 * For a handler whose transaction reads the caller's profile anyway. It gets only the
 * verified token, and must pass that profile to `confirmCaller`; this saves a round trip.
 */
export function createAuthOnlyCallable<Input extends z.ZodType, Output extends z.ZodType>(
  contract: CallableContract<Input, Output, 'user'>,
  handleCall: (input: z.output<Input>, callerAuth: CallerAuth) => Promise<z.output<Output>>,
): CallableFunction<unknown, unknown> {
  return createEndpoint(async (request) => {
    const callerAuth = requireCallerAuth(request);
    return handleCall(parseInput(contract.input, request.data), callerAuth);
  });
}
