import { PRIVACY_NOTICE_VERSION } from '../../features/account/privacyNotice';
import { createUserProfileContract, type NewProfile } from '../../features/account/registration';
import { sendVerificationLink } from '../../services/firebase/authentication';
import { callFunction } from '../../services/firebase/callFunction';
import { useLanguage } from '../useLanguage';
import { useServices } from '../useServices';
import { useFinishSignIn } from './useFinishSignIn';

/** Returns the part of registration that follows the creation of the sign-in. */
export function useCreateProfile(): (profile: NewProfile) => Promise<void> {
  const { firebase } = useServices();
  const language = useLanguage();
  const finishSignIn = useFinishSignIn();

  // The fields are listed so that a registration form's password is not sent along.
  return async ({ displayName, hasReadNotice, hasGivenConsent }) => {
    await callFunction(firebase, createUserProfileContract, {
      displayName,
      hasReadNotice,
      hasGivenConsent,
      noticeVersion: PRIVACY_NOTICE_VERSION,
      language,
    });
    if (!firebase.auth.currentUser?.emailVerified) {
      // The account works without it, and `VerifyEmailBanner` offers to send it again.
      sendVerificationLink(firebase, language).catch(() => undefined);
    }
    await finishSignIn();
  };
}
