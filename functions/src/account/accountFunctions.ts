import { region } from 'firebase-functions/v1';
import { onDocumentCreated } from 'firebase-functions/v2/firestore';
import { onSchedule } from 'firebase-functions/v2/scheduler';
import {
  cancelAccountDeletionContract,
  requestAccountDeletionContract,
} from '../../../src/features/account/deletion';
import {
  setFeedbackResolvedContract,
  submitFeedbackContract,
} from '../../../src/features/account/feedback';
import { createUserProfileContract } from '../../../src/features/account/registration';
import { searchUsersContract, setUserRolesContract } from '../../../src/features/account/roles';
import {
  redeemSignInCodeContract,
  requestSignInCodeContract,
} from '../../../src/features/account/signInCode';
import { FUNCTIONS_REGION } from '../../../src/features/common/callableContract';
import { createCallable } from '../common/createCallable';
import type { FunctionDependencies } from '../dependencies';
import { createProfile } from './createProfile';
import { deleteExpiredDocuments } from './deleteDocuments';
import { deleteDueAccounts } from './deleteDueAccounts';
import { cancelDeletion, scheduleDeletion } from './deletionRequests';
import { eraseAccountOfDeletedSignIn } from './eraseAccount';
import { setFeedbackResolved, storeFeedback } from './feedback';
import { findUsers } from './findUsers';
import { applyRoles } from './roles';
import { exchangeSignInCode, mailSignInCode, queueSignInCodeRequest } from './signInCodes';

const ERASURE_TIMEOUT_SECONDS = 540;

export function createAccountFunctions({ mailer }: FunctionDependencies): object {
  return {
    createUserProfile: createCallable(
      createUserProfileContract,
      async (input, _caller, { auth }) => {
        await createProfile(auth?.uid, input);
        return null;
      },
    ),

    requestSignInCode: createCallable(requestSignInCodeContract, async ({ email, language }) => {
      await queueSignInCodeRequest(email, language, Date.now());
      return null;
    }),
    sendSignInCode: onDocumentCreated(
      {
        region: FUNCTIONS_REGION,
        document: 'signInCodeRequests/{requestId}',
        secrets: mailer.secrets,
      },
      ({ params }) => mailSignInCode(mailer, params.requestId, Date.now()),
    ),
    redeemSignInCode: createCallable(redeemSignInCodeContract, async ({ email, code }) => ({
      customToken: await exchangeSignInCode(email, code, Date.now()),
    })),

    searchUsers: createCallable(searchUsersContract, findUsers),
    setUserRoles: createCallable(setUserRolesContract, async ({ userId, ...roles }) => {
      await applyRoles(userId, roles);
      return null;
    }),

    submitFeedback: createCallable(submitFeedbackContract, async (input, _caller, request) => {
      const origin = { userId: request.auth?.uid, ipAddress: request.rawRequest.ip };
      await storeFeedback(input, origin, Date.now());
      return null;
    }),
    setFeedbackResolved: createCallable(
      setFeedbackResolvedContract,
      async ({ feedbackId, isResolved }) => {
        await setFeedbackResolved(feedbackId, isResolved);
        return null;
      },
    ),

    requestAccountDeletion: createCallable(
      requestAccountDeletionContract,
      async ({ language }, caller) => {
        await scheduleDeletion(caller.id, language);
        return null;
      },
    ),
    cancelAccountDeletion: createCallable(cancelAccountDeletionContract, async (_input, caller) => {
      await cancelDeletion(caller.id);
      return null;
    }),
    deleteExpiredData: onSchedule(
      {
        region: FUNCTIONS_REGION,
        schedule: 'every day 03:00',
        timeZone: 'Europe/Istanbul',
        timeoutSeconds: ERASURE_TIMEOUT_SECONDS,
        retryCount: 3,
      },
      async () => {
        await deleteExpiredDocuments(Date.now());
        await deleteDueAccounts(Date.now());
      },
    ),
    // Only the first generation of Cloud Functions has a trigger for a deleted sign-in.
    eraseDeletedSignIn: region(FUNCTIONS_REGION)
      .runWith({ timeoutSeconds: ERASURE_TIMEOUT_SECONDS, failurePolicy: true })
      .auth.user()
      .onDelete(({ uid }) => eraseAccountOfDeletedSignIn(uid)),
  };
}
