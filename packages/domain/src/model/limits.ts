import * as z from 'zod';

/** Also the maximum number of team ids in one request or device registration. */
export const MAX_FOLLOWED_TEAM_COUNT = 200;

export const MIN_SEARCH_LENGTH = 3;
export const MAX_SEARCH_LENGTH = 60;
export const MAX_NAME_LENGTH = 40;

export const searchTextSchema = z
  .string()
  .trim()
  .normalize()
  .min(MIN_SEARCH_LENGTH)
  .max(MAX_SEARCH_LENGTH);

/** The name of a knockout or a group. */
export const nameSchema = z.string().trim().normalize().min(1).max(MAX_NAME_LENGTH);
