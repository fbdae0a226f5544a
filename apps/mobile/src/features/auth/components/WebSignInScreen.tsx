import type { WebLoginPage } from '@parciometro/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/platform/ServicesContext';
import type { PageMessage } from '@/platform/webSignInView';
import type { ApiError } from '@/shared/api/apiError';
import { Button, Screen } from '@/shared/components';
import { selectIsOnline, useAppSelector } from '@/state';
import { useRequest } from '../hooks/useRequest';
import { useSignInRequest } from '../hooks/useSignInRequest';
import { fetchWebLoginPage, signInWithTokens } from '../services/authRequests';
import { readPageTokens } from '../services/readPageTokens';
import { SignInError } from './SignInError';
import { WebSignInConsent } from './WebSignInConsent';

const PAGE_LOAD_ERROR: ApiError = {
  code: 'game_unavailable',
  message: 'The sign-in page failed to load',
  status: null,
};

export function WebSignInScreen(): ReactElement {
  const { t } = useTranslation();
  const { WebSignInView } = useServices();
  const isOnline = useAppSelector(selectIsOnline);
  const [page, setPage] = useState<WebLoginPage | null>(null);
  const [loadError, setLoadError] = useState<ApiError | null>(null);
  const pageRequest = useRequest<WebLoginPage>({ onSuccess: setPage });
  const signInRequest = useSignInRequest();

  function openPage(): void {
    setLoadError(null);
    signInRequest.clearError();
    pageRequest.send(fetchWebLoginPage());
  }

  function handleMessage(message: PageMessage): void {
    const tokens = page && readPageTokens(message, page.url);
    if (!tokens) return;
    setPage(null);
    signInRequest.send(signInWithTokens(tokens));
  }

  function handleLoadError(): void {
    setPage(null);
    setLoadError(PAGE_LOAD_ERROR);
  }

  if (page) {
    return (
      <Screen variant="modal" title={t('auth.webSignIn.title')} isScrollable={false}>
        <WebSignInView page={page} onMessage={handleMessage} onLoadError={handleLoadError} />
      </Screen>
    );
  }
  return (
    <Screen
      variant="modal"
      title={t('auth.webSignIn.title')}
      footer={
        <>
          <SignInError
            error={pageRequest.error ?? loadError ?? signInRequest.error}
            refusalMessage={t('auth.webSignIn.refused')}
          />
          <Button
            label={t(signInRequest.isPending ? 'auth.webSignIn.signingIn' : 'auth.webSignIn.agree')}
            isBusy={pageRequest.isPending || signInRequest.isPending}
            isDisabled={!isOnline}
            onPress={openPage}
          />
        </>
      }
    >
      <WebSignInConsent />
    </Screen>
  );
}
