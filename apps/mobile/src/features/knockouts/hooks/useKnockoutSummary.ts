import { getEndRound, type KnockoutLeague } from '@parciometro/domain';
import { useTranslation } from 'react-i18next';

/** Such as "8 teams · Rounds 23 to 25". */
export function useKnockoutSummary(knockout: KnockoutLeague): string {
  const { t } = useTranslation();
  const { size, startRound } = knockout;
  const roundRange = t('knockouts.roundRange', { startRound, endRound: getEndRound(knockout) });
  return `${t('common.teamCount', { count: size })} · ${roundRange}`;
}
