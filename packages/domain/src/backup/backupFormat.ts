import * as z from 'zod';
import {
  groupSchema,
  knockoutLeagueSchema,
  knockoutMatchSchema,
  teamSchema,
  timestampSchema,
  type Group,
  type KnockoutLeague,
  type Team,
} from '../model';

const BACKUP_FORMAT = 'parciometro-backup';
export const BACKUP_VERSION = 1;
export const MAX_BACKUP_SIZE_BYTES = 1_000_000;

// Far above the game's own lengths. They bound the storage that repeated imports can take.
const MAX_TEAM_TEXT_LENGTH = 120;
const MAX_SHIELD_URL_LENGTH = 400;

/** What every version of the format has. */
export const backupHeaderSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.int().positive(),
});

/** RFC 3339 with any offset, converted to UTC. */
const backupTimestampSchema = z
  .string()
  .overwrite((text) => text.replace(' ', 'T'))
  .pipe(z.iso.datetime({ offset: true }))
  .transform((text) => new Date(text).toISOString())
  .pipe(timestampSchema);

/** One line: each run of control characters and white space becomes a single space. */
const teamTextSchema = z
  .string()
  .max(MAX_TEAM_TEXT_LENGTH)
  .overwrite((text) => text.replace(/[\p{Cc}\s]+/gu, ' '))
  .trim();

const backupTeamSchema = teamSchema.extend({
  name: teamTextSchema,
  ownerNickname: teamTextSchema,
  shieldUrl: z
    .string()
    .max(MAX_SHIELD_URL_LENGTH)
    .regex(/^https?:\/\//)
    .nullable()
    .catch(null),
});

/** Without `isConfirmed`, so that the importing phone checks each result against the game. */
export const backupKnockoutSchema = knockoutLeagueSchema.extend({
  createdAt: backupTimestampSchema,
  teams: z.array(backupTeamSchema),
  matches: z.array(knockoutMatchSchema.omit({ isConfirmed: true })),
});

export const backupSchema = backupHeaderSchema.extend({
  exportedAt: backupTimestampSchema,
  followedTeams: z.array(backupTeamSchema),
  groups: z.array(groupSchema),
  knockouts: z.array(backupKnockoutSchema),
});
export type Backup = z.infer<typeof backupSchema>;

export interface BackupContent {
  followedTeams: readonly Team[];
  groups: readonly Group[];
  knockouts: readonly KnockoutLeague[];
}

/** Parsing drops every field of `content` that is not part of the format. */
export function createBackup(content: BackupContent, exportedAt: string): Backup {
  return backupSchema.parse({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt,
    ...content,
  });
}
