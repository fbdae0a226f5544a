import { listUnconfirmedMatches, type KnockoutLeague } from '@parciometro/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/shared/components';
import { useMarket } from '@/state';

interface BracketNoticeProps {
  knockout: KnockoutLeague;
  hasFailedScores: boolean;
}

/** Says why scores are missing, when they are. */
export function BracketNotice({
  knockout,
  hasFailedScores,
}: BracketNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const { market, staleness, refresh } = useMarket();
  const { status, season, startRound } = knockout;
  const retryAction = { label: t('common.actions.retry'), onPress: (): void => void refresh() };

  if (status === 'pending') {
    return (
      <Notice icon="time-outline" message={t('knockouts.bracket.pending', { round: startRound })} />
    );
  }
  if (status === 'finished' || !market) return null;
  if (season < market.season)
    return <Notice message={t('knockouts.bracket.seasonEnded', { season })} />;
  if (listUnconfirmedMatches(knockout, market).some(({ winnerId }) => winnerId === null)) {
    return <Notice message={t('knockouts.bracket.missingResults')} action={retryAction} />;
  }
  return hasFailedScores && !staleness ? (
    <Notice message={t('knockouts.bracket.missingScores')} action={retryAction} />
  ) : null;
}
