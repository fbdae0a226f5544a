import type { CorrectionsResponse, TeamRoundResponse } from '@parciometro/contract';
import {
  computeLivePoints,
  createScoringContext,
  findPlayers,
  findScoreCorrections,
  resolveScoringContext,
  type LineupSelection,
  type ScoreCorrection,
} from '@parciometro/domain';
import { isSubset, uniq } from 'es-toolkit';
import type { Database } from '../../shared/database';
import { readSnapshot } from '../scores/repository';
import { readTeamRecords } from './repository';

function listPlayerIds(correction: ScoreCorrection): number[] {
  if (correction.type === 'substitution') return [correction.starterId, correction.reserveId];
  return correction.type === 'totalAdjusted' ? [] : [correction.playerId];
}

/** False for the previous round's lineup, read just after the deadline and never again. */
function isSourceOf(saved: LineupSelection, official: LineupSelection): boolean {
  return isSubset([...saved.lineup, ...saved.reserves], official.lineup);
}

/** Compares an official result with the stored lineup on the round's last live snapshot. */
export async function loadCorrections(
  database: Database,
  official: TeamRoundResponse,
  captainFactor: number,
): Promise<CorrectionsResponse> {
  const { finalPoints } = official;
  const unexplained = { partialPoints: null, finalPoints, corrections: [], players: [] };
  if (finalPoints === null) return unexplained;

  const [[saved], stored] = await Promise.all([
    readTeamRecords(database, [{ ...official, isFinal: false }]),
    readSnapshot(database, official),
  ]);
  if (!saved || !isSourceOf(saved.teamRound, official)) return unexplained;
  if (!stored || stored.snapshot.scores.length === 0) return unexplained;

  const context = createScoringContext({
    ...stored.snapshot,
    players: saved.players,
    captainFactor,
  });
  const corrections = findScoreCorrections(
    { selection: saved.teamRound, context },
    { selection: official, context: resolveScoringContext([official], context) },
    finalPoints,
  );
  return {
    partialPoints: computeLivePoints(saved.teamRound, context),
    finalPoints,
    corrections,
    players: findPlayers(uniq(corrections.flatMap(listPlayerIds)), context),
  };
}
