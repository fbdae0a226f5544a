import * as z from 'zod';

/** The HTTP status of each error code. */
export const ERROR_STATUSES = {
  invalid_request: 400,
  /** Wrong e-mail or password, or tokens that the game refuses. */
  invalid_credentials: 401,
  /** A missing, unknown or expired session. */
  unauthorized: 401,
  /** The game accepts this sign-in only on its own page. */
  captcha_required: 403,
  /** The game account has not created a team. */
  account_without_team: 403,
  league_forbidden: 403,
  not_found: 404,
  team_not_found: 404,
  /** The round's deadline has not passed, so it has no public lineups. */
  round_not_started: 404,
  payload_too_large: 413,
  /** `message` is for the user, in the game's or the user's language. */
  lineup_refused: 422,
  rate_limited: 429,
  internal_error: 500,
  game_unavailable: 502,
  /** The only 503: the phone pauses its polling for 5 minutes. */
  maintenance: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

// Object.keys is typed as string[] whatever the object.
export const errorCodeSchema = z.enum(Object.keys(ERROR_STATUSES) as ErrorCode[]);

export const errorResponseSchema = z
  .object({ code: errorCodeSchema, message: z.string() })
  .meta({ id: 'Error' });
