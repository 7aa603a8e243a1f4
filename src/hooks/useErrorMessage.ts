import { useTranslation } from 'react-i18next';
import { AppError } from '../features/common/appError';

/** Returns a function that gives the translated sentence for any thrown value. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  return (error) =>
    error instanceof AppError
      ? // A newer server can send a code that this release has no sentence for.
        t(`errors.${error.code}`, t('errors.unknown'), error.values)
      : t('errors.unknown');
}
