import {
  applySubstitutions,
  computeAdjacentPointDifferences,
  computeOwnershipDifferences,
  hasPoints,
  isPlayerMatchOver,
  projectSubstitutions,
  type AdjacentPointDifferences,
  type OwnershipDifference,
  type OwnershipSummary,
  type Player,
  type ScoringContext,
  type StarterSelection,
} from '@parciometro/domain';
import type { TeamRoundsResult } from '@/state';
import type { StandingsTable, TableRow } from './standingsTable';

export interface OwnershipEntry extends OwnershipDifference {
  player: Player;
  isCaptain: boolean;
  isMatchOver: boolean;
  /** Set while the player has no score and his match has not finished. */
  kickoffAt: string | null;
}

export interface RivalAnalysis
  extends AdjacentPointDifferences, Omit<OwnershipSummary, 'differences'> {
  userRow: TableRow;
  /** The rivals with a known, non-empty lineup. */
  countedRivalCount: number;
  positiveEntries: OwnershipEntry[];
  negativeEntries: OwnershipEntry[];
}

type TeamRounds = Pick<TeamRoundsResult, 'results' | 'context'>;

/** The starters behind each team's points in the table: with the bench, after the substitutions. */
function indexSelections(
  { results, context }: TeamRounds,
  ranksWithBench: boolean,
): Map<number, StarterSelection> {
  const selectionsByTeamId = new Map<number, StarterSelection>();
  for (const { teamId, status, teamRound } of results) {
    if (status !== 'ready' || teamRound === null) continue;
    const substitutions = ranksWithBench ? projectSubstitutions(teamRound, context) : [];
    selectionsByTeamId.set(teamId, applySubstitutions(teamRound, substitutions));
  }
  return selectionsByTeamId;
}

function buildEntries(
  differences: OwnershipDifference[],
  user: StarterSelection,
  context: ScoringContext,
): OwnershipEntry[] {
  return differences.flatMap((difference) => {
    const { playerId } = difference;
    const player = context.playersById.get(playerId);
    if (!player) return [];
    const hasScore = hasPoints(context.scoresByPlayerId.get(playerId));
    const isMatchOver = isPlayerMatchOver(player, context);
    const kickoffAt = context.matchesByClubId.get(player.clubId)?.kickoffAt ?? null;
    return {
      ...difference,
      player,
      isCaptain: playerId === user.captainId && context.captainFactor !== 1,
      isMatchOver,
      kickoffAt: hasScore || isMatchOver ? null : kickoffAt,
    };
  });
}

/** The players who can still score keep their order by weight; the others follow, by impact. */
function sortEntries(entries: OwnershipEntry[]): OwnershipEntry[] {
  const finishedEntries = entries
    .filter(({ isMatchOver }) => isMatchOver)
    .sort((first, second) => Math.abs(second.netPoints) - Math.abs(first.netPoints));
  return [...entries.filter(({ isMatchOver }) => !isMatchOver), ...finishedEntries];
}

/** Compares the user with the rest of a live table. Null without the user's lineup or any rival's. */
export function analyzeRivals(
  { rows, userRow, ranksWithBench }: StandingsTable,
  teamRounds: TeamRounds,
): RivalAnalysis | null {
  if (userRow === null) return null;
  const { context } = teamRounds;
  const selectionsByTeamId = indexSelections(teamRounds, ranksWithBench);
  const user = selectionsByTeamId.get(userRow.teamId);
  const rivals = [...selectionsByTeamId.values()].filter((selection) => selection !== user);
  if (!user || rivals.length === 0) return null;

  const { differences, ...totals } = computeOwnershipDifferences(user, rivals, context);
  const entries = sortEntries(buildEntries(differences, user, context));
  return {
    ...totals,
    ...computeAdjacentPointDifferences({
      userTeamId: userRow.teamId,
      standings: rows,
      selectionsByTeamId,
      context,
    }),
    userRow,
    countedRivalCount: rivals.length,
    positiveEntries: entries.filter(({ weightDifference }) => weightDifference > 0),
    negativeEntries: entries.filter(({ weightDifference }) => weightDifference < 0),
  };
}
