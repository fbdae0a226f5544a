import { multiplyDecimal, subtractDecimals, sumDecimals } from '../decimal';
import type { LineupSelection } from '../model';
import {
  computeLivePoints,
  computeStarterPoints,
  findPlayers,
  hasPlayerPlayed,
  SCOUT_POINTS,
  type ScoringContext,
} from '../scoring';
import type { ScoreCorrection } from './scoreCorrection';

export interface ScoredLineup {
  selection: LineupSelection;
  context: ScoringContext;
}

function getCountedPoints(playerId: number, { selection, context }: ScoredLineup): number {
  return computeStarterPoints(playerId, selection.captainId, context);
}

function computeRemainder(pointsChange: number, corrections: ScoreCorrection[]): number {
  return subtractDecimals(
    pointsChange,
    sumDecimals(corrections.map((correction) => correction.pointsChange)),
  );
}

function findPlayerCorrections(
  playerId: number,
  partial: ScoredLineup,
  official: ScoredLineup,
): ScoreCorrection[] {
  const partialScouts = partial.context.scoresByPlayerId.get(playerId)?.scouts ?? {};
  const officialScouts = official.context.scoresByPlayerId.get(playerId)?.scouts ?? {};
  const factor = playerId === official.selection.captainId ? official.context.captainFactor : 1;
  const scoutCorrections = Object.entries(SCOUT_POINTS).map(
    ([scout, scoutPoints]): ScoreCorrection => {
      const countChange = (officialScouts[scout] ?? 0) - (partialScouts[scout] ?? 0);
      const pointsChange = multiplyDecimal(scoutPoints, countChange * factor);
      return { type: 'scoutRevised', playerId, scout, countChange, pointsChange };
    },
  );
  const totalChange = subtractDecimals(
    getCountedPoints(playerId, official),
    getCountedPoints(playerId, partial),
  );
  return [
    ...scoutCorrections,
    {
      type: 'pointsRevised',
      playerId,
      pointsChange: computeRemainder(totalChange, scoutCorrections),
    },
  ];
}

function findSubstitutionCorrections(
  partial: ScoredLineup,
  official: ScoredLineup,
): ScoreCorrection[] {
  const savedIds = partial.selection.lineup;
  const officialIds = official.selection.lineup;
  const replacedStarters = findPlayers(
    savedIds.filter((id) => !officialIds.includes(id)),
    partial.context,
  );
  const enteredReserves = findPlayers(
    officialIds.filter((id) => !savedIds.includes(id)),
    official.context,
  );
  return enteredReserves.flatMap((reserve): ScoreCorrection[] => {
    const starter = replacedStarters.find(({ position }) => position === reserve.position);
    if (!starter || !partial.selection.reserves.includes(reserve.playerId)) return [];
    return [
      {
        type: 'substitution',
        starterId: starter.playerId,
        reserveId: reserve.playerId,
        isLuxuryReserve:
          reserve.playerId === partial.selection.luxuryReserveId &&
          hasPlayerPlayed(starter.playerId, partial.context),
        pointsChange: subtractDecimals(
          getCountedPoints(reserve.playerId, official),
          getCountedPoints(starter.playerId, partial),
        ),
      },
    ];
  });
}

/**
 * Explains `finalPoints` from the last partial: the lineup as saved on the last live scores.
 * The corrections' `pointsChange` values add up to the difference.
 */
export function findScoreCorrections(
  partial: ScoredLineup,
  official: ScoredLineup,
  finalPoints: number,
): ScoreCorrection[] {
  const keptIds = partial.selection.lineup.filter((id) => official.selection.lineup.includes(id));
  const corrections = [
    ...findSubstitutionCorrections(partial, official),
    ...keptIds.flatMap((playerId) => findPlayerCorrections(playerId, partial, official)),
  ];
  const totalChange = subtractDecimals(
    finalPoints,
    computeLivePoints(partial.selection, partial.context),
  );
  const adjustment: ScoreCorrection = {
    type: 'totalAdjusted',
    pointsChange: computeRemainder(totalChange, corrections),
  };
  return [...corrections, adjustment].filter(({ pointsChange }) => pointsChange !== 0);
}
