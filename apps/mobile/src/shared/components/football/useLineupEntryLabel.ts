import type { LineupEntry } from '@parciometro/domain';
import { use } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../i18n';
import { ClubsContext } from './ClubsContext';

interface LineupEntryRole {
  isFinal?: boolean;
  /** Only a starter is reported as not having played. */
  isReserve?: boolean;
}

/** The screen-reader sentence of a starter or reserve, such as "Rossi, Goalkeeper, 7.6 points". */
export function useLineupEntryLabel(
  entry: LineupEntry,
  { isFinal, isReserve }: LineupEntryRole,
): string {
  const { t } = useTranslation();
  const { formatPoints } = useFormatters();
  const { player, countedPoints } = entry;
  const club = use(ClubsContext).get(player.clubId);
  return [
    player.nickname,
    t(`common.positions.${player.position}`),
    club?.name,
    entry.isCaptain && t('common.captain'),
    entry.isLuxuryReserve && t('common.luxuryReserve'),
    countedPoints !== null && t('common.pointsLabel', { points: formatPoints(countedPoints) }),
    !entry.hasPlayed &&
      !isReserve &&
      t(isFinal ? 'common.didNotPlay' : 'common.notPlayedYet').toLowerCase(),
  ]
    .filter(Boolean)
    .join(', ');
}
