import { z } from 'zod';
import { defineCallable } from '../common/callableContract';
import { emailSchema, languageSchema, withErrorCode } from '../common/schemas';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;

const signInCodeSchema = z
  .string()
  .overwrite((text) => text.replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), withErrorCode('signInCodeFormat'));

/** The reply is the same whether or not the address has an account. */
export const requestSignInCodeContract = defineCallable({
  name: 'requestSignInCode',
  role: 'guest',
  input: z.object({ email: emailSchema, language: languageSchema }),
  output: z.null(),
});

export const redeemSignInCodeContract = defineCallable({
  name: 'redeemSignInCode',
  role: 'guest',
  input: z.object({ email: emailSchema, code: signInCodeSchema }),
  output: z.object({ customToken: z.string() }),
});
