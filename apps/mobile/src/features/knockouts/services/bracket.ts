import {
  getChampionId,
  getScoredRound,
  getStageCount,
  isRoundInProgress,
  type KnockoutLeague,
  type KnockoutMatch,
  type MarketStatus,
  type Team,
} from '@parciometro/domain';

/** From the final back to the first stage of 64 teams. */
const STAGE_NAMES = [
  'final',
  'semiFinal',
  'quarterFinal',
  'roundOf16',
  'roundOf32',
  'roundOf64',
] as const;

/** A knockout arranged for display. It does not change with the live scores. */
export interface Bracket {
  knockout: KnockoutLeague;
  matchesByStage: KnockoutMatch[][];
  teamsById: ReadonlyMap<number | null, Team>;
  ownTeamId: number | null;
  champion: Team | undefined;
  /** The last round whose lineups the game serves; 0 for a knockout of another season. */
  lastScoredRound: number;
  /** The stage whose round is in progress. */
  liveStage: number | null;
  /** `liveStage`, else the first stage with an open match, else the final. */
  currentStage: number;
}

export function buildBracket(
  knockout: KnockoutLeague,
  market: MarketStatus | null,
  ownTeamId: number | null,
): Bracket {
  const { matches, season, size, teams } = knockout;
  const stageCount = getStageCount(size);
  const teamsById = new Map<number | null, Team>(teams.map((team) => [team.teamId, team]));
  const isCurrentSeason = market?.season === season;
  const liveRound = isCurrentSeason && isRoundInProgress(market) ? market.round : null;
  const openMatches = matches.filter(({ winnerId }) => winnerId === null);
  const liveStage = openMatches.find(({ round }) => round === liveRound)?.stage ?? null;
  return {
    knockout,
    matchesByStage: Array.from({ length: stageCount }, (_, stage) =>
      matches.filter((match) => match.stage === stage),
    ),
    teamsById,
    ownTeamId,
    champion: teamsById.get(getChampionId(knockout)),
    lastScoredRound: isCurrentSeason ? (getScoredRound(market) ?? 0) : 0,
    liveStage,
    currentStage: liveStage ?? openMatches[0]?.stage ?? stageCount - 1,
  };
}

export function getStageNameKey(
  { matchesByStage }: Bracket,
  stage: number,
): `knockouts.stages.${(typeof STAGE_NAMES)[number]}` {
  const stageName = STAGE_NAMES[matchesByStage.length - 1 - stage];
  if (!stageName)
    throw new RangeError(`stage must be below ${matchesByStage.length}, received ${stage}`);
  return `knockouts.stages.${stageName}`;
}

export function isOwnMatch({ ownTeamId }: Bracket, match: KnockoutMatch): boolean {
  return ownTeamId !== null && (match.homeTeamId === ownTeamId || match.awayTeamId === ownTeamId);
}

/** The latest match of the user's team, with that team as the home side. */
export function findOwnMatch(bracket: Bracket): KnockoutMatch | undefined {
  const match = bracket.knockout.matches.findLast((candidate) => isOwnMatch(bracket, candidate));
  if (!match || match.homeTeamId === bracket.ownTeamId) return match;
  return {
    ...match,
    homeTeamId: match.awayTeamId,
    awayTeamId: match.homeTeamId,
    homeResult: match.awayResult,
    awayResult: match.homeResult,
  };
}
