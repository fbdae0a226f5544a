import { useTranslation } from 'react-i18next';
import type { Ownership } from '../services/playerOwnership';

/** Null for a player whom no followed team fields. */
export function useOwnershipText({ teamCount, isInOwnTeam }: Ownership): string | null {
  const { t } = useTranslation();
  if (isInOwnTeam) return t('round.inOwnTeam');
  return teamCount > 0 ? t('round.inFollowedTeams', { count: teamCount }) : null;
}
