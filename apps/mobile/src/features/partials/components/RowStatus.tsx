import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PlayedCountBar, SignedChange, Skeleton, Tag, Text } from '@/shared/components';

import type { PartialsRowData } from '../hooks/usePartialsRows';

export function RowStatus({
  row,
  isFinal,
}: {
  row: PartialsRowData;
  isFinal: boolean;
}): ReactElement | null {
  const { t } = useTranslation();
  switch (row.status) {
    case 'ready':
      return isFinal ? (
        <SignedChange value={row.valueChange} unit="money" />
      ) : (
        <PlayedCountBar playedCount={row.playedCount} />
      );
    case 'loading':
      return <Skeleton className="h-2.5 w-20 rounded-tag" />;
    case 'failed':
      return <Tag tone="warning" icon="refresh" label={t('common.actions.retry')} />;
    case 'noLineup':
      return (
        <Text variant="caption" color="textSecondary">
          {t('common.noLineup')}
        </Text>
      );
    case 'noRound':
      return null;
  }
}
