import { POSITIONS, type LivePlayerScore, type Match, type Player, type TeamRound } from '../model';
import { computeStarterPoints } from './livePoints';
import { findPlayers, isPlayerMatchOver, type ScoringContext } from './scoringContext';
import { projectSubstitutions, type Substitution } from './substitutions';
import { resolveScoringContext } from './teamScore';

/** One starter or reserve, joined with his score and match. */
export interface LineupEntry {
  player: Player;
  isCaptain: boolean;
  isLuxuryReserve: boolean;
  hasPlayed: boolean;
  /** Without the captain factor. Null for a player who has neither played nor been booked. */
  points: number | null;
  /** `points` with the captain factor. */
  countedPoints: number | null;
  scouts: Record<string, number>;
  /** Null in a final round, and when the club has no match that counts. */
  match: Match | null;
  isMatchOver: boolean;
}

export interface LineupBreakdown {
  /** In position order, like `reserves`. */
  starters: LineupEntry[];
  reserves: LineupEntry[];
  /** Empty in a final round, whose starters already include them. */
  substitutions: Substitution[];
}

/** False for a player who has neither played nor been booked on the bench. */
export function hasPoints(score: LivePlayerScore | undefined): score is LivePlayerScore {
  return score !== undefined && (score.hasPlayed || score.points !== 0);
}

function buildLineupEntry(
  player: Player,
  teamRound: TeamRound,
  context: ScoringContext,
): LineupEntry {
  const score = context.scoresByPlayerId.get(player.playerId);
  return {
    player,
    isCaptain: player.playerId === teamRound.captainId,
    isLuxuryReserve: player.playerId === teamRound.luxuryReserveId,
    hasPlayed: score?.hasPlayed ?? false,
    points: hasPoints(score) ? score.points : null,
    countedPoints: hasPoints(score)
      ? computeStarterPoints(player.playerId, teamRound.captainId, context)
      : null,
    scouts: score?.scouts ?? {},
    match: context.matchesByClubId.get(player.clubId) ?? null,
    isMatchOver: teamRound.isFinal || isPlayerMatchOver(player, context),
  };
}

function comparePositions(
  first: Pick<Player, 'position'>,
  second: Pick<Player, 'position'>,
): number {
  return POSITIONS.indexOf(first.position) - POSITIONS.indexOf(second.position);
}

export function buildLineupBreakdown(
  teamRound: TeamRound,
  liveContext: ScoringContext,
): LineupBreakdown {
  const context = resolveScoringContext([teamRound], liveContext);
  const buildEntries = (playerIds: number[]): LineupEntry[] =>
    findPlayers(playerIds, context)
      .sort(comparePositions)
      .map((player) => buildLineupEntry(player, teamRound, context));
  return {
    starters: buildEntries(teamRound.lineup),
    reserves: buildEntries(teamRound.reserves),
    substitutions: teamRound.isFinal ? [] : projectSubstitutions(teamRound, context),
  };
}
