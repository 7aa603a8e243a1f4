import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';

/** A screen's state for guests. Signing in returns to that screen. */
export function SignInPrompt(
  props: Omit<ComponentProps<typeof EmptyState>, 'action'>,
): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openSignIn = (): void => navigation.navigate('SignIn');
  return (
    <EmptyState
      {...props}
      action={{ label: t('common.signIn'), onPress: openSignIn, isPrimary: true }}
    />
  );
}
