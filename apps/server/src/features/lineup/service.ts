import type { LineupResponse } from '@parciometro/contract';
import {
  computeBalance,
  findPlayers,
  indexByPlayerId,
  validateLineup,
  type LineupDraft,
  type Locale,
  type MarketStatus,
} from '@parciometro/domain';
import type { AccountClient } from '../../game/account/accountClient';
import type { OwnLineup } from '../../game/account/lineupMappers';
import { waitForGame } from '../../game/responseTimeout';
import { ApiError } from '../../shared/apiError';
import type { AccountSession } from '../auth/sessionMiddleware';
import type { PlayerMarket } from '../players/service';
import type { LiveRound } from '../scores/liveRound';
import { formatRefusal, type Refusal } from './refusalMessages';

export interface LineupDependencies {
  accountClient: AccountClient;
  liveRound: LiveRound;
  playerMarket: PlayerMarket;
}

function buildResponse(lineup: OwnLineup, { season, round }: MarketStatus): LineupResponse {
  const context = { playersById: indexByPlayerId(lineup.players), budget: lineup.budget };
  return { ...lineup, season, round, balance: computeBalance(lineup, context) };
}

function createRefusalError(refusal: Refusal, locale: Locale): ApiError {
  return new ApiError('lineup_refused', formatRefusal(refusal, locale));
}

function assertMarketOpen({ status }: MarketStatus, locale: Locale): void {
  if (status === 'maintenance') throw new ApiError('maintenance', 'The game is under maintenance');
  if (status !== 'open') throw createRefusalError({ type: 'marketClosed' }, locale);
}

/** Never cached: the phone reads it to learn the outcome of a save that timed out. */
export async function readLineup(
  { accountClient, liveRound }: LineupDependencies,
  session: AccountSession,
): Promise<LineupResponse> {
  const lineup = await waitForGame(session.callGame(accountClient.fetchOwnLineup, 'interactive'));
  return buildResponse(lineup, liveRound.requireState().market);
}

/** A save that fails or times out is not sent again, since the game may have stored it. */
export async function saveLineup(
  { accountClient, liveRound, playerMarket }: LineupDependencies,
  session: AccountSession,
  draft: LineupDraft,
  locale: Locale,
): Promise<LineupResponse> {
  const { market } = liveRound.requireState();
  assertMarketOpen(market, locale);
  // The timeout keeps a save from starting after the phone has reported it as not saved.
  const [{ budget }, { players: marketPlayers }] = await waitForGame(
    Promise.all([session.callGame(accountClient.fetchOwnLineup, 'urgent'), playerMarket.load()]),
  );
  const context = { playersById: indexByPlayerId(marketPlayers), budget };
  const [problem] = validateLineup(draft, context);
  if (problem) throw createRefusalError(problem, locale);

  const players = findPlayers([...draft.lineup, ...draft.reserves], context);
  const lineup = { ...draft, budget, players };
  await session.callGame((caller) => accountClient.saveLineup(lineup, caller), 'urgent');
  return buildResponse(lineup, market);
}
