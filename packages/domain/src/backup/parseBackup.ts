import { isBracketConsistent } from '../knockout';
import type { KnockoutLeague } from '../model';
import {
  BACKUP_VERSION,
  backupHeaderSchema,
  backupSchema,
  MAX_BACKUP_SIZE_BYTES,
  type Backup,
  type BackupContent,
} from './backupFormat';

export type BackupParseError =
  | { code: 'tooLarge' }
  | { code: 'notUtf8' }
  | { code: 'notJson' }
  | { code: 'notBackup' }
  | { code: 'newerVersion'; version: number }
  | { code: 'invalidField'; path: string }
  | { code: 'duplicateId'; name: string }
  | { code: 'inconsistentBracket'; name: string };

type ParseResult<Value> = { value: Value; error?: undefined } | { error: BackupParseError };

export interface ParsedBackup extends BackupContent {
  exportedAt: string;
}

function parseJson(bytes: Uint8Array): ParseResult<unknown> {
  try {
    return { value: JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes)) };
  } catch (error) {
    return { error: { code: error instanceof SyntaxError ? 'notJson' : 'notUtf8' } };
  }
}

function parseFields(json: unknown): ParseResult<Backup> {
  const header = backupHeaderSchema.safeParse(json);
  if (!header.success) return { error: { code: 'notBackup' } };
  const { version } = header.data;
  if (version > BACKUP_VERSION) return { error: { code: 'newerVersion', version } };

  const backup = backupSchema.safeParse(json);
  if (backup.success) return { value: backup.data };
  return { error: { code: 'invalidField', path: backup.error.issues[0]?.path.join('.') ?? '' } };
}

function restoreKnockout(knockout: Backup['knockouts'][number]): KnockoutLeague {
  return {
    ...knockout,
    matches: knockout.matches.map((match) => ({ ...match, isConfirmed: false })),
  };
}

function findDuplicate<Item extends { id: string }>(items: readonly Item[]): Item | undefined {
  const lastItemsById = new Map(items.map((item) => [item.id, item]));
  return items.find((item) => lastItemsById.get(item.id) !== item);
}

function findContentError({ groups, knockouts }: BackupContent): BackupParseError | null {
  const duplicate = findDuplicate(groups) ?? findDuplicate(knockouts);
  if (duplicate) return { code: 'duplicateId', name: duplicate.name };
  const inconsistent = knockouts.find((knockout) => !isBracketConsistent(knockout));
  return inconsistent ? { code: 'inconsistentBracket', name: inconsistent.name } : null;
}

/** Accepts a file whole or not at all. */
export function parseBackup(bytes: Uint8Array): ParseResult<ParsedBackup> {
  if (bytes.length > MAX_BACKUP_SIZE_BYTES) return { error: { code: 'tooLarge' } };
  const json = parseJson(bytes);
  if (json.error) return json;
  const fields = parseFields(json.value);
  if (fields.error) return fields;

  const { exportedAt, followedTeams, groups, knockouts } = fields.value;
  const backup = { exportedAt, followedTeams, groups, knockouts: knockouts.map(restoreKnockout) };
  const error = findContentError(backup);
  return error ? { error } : { value: backup };
}
