import { subtractDecimals } from '../decimal';
import type { Player } from '../model';
import {
  findPlayers,
  isPlayerMatchOver,
  type ScoringContext,
  type StarterSelection,
} from '../scoring';
import type { Standing } from '../standings';
import { getPlayerWeight } from './playerWeight';

export interface RemainingPlayer {
  player: Player;
  /** False in a league without the captain bonus. */
  isCaptain: boolean;
}

export interface AdjacentPointDifference {
  rival: Standing;
  /** The distance between the two totals, never negative. */
  pointDifference: number;
  /**
   * The starters whose match has not finished and who count for more on one side: they play for
   * that side only, or are captain on that side only. Null while either lineup is unknown.
   */
  remainingPlayers: { user: RemainingPlayer[]; rival: RemainingPlayer[] } | null;
}

export interface AdjacentPointDifferences {
  /** The nearest team with more points than the user. */
  above: AdjacentPointDifference | null;
  /** The nearest of the other teams, which may be level with the user. */
  below: AdjacentPointDifference | null;
}

interface AdjacentTeamsInput {
  userTeamId: number;
  /** Ranked, and including the round in progress. */
  standings: readonly Standing[];
  selectionsByTeamId: ReadonlyMap<number, StarterSelection>;
  context: ScoringContext;
}

function findRemainingPlayers(
  team: StarterSelection,
  opponent: StarterSelection,
  context: ScoringContext,
): RemainingPlayer[] {
  const differingIds = team.lineup.filter(
    (id) => getPlayerWeight(id, team, context) > getPlayerWeight(id, opponent, context),
  );
  return findPlayers(differingIds, context)
    .filter((player) => !isPlayerMatchOver(player, context))
    .map((player) => ({ player, isCaptain: getPlayerWeight(player.playerId, team, context) > 1 }));
}

/** The user's gap to the team above and lead over the team below, during a round. */
export function computeAdjacentPointDifferences({
  userTeamId,
  standings,
  selectionsByTeamId,
  context,
}: AdjacentTeamsInput): AdjacentPointDifferences {
  const userPoints = standings.find(({ teamId }) => teamId === userTeamId)?.points ?? null;
  if (userPoints === null) return { above: null, below: null };
  const userSelection = selectionsByTeamId.get(userTeamId);

  const compareWithRival = (rival: Standing | undefined): AdjacentPointDifference | null => {
    if (!rival || rival.points === null) return null;
    const rivalSelection = selectionsByTeamId.get(rival.teamId);
    return {
      rival,
      pointDifference: Math.abs(subtractDecimals(rival.points, userPoints)),
      remainingPlayers:
        userSelection && rivalSelection
          ? {
              user: findRemainingPlayers(userSelection, rivalSelection, context),
              rival: findRemainingPlayers(rivalSelection, userSelection, context),
            }
          : null,
    };
  };

  const rivals = standings.filter(({ teamId }) => teamId !== userTeamId);
  const aboveCount = rivals.filter(({ points }) => points !== null && points > userPoints).length;
  return {
    above: compareWithRival(rivals[aboveCount - 1]),
    below: compareWithRival(rivals[aboveCount]),
  };
}
