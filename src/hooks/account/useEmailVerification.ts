import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import {
  checkEmailVerification,
  sendVerificationLink,
} from '../../services/firebase/authentication';
import { showToast } from '../../store/toastStore';
import { useErrorToast } from '../useErrorToast';
import { useLanguage } from '../useLanguage';
import { useServices } from '../useServices';

interface EmailVerification {
  checkNow: () => void;
  resendLink: () => void;
  isBusy: boolean;
}

/** Checks by itself whenever the app returns to the foreground, as it does from the mail app. */
export function useEmailVerification(userId: string): EmailVerification {
  const { t } = useTranslation();
  const { firebase } = useServices();
  const language = useLanguage();
  const showError = useErrorToast();

  useQuery({
    queryKey: ['emailVerification', userId],
    queryFn: () => checkEmailVerification(firebase),
  });
  const check = useMutation({
    mutationFn: () => checkEmailVerification(firebase),
    onSuccess: (isVerified) =>
      showToast(t(`account.verification.${isVerified ? 'verified' : 'notVerified'}`)),
    onError: showError,
  });
  const resend = useMutation({
    mutationFn: () => sendVerificationLink(firebase, language),
    onSuccess: () => showToast(t('account.verification.resent')),
    onError: showError,
  });

  return {
    checkNow: check.mutate,
    resendLink: resend.mutate,
    isBusy: check.isPending || resend.isPending,
  };
}
