import { sumBy } from 'es-toolkit';
import { CAPTAIN_FACTOR, INITIAL_BUDGET_HUNDREDTHS } from '../data/gameRules';
import {
  FIXED_TEAM_NAMES,
  OWNER_FIRST_NAMES,
  SURNAMES,
  TEAM_IDS,
  TEAM_NAME_ORIGINS,
  TEAM_NAME_PREFIXES,
  TEAM_NAME_SUFFIXES,
} from '../data/names';
import { generateLineup } from './generateLineup';
import { createRandom, pickItem } from './random';
import { getPoints, getStats } from './scoring';
import { applySubstitutions } from './substitutions';
import type { Game, Lineup, Round, RoundResult, TeamResult } from './types';

export function hasTeam(game: Game, teamId: number): boolean {
  return teamId >= 1 && teamId <= game.teamCount;
}

export function getTeamNames(teamId: number): { name: string; ownerName: string } {
  const random = createRandom('team', teamId);
  const pickName = (...parts: string[][]): string =>
    parts.map((words) => pickItem(random, words)).join(' ');
  const [name, ownerName] = FIXED_TEAM_NAMES[teamId - 1] ?? [
    pickName(TEAM_NAME_PREFIXES, TEAM_NAME_ORIGINS, TEAM_NAME_SUFFIXES),
    pickName(OWNER_FIRST_NAMES, SURNAMES),
  ];
  return { name, ownerName };
}

function computeCaptainBonus(round: Round, lineup: Lineup): number {
  return getPoints(round, lineup.captain) * (CAPTAIN_FACTOR - 1);
}

export function computeLineupPoints(round: Round, lineup: Lineup): number {
  return (
    sumBy(lineup.starters, (player) => getPoints(round, player)) +
    computeCaptainBonus(round, lineup)
  );
}

export function getLatestValue(results: TeamResult[]): number {
  return results.at(-1)?.value ?? INITIAL_BUDGET_HUNDREDTHS;
}

function resolveLineup(game: Game, teamId: number, round: Round, budget: number): Lineup | null {
  if (teamId === TEAM_IDS.noLineup) {
    return null;
  }
  const random = createRandom(game.seed, 'lineup', game.season, round.number, teamId);
  return round.savedLineups.get(teamId) ?? generateLineup(random, round, budget);
}

function computeTeamResult(
  round: Round,
  { stats }: RoundResult,
  savedLineup: Lineup | null,
  budget: number,
): TeamResult {
  if (!savedLineup) {
    return { points: null, captainBonus: 0, value: budget, valueChange: 0 };
  }
  const lineup = applySubstitutions(round, savedLineup);
  const valueChange = sumBy(lineup.starters, (player) => getStats(stats, player).priceChange);
  return {
    points: computeLineupPoints(round, lineup),
    captainBonus: computeCaptainBonus(round, lineup),
    value: budget + valueChange,
    valueChange,
  };
}

/** Returns the team's result in each consolidated round, from round 1. */
export function listTeamResults(game: Game, teamId: number): TeamResult[] {
  const results = game.teamResults.get(teamId) ?? [];
  game.teamResults.set(teamId, results);
  for (const round of game.rounds.slice(results.length)) {
    if (round.result) {
      const budget = getLatestValue(results);
      const lineup = resolveLineup(game, teamId, round, budget);
      results.push(computeTeamResult(round, round.result, lineup, budget));
    }
  }
  return results;
}

export function getBudget(game: Game, teamId: number, round: Round): number {
  return getLatestValue(listTeamResults(game, teamId).slice(0, round.number - 1));
}

/** Returns the lineup before substitutions, or null for a team without one. */
export function getSavedLineup(game: Game, teamId: number, round: Round): Lineup | null {
  return resolveLineup(game, teamId, round, getBudget(game, teamId, round));
}
