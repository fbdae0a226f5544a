import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ApiError } from '@/shared/api/apiError';
import { Notice, SectionHeading, Skeleton } from '@/shared/components';
import { useErrorMessage } from '@/shared/i18n';

interface SectionFallbackProps {
  title: string;
  error: ApiError | null;
  onRetry: () => unknown;
  skeletonClassName: string;
}

/** A section that is loading or has failed, while the rest of the screen stays usable. */
export function SectionFallback({
  title,
  error,
  onRetry,
  skeletonClassName,
}: SectionFallbackProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  return (
    <>
      <SectionHeading title={title} />
      {error ? (
        <Notice
          tone="warning"
          message={getErrorMessage(error)}
          action={{ label: t('common.actions.retry'), onPress: onRetry }}
        />
      ) : (
        <Skeleton className={`rounded-card ${skeletonClassName}`} />
      )}
    </>
  );
}
