import type { LineupResponse } from '@parciometro/contract';
import {
  formatNameList,
  type Availability,
  type Locale,
  type MarketStatus,
} from '@parciometro/domain';
import { subMinutes } from 'date-fns/subMinutes';
import type { AlertPayload } from '@/platform/pushGateway';
import { createFormatters, createTranslator } from '@/shared/i18n';

export const MARKET_ALERT_ID = 'market-close';

const AT_RISK_AVAILABILITIES: readonly Availability[] = ['injured', 'suspended', 'doubtful'];

interface MarketAlertInput {
  market: MarketStatus;
  leadMin: number;
  /** The signed-in user's saved lineup, which may be of an earlier round. */
  savedLineup: LineupResponse | undefined;
  locale: Locale;
}

/** Null when the time has passed, or the game has already closed the market. */
export function getMarketAlertTime(
  market: MarketStatus,
  leadMin: number,
  nowMs: number,
): Date | null {
  const at = subMinutes(market.closesAt, leadMin);
  // Maintenance can interrupt an open market without moving its deadline.
  const hasDeadline = market.status === 'open' || market.status === 'maintenance';
  return hasDeadline && at.getTime() > nowMs ? at : null;
}

function describeLineupRisk({ lineup, players }: LineupResponse, locale: Locale): string | null {
  const t = createTranslator(locale);
  if (lineup.length === 0) return t('notifications.marketAlert.noLineup');
  const starters = players
    .filter(({ playerId }) => lineup.includes(playerId))
    .filter(({ availability }) => AT_RISK_AVAILABILITIES.includes(availability))
    .map(
      ({ nickname, availability }) =>
        `${nickname} (${t(`common.availabilities.${availability}`).toLowerCase()})`,
    );
  if (starters.length === 0) return null;
  return t('notifications.marketAlert.startersAtRisk', {
    starters: formatNameList(starters, locale),
  });
}

export function buildMarketAlert({
  market,
  leadMin,
  savedLineup,
  locale,
}: MarketAlertInput): AlertPayload {
  const t = createTranslator(locale);
  const { season, round, closesAt } = market;
  const time = createFormatters(locale, Date.parse(closesAt)).formatTime(closesAt);
  const isLineupCurrent = savedLineup?.season === season && savedLineup.round === round;
  const risk = isLineupCurrent ? describeLineupRisk(savedLineup, locale) : null;
  return {
    id: MARKET_ALERT_ID,
    title: t('notifications.marketAlert.title', { leadMin }),
    body: [
      t('notifications.marketAlert.deadline', { round, time }),
      risk ?? t('notifications.marketAlert.reminder'),
    ].join(' '),
    target: { kind: 'market' },
  };
}
