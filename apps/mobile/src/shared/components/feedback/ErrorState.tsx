import { type ReactElement, useTransition } from 'react';
import { useTranslation } from 'react-i18next';

import type { ApiError } from '../../api/apiError';
import { useErrorMessage } from '../../i18n';
import { Button } from '../ui/Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: ApiError;
  onRetry?: () => unknown;
}

export function ErrorState({ error, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const [isRetrying, startRetry] = useTransition();
  const isMaintenance = error.code === 'maintenance';
  return (
    <EmptyState
      icon={isMaintenance ? 'construct-outline' : 'cloud-offline-outline'}
      title={t(isMaintenance ? 'common.marketStatuses.maintenance' : 'common.loadFailed')}
      message={getErrorMessage(error)}
    >
      {onRetry && (
        <Button
          icon="refresh"
          label={t('common.actions.retry')}
          isBusy={isRetrying}
          onPress={() =>
            startRetry(async () => {
              await Promise.allSettled([onRetry()]);
            })
          }
        />
      )}
    </EmptyState>
  );
}
