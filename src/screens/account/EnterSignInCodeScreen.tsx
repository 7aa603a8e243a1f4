import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormFields';
import { FormScreen } from '../../components/FormScreen';
import { createLastFieldProps } from '../../components/inputProps';
import { Text } from '../../components/Text';
import {
  redeemSignInCodeContract,
  requestSignInCodeContract,
  SIGN_IN_CODE_LIFETIME_MINUTES,
} from '../../features/account/signInCode';
import { useFinishSignIn } from '../../hooks/account/useFinishSignIn';
import { useCallable } from '../../hooks/useCallable';
import { useLanguage } from '../../hooks/useLanguage';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routes';
import { signInWithToken } from '../../services/firebase/authentication';
import { callFunction } from '../../services/firebase/callFunction';
import { showToast } from '../../store/toastStore';

export function EnterSignInCodeScreen({ route }: ScreenProps<'EnterSignInCode'>): ReactElement {
  const { email } = route.params;
  const { t } = useTranslation();
  const { firebase } = useServices();
  const language = useLanguage();
  const finishSignIn = useFinishSignIn();
  const request = useCallable(requestSignInCodeContract);
  const redemption = useRef<{ customToken: string }>(null);
  const form = useForm({
    resolver: zodResolver(redeemSignInCodeContract.input),
    defaultValues: { email, code: '' },
  });

  async function signIn({ code }: { code: string }): Promise<void> {
    // A code works once, so a retry after a later step failed must not redeem it again.
    redemption.current ??= await callFunction(firebase, redeemSignInCodeContract, { email, code });
    await signInWithToken(firebase, redemption.current.customToken);
    await finishSignIn();
  }

  function handleResendSuccess(): void {
    redemption.current = null;
    form.reset();
    showToast(t('account.signInCode.resent'));
  }

  return (
    <FormScreen
      title={t('account.signInCode.title')}
      form={form}
      submitLabel={t('common.signIn')}
      onSubmit={signIn}
      confirmsDiscard={false}
      secondaryActions={
        <>
          <ErrorBanner error={request.error} />
          <Button
            variant="text"
            label={t('account.signInCode.resend')}
            isLoading={request.isPending}
            onPress={() => request.mutate({ email, language }, { onSuccess: handleResendSuccess })}
          />
        </>
      }
    >
      {(submitForm) => (
        <>
          <Text color="secondaryText">{t('account.signInCode.sent', { email })}</Text>
          <FormTextField
            control={form.control}
            name="code"
            label={t('account.signInCode.code')}
            hint={t('account.signInCode.codeHint', { minutes: SIGN_IN_CODE_LIFETIME_MINUTES })}
            inputMode="numeric"
            autoComplete="one-time-code"
            autoFocus
            {...createLastFieldProps(submitForm)}
          />
        </>
      )}
    </FormScreen>
  );
}
