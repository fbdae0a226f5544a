import type { LineupEntry } from '@parciometro/domain';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/shared/i18n';

/** The state of the match of a player who has not played, during a round. Otherwise null. */
export function useMatchCaption(
  { hasPlayed, match, isMatchOver }: LineupEntry,
  isFinal: boolean,
): string | null {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatters();
  if (hasPlayed || isFinal) {
    return null;
  }
  switch (match?.status) {
    case 'scheduled':
      return formatDayAndTime(match.kickoffAt);
    case 'inPlay':
      return t('teams.detail.matchInPlay');
    case 'finished':
      return t('common.matchEnded');
    case undefined:
      return isMatchOver ? t('teams.detail.noValidMatch') : null;
  }
}
