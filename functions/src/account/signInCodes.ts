import { randomBytes, randomInt, scryptSync, timingSafeEqual } from 'node:crypto';
import { Timestamp, type DocumentReference } from 'firebase-admin/firestore';
import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
  requestSignInCodeContract,
} from '../../../src/features/account/signInCode';
import { AppError } from '../../../src/features/common/appError';
import { DAY_MS, MINUTE_MS } from '../../../src/features/common/dates';
import type { Language } from '../../../src/features/common/schemas';
import { getTranslator } from '../../../src/i18n/locales/translate';
import { auth, firestore } from '../common/database';
import type { Mailer } from '../mail/mailer';
import { findAuthUser } from './authUsers';
import { consumeRateLimit, hashIdentifier, type RateLimit } from './rateLimit';

export const MAX_CODE_ATTEMPT_COUNT = 5;

/** With the attempts per code, this allows 25 guesses a day at one in a million each. */
export const SIGN_IN_CODE_RATE_LIMIT: RateLimit = {
  name: 'signInCode',
  maxCount: 5,
  windowMs: DAY_MS,
  errorCode: 'signInCodeLimit',
};

function getCodeReference(email: string): DocumentReference {
  return firestore.doc(`signInCodes/${hashIdentifier(email)}`);
}

function getExpiryTime(now: number): Timestamp {
  return Timestamp.fromMillis(now + SIGN_IN_CODE_LIFETIME_MINUTES * MINUTE_MS);
}

/** A slow hash, because there are only a million codes. */
function hashCode(code: string, email: string): Buffer {
  return scryptSync(code, email, 32);
}

/**
 * Only records the request; `mailSignInCode` looks for the account afterwards. So neither the
 * reply nor its timing shows whether one exists.
 */
export async function queueSignInCodeRequest(
  email: string,
  language: Language,
  now: number,
): Promise<void> {
  const reference = firestore.collection('signInCodeRequests').doc();
  await firestore.runTransaction(async (transaction) => {
    await consumeRateLimit(transaction, SIGN_IN_CODE_RATE_LIMIT, email, now);
    transaction.create(reference, { email, language, expiresAt: getExpiryTime(now) });
  });
}

/** Sends directly, because the mail queue would store the code in clear. */
export async function mailSignInCode(
  mailer: Mailer,
  requestId: string,
  now: number,
): Promise<void> {
  const reference = firestore.doc(`signInCodeRequests/${requestId}`);
  // Deleting the request first makes a duplicate event send nothing.
  const request = await firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(reference);
    // The emulator reports the deletion of a missing document as its creation, and so loops.
    if (snapshot.exists) {
      transaction.delete(reference);
    }
    return snapshot.data();
  });
  if (!request) {
    return;
  }
  const { email, language } = requestSignInCodeContract.input.parse(request);
  const authUser = await findAuthUser({ email });
  if (!authUser || authUser.disabled) {
    return;
  }

  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  await getCodeReference(email).set({
    userId: authUser.uid,
    codeHash: hashCode(code, email),
    attemptCount: 0,
    expiresAt: getExpiryTime(now),
  });
  const t = getTranslator(language);
  const text = t('account.signInCode.mailText', { code, minutes: SIGN_IN_CODE_LIFETIME_MINUTES });
  await mailer.send({
    to: email,
    subject: t('account.signInCode.mailSubject'),
    text: authUser.emailVerified
      ? text
      : `${text}\n\n${t('account.signInCode.mailPasswordNotice')}`,
  });
}

/** Uses the code up if it is right, and one of its attempts if it is not. */
function consumeCode(email: string, code: string, now: number): Promise<boolean> {
  const reference = getCodeReference(email);
  const codeHash = hashCode(code, email);
  return firestore.runTransaction(async (transaction) => {
    const stored = (await transaction.get(reference)).data();
    if (!stored || stored.expiresAt.toMillis() <= now) {
      return false;
    }
    const isMatch = timingSafeEqual(stored.codeHash, codeHash);
    const attemptCount = stored.attemptCount + 1;
    if (isMatch || attemptCount === MAX_CODE_ATTEMPT_COUNT) {
      transaction.delete(reference);
    } else {
      transaction.update(reference, { attemptCount });
    }
    return isMatch;
  });
}

/**
 * Someone else may have registered an unverified address, so their password and sessions end.
 * Unlinking the password provider would drop the address too; a discarded password replaces it.
 */
async function secureUnverifiedAccount(userId: string): Promise<void> {
  // The prefix satisfies any password policy that the project enforces.
  const password = `aA1!${randomBytes(32).toString('base64url')}`;
  await auth.updateUser(userId, { password, emailVerified: true });
  await auth.revokeRefreshTokens(userId);
}

/** Returns a custom token. Every refusal has one error code, so none reveals an account. */
export async function exchangeSignInCode(
  email: string,
  code: string,
  now: number,
): Promise<string> {
  const authUser = (await consumeCode(email, code, now)) ? await findAuthUser({ email }) : null;
  if (!authUser) {
    throw new AppError('wrongSignInCode', 'code is wrong, expired, used or out of attempts');
  }
  if (!authUser.emailVerified) {
    await secureUnverifiedAccount(authUser.uid);
  }
  return auth.createCustomToken(authUser.uid);
}
