import type { TeamHistoryResponse } from '@parciometro/contract';
import type { MarketStatus } from '@parciometro/domain';
import { pick, range } from 'es-toolkit';
import { createTimeoutError, RESPONSE_TIMEOUT_MS } from '../../game/responseTimeout';
import type { RecordLoader } from './recordLoader';
import type { TeamRequest } from './teamRoundService';

/** Fails if the game fails to send a round. The others are stored, so a retry requests only it. */
export async function loadTeamHistory(
  loadRecords: RecordLoader,
  market: MarketStatus,
  { teamId, clientAddress }: TeamRequest,
): Promise<TeamHistoryResponse> {
  const finalRounds = range(1, (market.lastFinalRound ?? 0) + 1);
  const keys = finalRounds.map((round) => ({
    teamId,
    season: market.season,
    round,
    isFinal: true,
  }));
  const results = await loadRecords(keys, market, {
    clientAddress,
    priority: 'bulk',
    timeoutMs: RESPONSE_TIMEOUT_MS,
  });

  const records = results.flatMap(({ record }) => record ?? []);
  // The game has no record of the rounds before a team was created.
  const failure = results.find(({ record, error }) => !record && error?.code !== 'team_not_found');
  if (failure) throw failure.error ?? createTimeoutError();
  return records.map(({ teamRound }) =>
    pick(teamRound, ['round', 'finalPoints', 'value', 'valueChange']),
  );
}
