import { indexByPlayerId } from '@parciometro/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList, SectionHeading } from '@/shared/components';
import { useGetPlayersQuery, useQueryState } from '@/state';
import { rankScorers } from '../../services/rankScorers';
import { ListFeedback } from '../ListFeedback';
import type { ListTabProps } from '../listTabProps';
import { ScorerRow } from './ScorerRow';

/** Only names are needed from the player market, and they rarely change. */
const MAX_PLAYERS_AGE_SECONDS = 60 * 60;

export function ScorersTab({ followedRound, emptyTitle, onRefresh }: ListTabProps): ReactElement {
  const { t } = useTranslation();
  const { round, context, hasFinalScores, getOwnership } = followedRound;
  const playersQuery = useGetPlayersQuery(undefined, {
    skip: hasFinalScores,
    refetchOnMountOrArgChange: MAX_PLAYERS_AGE_SECONDS,
  });
  const playersState = useQueryState(playersQuery);
  const marketPlayers = hasFinalScores ? [] : playersQuery.data?.players;
  // Without the market's names, the followed teams' players alone would get false positions.
  const scorers = marketPlayers
    ? rankScorers(
        context.scoresByPlayerId.values(),
        indexByPlayerId([...marketPlayers, ...context.playersById.values()]),
      )
    : [];

  return (
    <CardList
      data={scorers}
      getKey={({ player }) => String(player.playerId)}
      renderRow={(scorer) => <ScorerRow {...scorer} {...getOwnership(scorer.player.playerId)} />}
      header={
        hasFinalScores && (
          <SectionHeading
            title={t('round.scorers.finalHeading', { round })}
            caption={t('round.scorers.finalCaption')}
          />
        )
      }
      empty={
        <ListFeedback
          state={playersState}
          onRetry={playersQuery.refetch}
          emptyTitle={emptyTitle}
          emptyMessage={t('round.scorers.emptyMessage')}
        />
      }
      onRefresh={onRefresh}
    />
  );
}
