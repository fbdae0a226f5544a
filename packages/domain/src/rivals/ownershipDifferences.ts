import {
  divideDecimal,
  fromHundredths,
  subtractDecimals,
  sumDecimals,
  toHundredths,
} from '../decimal';
import {
  computeLivePoints,
  computeStarterPoints,
  type ScoringContext,
  type StarterSelection,
} from '../scoring';
import { getPlayerWeight } from './playerWeight';

export interface OwnershipDifference {
  playerId: number;
  /** The player's weight in the user's team minus his mean weight among the rivals. */
  weightDifference: number;
  /** How many rivals field him. */
  rivalCount: number;
  /** What he has added to the user's lead over the rivals' mean. */
  netPoints: number;
}

export interface OwnershipSummary {
  /** Every starter of any team, by the size of `weightDifference`, largest first. */
  differences: OwnershipDifference[];
  rivalMeanPoints: number;
  /** The user's points minus `rivalMeanPoints`: the sum of all `netPoints`. */
  leadPoints: number;
}

/** One player's differences between the user and each rival, summed over the rivals. */
interface PlayerTotals {
  playerId: number;
  rivalCount: number;
  weightHundredths: number;
  pointsHundredths: number;
}

function sumPlayerDifferences(
  user: StarterSelection,
  rivals: readonly StarterSelection[],
  context: ScoringContext,
): PlayerTotals[] {
  const totalsByPlayerId = new Map<number, PlayerTotals>();

  function addStarter(playerId: number, team: StarterSelection, multiplier: number): PlayerTotals {
    const totals = totalsByPlayerId.get(playerId) ?? {
      playerId,
      rivalCount: 0,
      weightHundredths: 0,
      pointsHundredths: 0,
    };
    const points = computeStarterPoints(playerId, team.captainId, context);
    totals.weightHundredths += multiplier * toHundredths(getPlayerWeight(playerId, team, context));
    totals.pointsHundredths += multiplier * toHundredths(points);
    totalsByPlayerId.set(playerId, totals);
    return totals;
  }

  for (const playerId of user.lineup) addStarter(playerId, user, rivals.length);
  for (const rival of rivals) {
    for (const playerId of rival.lineup) addStarter(playerId, rival, -1).rivalCount += 1;
  }
  return [...totalsByPlayerId.values()];
}

/** Rounds `values` to integers that add up to `total`, by the largest remainder method. */
function roundToTotal(values: readonly number[], total: number): number[] {
  const shortfall = total - values.reduce((sum, value) => sum + Math.floor(value), 0);
  const roundedUpIndexes = new Set(
    values
      .map((value, index) => ({ index, remainder: value - Math.floor(value) }))
      .sort((first, second) => second.remainder - first.remainder || first.index - second.index)
      .slice(0, shortfall)
      .map(({ index }) => index),
  );
  return values.map((value, index) => Math.floor(value) + (roundedUpIndexes.has(index) ? 1 : 0));
}

function compareDifferences(first: OwnershipDifference, second: OwnershipDifference): number {
  return (
    Math.abs(second.weightDifference) - Math.abs(first.weightDifference) ||
    first.playerId - second.playerId
  );
}

/** Splits the user's lead over the rivals' mean among the players that cause it. */
export function computeOwnershipDifferences(
  user: StarterSelection,
  rivals: readonly StarterSelection[],
  context: ScoringContext,
): OwnershipSummary {
  if (rivals.length === 0) throw new RangeError('rivals.length must be at least 1, received 0');
  const rivalPoints = sumDecimals(rivals.map((rival) => computeLivePoints(rival, context)));
  const rivalMeanPoints = divideDecimal(rivalPoints, rivals.length);
  const leadPoints = subtractDecimals(computeLivePoints(user, context), rivalMeanPoints);

  const playerTotals = sumPlayerDifferences(user, rivals, context);
  const netHundredths = roundToTotal(
    playerTotals.map(({ pointsHundredths }) => pointsHundredths / rivals.length),
    toHundredths(leadPoints),
  );
  const differences = playerTotals.map(({ playerId, rivalCount, weightHundredths }, index) => ({
    playerId,
    rivalCount,
    weightDifference: fromHundredths(weightHundredths) / rivals.length,
    netPoints: fromHundredths(netHundredths[index] ?? 0),
  }));
  return { differences: differences.sort(compareDifferences), rivalMeanPoints, leadPoints };
}
