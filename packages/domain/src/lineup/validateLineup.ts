import { POSITIONS, STARTER_COUNT, type LineupDraft, type Position } from '../model';
import { findPlayers } from '../scoring';
import { FORMATION_SLOT_COUNTS, listBenchPositions } from './formationSlots';
import {
  computeBalance,
  computeMaxReservePrice,
  findPlayersByPosition,
  type LineupContext,
} from './lineupContext';

export type LineupProblem =
  | { type: 'unknownPlayer'; playerId: number }
  | { type: 'duplicatePlayer'; playerId: number }
  | { type: 'overBudget'; excess: number }
  /** `position` has more starters than the formation has slots. */
  | { type: 'wrongFormation'; position: Position }
  | { type: 'incomplete'; emptySlotCount: number }
  /** Also when `captainId` is not a starter. */
  | { type: 'noCaptain' }
  | { type: 'coachAsCaptain' }
  /** The bench has no slot for this reserve's position, or an earlier reserve occupies it. */
  | { type: 'invalidBench'; playerId: number }
  | { type: 'reserveTooExpensive'; playerId: number; maxPrice: number }
  | { type: 'invalidLuxuryReserve' };

function validatePlayerIds(draft: LineupDraft, context: LineupContext): LineupProblem[] {
  const playerIds = [...draft.lineup, ...draft.reserves];
  return playerIds.flatMap((playerId, index): LineupProblem[] => {
    if (!context.playersById.has(playerId)) return [{ type: 'unknownPlayer', playerId }];
    return playerIds.indexOf(playerId) < index ? [{ type: 'duplicatePlayer', playerId }] : [];
  });
}

function validateBudget(draft: LineupDraft, context: LineupContext): LineupProblem[] {
  const balance = computeBalance(draft, context);
  return balance < 0 ? [{ type: 'overBudget', excess: -balance }] : [];
}

function validateSlots(draft: LineupDraft, context: LineupContext): LineupProblem[] {
  const slotCounts = FORMATION_SLOT_COUNTS[draft.formation];
  const overfilledPosition = POSITIONS.find(
    (position) =>
      findPlayersByPosition(draft.lineup, position, context).length > slotCounts[position],
  );
  if (overfilledPosition) return [{ type: 'wrongFormation', position: overfilledPosition }];
  const emptySlotCount = STARTER_COUNT - draft.lineup.length;
  return emptySlotCount > 0 ? [{ type: 'incomplete', emptySlotCount }] : [];
}

function validateCaptain(
  { captainId, lineup }: LineupDraft,
  context: LineupContext,
): LineupProblem[] {
  if (captainId === null || !lineup.includes(captainId)) return [{ type: 'noCaptain' }];
  const isCoach = context.playersById.get(captainId)?.position === 'COACH';
  return isCoach ? [{ type: 'coachAsCaptain' }] : [];
}

function validateBench(draft: LineupDraft, context: LineupContext): LineupProblem[] {
  const emptyPositions = new Set(listBenchPositions(draft.formation));
  const problems: LineupProblem[] = [];
  for (const { playerId, position, price } of findPlayers(draft.reserves, context)) {
    const maxPrice = computeMaxReservePrice(draft, position, context);
    if (!emptyPositions.has(position)) {
      problems.push({ type: 'invalidBench', playerId });
    } else if (maxPrice !== null && price > maxPrice) {
      problems.push({ type: 'reserveTooExpensive', playerId, maxPrice });
    }
    emptyPositions.delete(position);
  }
  return problems;
}

function validateLuxuryReserve({ luxuryReserveId, reserves }: LineupDraft): LineupProblem[] {
  const isValid = luxuryReserveId === null || reserves.includes(luxuryReserveId);
  return isValid ? [] : [{ type: 'invalidLuxuryReserve' }];
}

/** The rules of the game that `draft` breaks, the one to fix first at index 0. */
export function validateLineup(draft: LineupDraft, context: LineupContext): LineupProblem[] {
  const idProblems = validatePlayerIds(draft, context);
  if (idProblems.length > 0) return idProblems;
  return [
    ...validateBudget(draft, context),
    ...validateSlots(draft, context),
    ...validateCaptain(draft, context),
    ...validateBench(draft, context),
    ...validateLuxuryReserve(draft),
  ];
}
