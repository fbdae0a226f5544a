import { serveApp, type HttpService, type ListenOptions } from '../listen';
import type { SimulatorContext } from './context';
import { createApp } from './createApp';
import { createGameControls, type GameControls } from './gameControls';
import { createGame, type GameOptions } from './model/game';
import { STEP_SECONDS } from './model/match';
import { TokenStore, type OidcTokens } from './model/tokenStore';
import { buildTeamSummary } from './responses/teams';
import { createTraffic, type TrafficControls } from './traffic';

export interface SimulatorOptions extends ListenOptions, GameOptions {
  /** The base of image and page URLs. The default is the loopback address. */
  publicUrl?: string;
  latencyMs?: number;
  /** Each tick plays `STEP_SECONDS` of the matches. Without it, only the controls change the game. */
  tickIntervalMs?: number;
}

export interface Simulator extends HttpService, GameControls, TrafficControls {
  /** The server's environment variables for this simulator. */
  environment: Record<
    'GAME_API_URL' | 'GAME_LOGIN_URL' | 'GAME_WEB_LOGIN_URL' | 'GAME_TOKEN_URL' | 'NEWS_FEED_URLS',
    string
  >;
  /** Returns the team as a search result of the game, in any market state. */
  getTeamSummary: (teamId: number) => object;
  issueTokens: (teamId: number) => OidcTokens;
  expireAccessTokens: () => void;
  /** Invalidates access tokens and refresh tokens. */
  revokeTokens: () => void;
}

/** Serves a seeded season in the format of the game's API. */
export async function startSimulator(options: SimulatorOptions = {}): Promise<Simulator> {
  const tokens = new TokenStore();
  const context: SimulatorContext = { game: createGame(options), tokens, publicUrl: '' };
  const controls = createGameControls(context.game);
  const traffic = createTraffic(options.latencyMs ?? 0);
  const { url, stop } = await serveApp(createApp(context, controls, traffic.middleware), options);
  context.publicUrl = options.publicUrl ?? url;
  const tickTimer = options.tickIntervalMs
    ? setInterval(() => controls.playMinutes(STEP_SECONDS / 60), options.tickIntervalMs)
    : undefined;

  return {
    ...controls,
    ...traffic.controls,
    url,
    environment: {
      GAME_API_URL: url,
      GAME_LOGIN_URL: `${url}/api/authentication`,
      GAME_WEB_LOGIN_URL: `${context.publicUrl}/login`,
      GAME_TOKEN_URL: `${url}/token`,
      NEWS_FEED_URLS: `${url}/news/rss.xml,${url}/news/atom.xml`,
    },
    getTeamSummary: (teamId) => buildTeamSummary(context, teamId),
    issueTokens: (teamId) => tokens.issueOidcTokens(teamId),
    expireAccessTokens: () => tokens.expireAccessTokens(),
    revokeTokens: () => tokens.revokeTokens(),
    stop: () => {
      clearInterval(tickTimer);
      return stop();
    },
  };
}
