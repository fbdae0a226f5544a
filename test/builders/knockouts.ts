import {
  createKnockout,
  type KnockoutDefinition,
  type KnockoutLeague,
  type MarketStatus,
  type TeamRound,
} from '@parciometro/domain';
import { buildMarketStatus } from './market';
import { buildTeam, buildTeamRound } from './teams';

/** A pending knockout from round 24, whose team ids equal their seeds. */
export function buildKnockout(overrides: Partial<KnockoutDefinition> = {}): KnockoutLeague {
  const size = overrides.size ?? 4;
  return createKnockout({
    id: '00000000-0000-4000-8000-000000000001',
    name: 'Knockout 1',
    size,
    season: 2026,
    startRound: 24,
    createdAt: '2026-08-01T12:00:00.000Z',
    teams: Array.from({ length: size }, (_, index) => buildTeam({ teamId: index + 1 })),
    ...overrides,
  });
}

/** The official results of `round`, one for each key of `finalPointsByTeamId`. */
export function buildRoundResults(
  round: number,
  finalPointsByTeamId: Record<number, number>,
  overrides: Partial<TeamRound> = {},
): TeamRound[] {
  return Object.entries(finalPointsByTeamId).map(([teamId, finalPoints]) =>
    buildTeamRound({
      teamId: Number(teamId),
      round,
      isFinal: true,
      finalPoints,
      scores: [],
      ...overrides,
    }),
  );
}

/** The open market that follows the final `round`. */
export function buildMarketAfterRound(round: number): MarketStatus {
  return buildMarketStatus({
    round: round + 1,
    status: 'open',
    lastFinalRound: round,
    closesAt: '2026-12-01T18:59:00.000Z',
  });
}
