import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ApiError } from '@/shared/api/apiError';
import { Button, ImageLoadContext, InlineError, Screen, Skeleton } from '@/shared/components';
import { useImageLoading } from '../hooks/useImageLoading';
import { useImageShare } from '../hooks/useImageShare';
import { ShareFrame, type ShareFrameProps } from './ShareFrame';

interface SharePreviewProps extends ShareFrameProps {
  toolbar?: ReactNode;
  isLoading?: boolean;
  error?: ApiError | null;
  onRetry?: () => unknown;
  /** Replaces the card and the button when there is nothing to share. */
  empty?: ReactNode;
}

/** A whole screen that previews `children` in the share frame, and shares them as a PNG. */
export function SharePreview({
  toolbar,
  isLoading,
  error,
  onRetry,
  empty,
  ...frameProps
}: SharePreviewProps): ReactElement {
  const { t } = useTranslation();
  const { isLoading: isLoadingImages, trackImage } = useImageLoading();
  const { viewRef, status, shareView } = useImageShare();
  const hasCard = !isLoading && !error && !empty;

  const footer = (
    <>
      {status === 'failed' && <InlineError message={t('sharing.failed')} />}
      <Button
        label={t(status === 'failed' ? 'common.actions.retry' : 'sharing.shareImage')}
        icon="share-social-outline"
        isBusy={isLoadingImages || status === 'sharing'}
        onPress={() => void shareView()}
      />
    </>
  );

  return (
    <Screen
      variant="modal"
      title={t('common.actions.share')}
      subtitle={t('sharing.preview')}
      toolbar={toolbar}
      isLoading={isLoading}
      skeleton={<Skeleton className="h-[560px] rounded-liveCard" />}
      error={error}
      onRetry={onRetry}
      footer={hasCard && footer}
    >
      {hasCard ? (
        <ImageLoadContext value={trackImage}>
          <ShareFrame ref={viewRef} {...frameProps} />
        </ImageLoadContext>
      ) : (
        empty
      )}
    </Screen>
  );
}
