import type { z } from 'zod';

export type Role = 'guest' | 'user' | 'member' | 'staff';

/** Declares a callable Cloud Function once, for the app that calls it and the server. */
export interface CallableContract<
  Input extends z.ZodType = z.ZodType,
  Output extends z.ZodType = z.ZodType,
  RequiredRole extends Role = Role,
> {
  name: string;
  /** `guest` admits every caller. Staff are not members unless they hold that role too. */
  role: RequiredRole;
  /** The app and the server both parse it, so parsing its own output must change nothing. */
  input: Input;
  output: Output;
  /** A read-only call that times out is reported as unreachable instead of unconfirmed. */
  isReadOnly?: boolean;
}

export function defineCallable<
  Input extends z.ZodType,
  Output extends z.ZodType,
  RequiredRole extends Role,
>(
  contract: CallableContract<Input, Output, RequiredRole>,
): CallableContract<Input, Output, RequiredRole> {
  return contract;
}

export const FUNCTIONS_REGION = 'europe-west1';
