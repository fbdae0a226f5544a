import type { LiveSnapshot, MarketStatus } from '@parciometro/domain';

/** Round 24 of 2026, in progress. */
export function buildMarketStatus(overrides: Partial<MarketStatus> = {}): MarketStatus {
  return {
    season: 2026,
    round: 24,
    status: 'closed',
    closesAt: '2026-08-22T18:59:00.000Z',
    fetchedAt: '2026-08-23T20:22:00.000Z',
    lastFinalRound: 23,
    roundCount: 38,
    captainFactor: 1.5,
    isFirstRoundOfMonth: false,
    ...overrides,
  };
}

export function buildSnapshot(overrides: Partial<LiveSnapshot> = {}): LiveSnapshot {
  return {
    season: 2026,
    round: 24,
    marketStatus: 'closed',
    snapshotVersion: 1,
    updatedAt: '2026-08-23T20:22:00.000Z',
    staleSince: null,
    scores: [],
    matches: [],
    ...overrides,
  };
}
