import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { requestSignInCodeContract } from '../../features/account/signInCode';
import { useCallable } from '../../hooks/useCallable';
import { useLanguage } from '../../hooks/useLanguage';
import type { ScreenProps } from '../../navigation/routes';
import { EmailForm } from './EmailForm';

export function RequestSignInCodeScreen({
  navigation,
  route,
}: ScreenProps<'RequestSignInCode'>): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const request = useCallable(requestSignInCodeContract);

  async function requestCode(email: string): Promise<void> {
    await request.mutateAsync({ email, language });
    navigation.navigate('EnterSignInCode', { email });
  }

  return (
    <EmailForm
      title={t('account.signInCode.title')}
      introduction={t('account.signInCode.introduction')}
      submitLabel={t('account.signInCode.send')}
      initialEmail={route.params.email}
      onSubmit={requestCode}
    />
  );
}
