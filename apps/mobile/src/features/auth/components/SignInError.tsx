import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ApiError } from '@/shared/api/apiError';
import { Notice } from '@/shared/components';
import { useErrorMessage } from '@/shared/i18n';
import { selectIsOnline, useAppSelector } from '@/state';

interface SignInErrorProps {
  error: ApiError | null;
  /** The text for `invalid_credentials`. */
  refusalMessage: string;
}

/** Why the sign-in is disabled, or why it failed. */
export function SignInError({ error, refusalMessage }: SignInErrorProps): ReactElement | null {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOnline = useAppSelector(selectIsOnline);
  if (!isOnline) {
    return (
      <Notice tone="warning" icon="cloud-offline-outline" message={t('auth.signIn.offline')} />
    );
  }
  if (!error) return null;
  const tone = error.code === 'captcha_required' ? 'info' : 'negative';
  const message = error.code === 'invalid_credentials' ? refusalMessage : getErrorMessage(error);
  return <Notice tone={tone} message={message} />;
}
