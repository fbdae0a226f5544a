import type { PlayersResponse } from '@parciometro/contract';
import type { Team } from '@parciometro/domain';
import type * as z from 'zod';
import { ApiError } from '../shared/apiError';
import { parseGameBody } from './fields';
import { gameMarketSchema, type GameMarket } from './mappers/market';
import { gameMatchesSchema, type GameMatches } from './mappers/matches';
import { gamePlayerMarketSchema } from './mappers/players';
import { gameScoresSchema, type GameScores } from './mappers/scores';
import { mapTeamRecord, type TeamRecord, type TeamRoundKey } from './mappers/teamRound';
import { gameTeamSearchSchema } from './mappers/teams';
import {
  MARKET_STATUS_PATH,
  type GameCaller,
  type GameResponse,
  type GameTransport,
} from './transport';

/** The game's routes that need no account. */
export interface GameClient extends Pick<GameTransport, 'raisePriority'> {
  fetchMarket: () => Promise<GameMarket>;
  /** Null while the game has no live scores. */
  fetchScores: () => Promise<GameScores | null>;
  fetchMatches: () => Promise<GameMatches>;
  fetchPlayerMarket: () => Promise<PlayersResponse>;
  searchTeams: (text: string, caller: GameCaller) => Promise<Team[]>;
  fetchTeamRecord: (key: TeamRoundKey, caller: GameCaller) => Promise<TeamRecord>;
}

function getSuccessBody({ status, body }: GameResponse, path: string): unknown {
  if (status < 300) return body;
  throw new ApiError('game_unavailable', `The game responded to ${path} with status ${status}`);
}

function parseResponse<Output>(
  schema: z.ZodType<Output>,
  response: GameResponse,
  path: string,
): Output {
  return parseGameBody(schema, getSuccessBody(response, path), path);
}

export function createGameClient(transport: Omit<GameTransport, 'close'>): GameClient {
  async function fetchSharedResource<Output>(
    path: string,
    schema: z.ZodType<Output>,
  ): Promise<Output> {
    return parseResponse(schema, await transport.send({ path, priority: 'shared' }), path);
  }

  async function fetchScores(): Promise<GameScores | null> {
    const path = '/atletas/pontuados';
    const response = await transport.send({ path, priority: 'shared' });
    return response.status === 404 ? null : parseResponse(gameScoresSchema, response, path);
  }

  async function searchTeams(text: string, caller: GameCaller): Promise<Team[]> {
    const path = '/times';
    const response = await transport.send({ ...caller, path, searchParams: { q: text } });
    // The 404 of an unknown route is plain text.
    const hasNoMatch = response.status === 404 && response.body !== undefined;
    return hasNoMatch ? [] : parseResponse(gameTeamSearchSchema, response, path);
  }

  async function fetchTeamRecord(key: TeamRoundKey, caller: GameCaller): Promise<TeamRecord> {
    const path = `/time/id/${key.teamId}/${key.round}`;
    const response = await transport.send({ ...caller, path });
    if (response.status === 404) {
      throw new ApiError('team_not_found', `No team ${key.teamId} in round ${key.round}`);
    }
    return mapTeamRecord(getSuccessBody(response, path), key);
  }

  return {
    fetchMarket: () => fetchSharedResource(MARKET_STATUS_PATH, gameMarketSchema),
    fetchMatches: () => fetchSharedResource('/partidas', gameMatchesSchema),
    fetchPlayerMarket: () => fetchSharedResource('/atletas/mercado', gamePlayerMarketSchema),
    fetchScores,
    searchTeams,
    fetchTeamRecord,
    raisePriority: transport.raisePriority,
  };
}
