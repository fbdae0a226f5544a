import type { MarketStatus } from '@parciometro/domain';
import { useTranslation } from 'react-i18next';
import { useRemainingMs } from '@/shared/hooks/useRemainingMs';
import { useFormatters } from '@/shared/i18n';

/** A component of its own, so that a tick does not render the editor again. */
export function DeadlineText({ market }: { market: MarketStatus }): string {
  const { t } = useTranslation();
  const { formatShortCountdown } = useFormatters();
  const { round, status, closesAt } = market;
  const remainingMs = useRemainingMs(Date.parse(closesAt));
  if (status !== 'open') {
    return `${t('common.round', { round })} · ${t(`common.marketStatuses.${status}`)}`;
  }
  return remainingMs > 0
    ? t('lineup.closesIn', { round, duration: formatShortCountdown(remainingMs) })
    : t('lineup.closing', { round });
}
