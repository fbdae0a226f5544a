import { sumDecimals } from '../decimal';
import { POSITIONS, type Position } from '../model';
import type { LineupEntry } from '../scoring';

/** Two differing starters of one position. A side is null where the formations differ. */
export interface DifferingPair {
  position: Position;
  own: LineupEntry | null;
  opponent: LineupEntry | null;
}

export interface LineupComparison {
  common: LineupEntry[];
  commonPoints: number;
  differingPairs: DifferingPair[];
  /** Minus `opponentDifferingPoints`, this is the gap between the two totals. */
  ownDifferingPoints: number;
  opponentDifferingPoints: number;
}

function findCounterpart(
  entry: LineupEntry,
  others: readonly LineupEntry[],
): LineupEntry | undefined {
  return others.find(({ player }) => player.playerId === entry.player.playerId);
}

/** A player who is captain on one side only is not common. */
function isCommon(entry: LineupEntry, others: readonly LineupEntry[]): boolean {
  return findCounterpart(entry, others)?.isCaptain === entry.isCaptain;
}

/** Players of both sides come first, by id, so that each is paired with himself. */
function listDiffering(
  entries: readonly LineupEntry[],
  others: readonly LineupEntry[],
): LineupEntry[] {
  const differing = entries.filter((entry) => !isCommon(entry, others));
  return [
    ...differing
      .filter((entry) => findCounterpart(entry, others))
      .sort((first, second) => first.player.playerId - second.player.playerId),
    ...differing.filter((entry) => !findCounterpart(entry, others)),
  ];
}

function pairByPosition(own: LineupEntry[], opponent: LineupEntry[]): DifferingPair[] {
  return POSITIONS.flatMap((position) => {
    const ownEntries = own.filter(({ player }) => player.position === position);
    const opponentEntries = opponent.filter(({ player }) => player.position === position);
    return Array.from(
      { length: Math.max(ownEntries.length, opponentEntries.length) },
      (_, index) => ({
        position,
        own: ownEntries[index] ?? null,
        opponent: opponentEntries[index] ?? null,
      }),
    );
  });
}

function sumPoints(entries: LineupEntry[]): number {
  return sumDecimals(entries.map(({ countedPoints }) => countedPoints ?? 0));
}

export function compareLineups(
  ownStarters: readonly LineupEntry[],
  opponentStarters: readonly LineupEntry[],
): LineupComparison {
  const common = ownStarters.filter((entry) => isCommon(entry, opponentStarters));
  const ownDiffering = listDiffering(ownStarters, opponentStarters);
  const opponentDiffering = listDiffering(opponentStarters, ownStarters);
  return {
    common,
    commonPoints: sumPoints(common),
    differingPairs: pairByPosition(ownDiffering, opponentDiffering),
    ownDifferingPoints: sumPoints(ownDiffering),
    opponentDifferingPoints: sumPoints(opponentDiffering),
  };
}
