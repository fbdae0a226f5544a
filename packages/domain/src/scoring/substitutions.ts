import { subtractDecimals } from '../decimal';
import type { LineupSelection, Player } from '../model';
import { computeStarterPoints, type StarterSelection } from './livePoints';
import {
  findPlayers,
  getPlayerPoints,
  hasPlayerPlayed,
  isPlayerMatchOver,
  type ScoringContext,
} from './scoringContext';

export interface Substitution {
  starterId: number;
  reserveId: number;
  reason: 'starterDidNotPlay' | 'luxuryReserveScoredMore';
  /** The reserve replaces the captain, and so becomes the captain. */
  inheritsCaptaincy: boolean;
  /** What the substitution adds to the team's total. */
  pointsChange: number;
}

type Replacement = Pick<Substitution, 'starterId' | 'reason'>;

/** The starter with the fewest points; on a tie the captain, else the first in the lineup. */
function findLowestScorer(
  starters: Player[],
  captainId: number | null,
  context: ScoringContext,
): Player | undefined {
  const lowestPoints = Math.min(
    ...starters.map(({ playerId }) => getPlayerPoints(playerId, context)),
  );
  const tiedStarters = starters.filter(
    ({ playerId }) => getPlayerPoints(playerId, context) === lowestPoints,
  );
  return selectCaptainOrFirst(tiedStarters, captainId);
}

function selectCaptainOrFirst(starters: Player[], captainId: number | null): Player | undefined {
  return starters.find(({ playerId }) => playerId === captainId) ?? starters[0];
}

/** A reserve with positive points replaces a starter whose match ended without him. */
function findBenchReplacement(
  reserve: Player,
  starters: Player[],
  selection: LineupSelection,
  context: ScoringContext,
): Replacement | null {
  const absentStarters = starters.filter(
    (starter) => isPlayerMatchOver(starter, context) && !hasPlayerPlayed(starter.playerId, context),
  );
  const starter = selectCaptainOrFirst(absentStarters, selection.captainId);
  if (!starter || getPlayerPoints(reserve.playerId, context) <= 0) return null;
  return { starterId: starter.playerId, reason: 'starterDidNotPlay' };
}

/** Once all `starters` have played to the end, the luxury reserve replaces one that he outscored. */
function findLuxuryReplacement(
  reserve: Player,
  starters: Player[],
  selection: LineupSelection,
  context: ScoringContext,
): Replacement | null {
  if (reserve.playerId !== selection.luxuryReserveId) return null;
  const haveAllFinished = starters.every(
    (starter) => isPlayerMatchOver(starter, context) && hasPlayerPlayed(starter.playerId, context),
  );
  const starter = findLowestScorer(starters, selection.captainId, context);
  if (!haveAllFinished || !starter) return null;
  if (getPlayerPoints(reserve.playerId, context) <= getPlayerPoints(starter.playerId, context))
    return null;
  return { starterId: starter.playerId, reason: 'luxuryReserveScoredMore' };
}

function buildSubstitution(
  { starterId, reason }: Replacement,
  reserveId: number,
  captainId: number | null,
  context: ScoringContext,
): Substitution {
  const inheritsCaptaincy = starterId === captainId;
  const pointsChange = subtractDecimals(
    computeStarterPoints(reserveId, inheritsCaptaincy ? reserveId : null, context),
    computeStarterPoints(starterId, captainId, context),
  );
  return { starterId, reserveId, reason, inheritsCaptaincy, pointsChange };
}

/**
 * The substitutions that the game would make on the current scores. `selection` is a lineup as
 * saved, with at most one reserve per position: a final lineup already includes them.
 */
export function projectSubstitutions(
  selection: LineupSelection,
  context: ScoringContext,
): Substitution[] {
  const allStarters = findPlayers(selection.lineup, context);
  return findPlayers(selection.reserves, context)
    .filter((reserve) => hasPlayerPlayed(reserve.playerId, context))
    .flatMap((reserve) => {
      const starters = allStarters.filter(({ position }) => position === reserve.position);
      const replacement =
        findBenchReplacement(reserve, starters, selection, context) ??
        findLuxuryReplacement(reserve, starters, selection, context);
      return replacement
        ? [buildSubstitution(replacement, reserve.playerId, selection.captainId, context)]
        : [];
    });
}

export function applySubstitutions(
  { lineup, captainId }: StarterSelection,
  substitutions: readonly Substitution[],
): StarterSelection {
  const replacePlayer = (playerId: number): number =>
    substitutions.find(({ starterId }) => starterId === playerId)?.reserveId ?? playerId;
  return {
    lineup: lineup.map(replacePlayer),
    captainId: captainId === null ? null : replacePlayer(captainId),
  };
}
