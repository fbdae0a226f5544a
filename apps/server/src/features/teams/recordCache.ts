import { LRUCache } from 'lru-cache';
import type { TeamRecord, TeamRoundKey } from '../../game/mappers/teamRound';
import type { Database } from '../../shared/database';
import type { Logger } from '../../shared/logger';
import { isRecordFresh, scheduleRetry } from './recordExpiry';
import { readTeamRecords, saveTeamRecord } from './repository';

/** A record takes about 6 kB. */
const MAX_MEMORY_RECORD_COUNT = 10_000;

/** Team records in memory and in PostgreSQL. A database failure is logged and counts as a miss. */
interface RecordCache {
  /** Reads memory only. The record may have expired. */
  getRecord: (key: TeamRoundKey) => TeamRecord | undefined;
  /** Writes memory only. */
  setRecord: (record: TeamRecord) => void;
  /** Copies the records that are missing or expired in memory from the database, in one query. */
  preloadRecords: (keys: readonly TeamRoundKey[]) => Promise<void>;
  saveRecord: (record: TeamRecord) => Promise<void>;
}

export function formatRecordKey({ season, round, isFinal, teamId }: TeamRoundKey): string {
  return `${season}/${round}/${isFinal}/${teamId}`;
}

export function createRecordCache(database: Database, logger: Logger): RecordCache {
  const records = new LRUCache<string, TeamRecord>({ max: MAX_MEMORY_RECORD_COUNT });

  function getRecord(key: TeamRoundKey): TeamRecord | undefined {
    return records.get(formatRecordKey(key));
  }

  function setRecord(record: TeamRecord): void {
    records.set(formatRecordKey(record.teamRound), record);
  }

  async function preloadRecords(keys: readonly TeamRoundKey[]): Promise<void> {
    const missingKeys = keys.filter((key) => !isRecordFresh(getRecord(key)));
    if (missingKeys.length === 0) return;
    try {
      for (const record of await readTeamRecords(database, missingKeys)) {
        // A request to the game may have completed during the query.
        if (!isRecordFresh(getRecord(record.teamRound))) setRecord(record);
      }
    } catch (err) {
      logger.warn({ err }, 'team records not read');
    }
  }

  async function saveRecord(record: TeamRecord): Promise<void> {
    setRecord(record);
    try {
      await saveTeamRecord(database, record);
    } catch (err) {
      logger.warn({ err }, 'team record not stored');
      // Goal alerts find lineups in the database, so the record must be fetched and saved again.
      setRecord(scheduleRetry(record));
    }
  }

  return { getRecord, setRecord, preloadRecords, saveRecord };
}
