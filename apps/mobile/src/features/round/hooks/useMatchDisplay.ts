import { UNKNOWN_VALUE_TEXT, type Club, type Match } from '@parciometro/domain';
import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { ClubsContext } from '@/shared/components';
import { useFormatters } from '@/shared/i18n';

export type ClubNames = Pick<Club, 'name' | 'abbreviation'>;

const UNKNOWN_CLUB: ClubNames = { name: UNKNOWN_VALUE_TEXT, abbreviation: UNKNOWN_VALUE_TEXT };

interface MatchDisplay {
  homeClub: ClubNames;
  awayClub: ClubNames;
  hasScore: boolean;
  /** The score, or the kick-off time until the game publishes one. */
  resultText: string;
  statusText: string;
  accessibilityLabel: string;
}

function useStatusText({ isValid, status, period, kickoffAt }: Match): string {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  if (!isValid) return t('round.matches.invalid');
  if (status === 'scheduled') return formatDay(kickoffAt);
  return status === 'inPlay' && period
    ? t(`round.matches.periods.${period}`)
    : t(`round.matches.${status}`);
}

export function useMatchDisplay(match: Match): MatchDisplay {
  const { t } = useTranslation();
  const { homeScore, awayScore } = match;
  const time = useFormatters().formatTime(match.kickoffAt);
  const statusText = useStatusText(match);
  const clubsById = use(ClubsContext);
  const homeClub = clubsById.get(match.homeClubId) ?? UNKNOWN_CLUB;
  const awayClub = clubsById.get(match.awayClubId) ?? UNKNOWN_CLUB;

  const hasScore = homeScore !== null && awayScore !== null;
  const names = { home: homeClub.name, away: awayClub.name };
  const resultLabel = hasScore
    ? t('round.matches.scoreLabel', { ...names, homeScore, awayScore })
    : t('round.matches.fixtureLabel', { ...names, time });
  return {
    homeClub,
    awayClub,
    hasScore,
    resultText: hasScore ? `${homeScore} × ${awayScore}` : time,
    statusText,
    accessibilityLabel: `${resultLabel}, ${statusText}`,
  };
}
