import type { MarketStatus } from '@parciometro/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LiveLabel } from '@/shared/components';

interface MarketLabelProps {
  market: MarketStatus;
  isStale: boolean;
  isLive: boolean;
}

export function MarketLabel({ market, isStale, isLive }: MarketLabelProps): ReactElement {
  const { t } = useTranslation();
  const label = t(`common.marketStatuses.${market.status}`);
  if (isLive) {
    return <LiveLabel label={`${t('common.live')} · ${label}`} />;
  }
  const isOpen = market.status === 'open' && !isStale;
  return <LiveLabel label={label} isLive={isOpen} color="positive" isPulsing={false} />;
}
