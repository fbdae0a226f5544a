import type { StandingFilter, Team } from '@parciometro/domain';
import * as z from 'zod';
import { ApiError } from '../../shared/apiError';
import type { Config } from '../../shared/config';
import { parseGameBody } from '../fields';
import { gameTeamSchema } from '../mappers/teams';
import type { GameCaller, GameRequest, GameResponse, GameTransport } from '../transport';
import { buildAuthHeaders, NO_REDIRECT, type GameCredentials } from './credentials';
import {
  GAME_FILTER_KEYS,
  gameLeaguePageSchema,
  gameLeaguesSchema,
  type LeaguePage,
  type LeagueSummary,
} from './leagueMappers';
import {
  assertSaveConfirmed,
  buildSaveRequestBody,
  gameOwnLineupSchema,
  type OwnLineup,
} from './lineupMappers';

const OWN_TEAM_PATH = '/auth/time';

const ownTeamSchema = z.object({ time: gameTeamSchema.nullable() });

export interface AccountCaller extends GameCaller {
  credentials: GameCredentials;
}

export interface LeaguePageQuery {
  leagueId: string;
  orderBy: StandingFilter;
  page: number;
}

/** Every request throws `unauthorized` if the game refuses the caller's credentials. */
export interface AccountClient {
  fetchOwnTeam: (caller: AccountCaller) => Promise<Team>;
  fetchOwnLineup: (caller: AccountCaller) => Promise<OwnLineup>;
  saveLineup: (lineup: OwnLineup, caller: AccountCaller) => Promise<void>;
  fetchLeagues: (caller: AccountCaller) => Promise<LeagueSummary[]>;
  fetchLeaguePage: (query: LeaguePageQuery, caller: AccountCaller) => Promise<LeaguePage>;
}

interface AccountClientDependencies {
  config: Pick<Config, 'gameWebLoginUrl'>;
  transport: Pick<GameTransport, 'send'>;
}

type AccountRequest = { path: string } & Pick<GameRequest, 'method' | 'searchParams' | 'json'>;

function requireAuthorized(response: GameResponse): GameResponse {
  if (response.status === 401) throw new ApiError('unauthorized', 'The game ended the sign-in');
  return response;
}

export function createAccountClient(dependencies: AccountClientDependencies): AccountClient {
  const { config, transport } = dependencies;
  const siteOrigin = new URL(config.gameWebLoginUrl).origin;

  function sendRequest(request: AccountRequest, caller: AccountCaller): Promise<GameResponse> {
    const { credentials, ...gameCaller } = caller;
    const headers = buildAuthHeaders(credentials, siteOrigin);
    return transport.send({ ...request, ...gameCaller, ...NO_REDIRECT, headers });
  }

  async function fetchOwnTeam(caller: AccountCaller): Promise<Team> {
    const { status, body } = requireAuthorized(await sendRequest({ path: OWN_TEAM_PATH }, caller));
    // The 404 of an unknown route is not JSON.
    const isNotFound = status === 404 && body !== undefined;
    const team = isNotFound ? null : parseGameBody(ownTeamSchema, body, 'own team').time;
    if (!team) throw new ApiError('account_without_team', 'The game account has no team');
    return team;
  }

  async function fetchOwnLineup(caller: AccountCaller): Promise<OwnLineup> {
    const { body } = requireAuthorized(await sendRequest({ path: OWN_TEAM_PATH }, caller));
    return parseGameBody(gameOwnLineupSchema, body, 'own lineup');
  }

  async function saveLineup(lineup: OwnLineup, caller: AccountCaller): Promise<void> {
    const json = buildSaveRequestBody(lineup);
    const response = await sendRequest({ path: '/auth/time/salvar', method: 'POST', json }, caller);
    assertSaveConfirmed(requireAuthorized(response));
  }

  async function fetchLeagues(caller: AccountCaller): Promise<LeagueSummary[]> {
    const { body } = requireAuthorized(await sendRequest({ path: '/auth/ligas' }, caller));
    return parseGameBody(gameLeaguesSchema, body, 'league list');
  }

  async function fetchLeaguePage(
    { leagueId, orderBy, page }: LeaguePageQuery,
    caller: AccountCaller,
  ): Promise<LeaguePage> {
    const path = `/auth/liga/${encodeURIComponent(leagueId)}`;
    const searchParams = { page, orderBy: GAME_FILTER_KEYS[orderBy] };
    const { status, body } = await sendRequest({ path, searchParams }, caller);
    if (status < 400) return parseGameBody(gameLeaguePageSchema, body, `league ${leagueId}`);
    // A 401 may concern only this league. The league list throws if it concerns the credentials.
    if (status === 401) await fetchLeagues(caller);
    throw new ApiError('league_forbidden', `The game refused league ${leagueId} (HTTP ${status})`);
  }

  return { fetchOwnTeam, fetchOwnLineup, saveLineup, fetchLeagues, fetchLeaguePage };
}
