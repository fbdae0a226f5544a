import { getScoredRound, type MarketStatus, type TeamRound } from '@parciometro/domain';
import type { TeamRecord } from '../../game/mappers/teamRound';

/** For this long after the deadline, the game can still serve the previous round's lineup. */
const PROVISIONAL_WINDOW_MS = 30 * 60_000;
const PROVISIONAL_TTL_MS = 5 * 60_000;
/** The game can correct the last final round until the next deadline. */
const REVALIDATION_INTERVAL_MS = 60 * 60_000;
const RETRY_DELAY_MS = 30_000;

type ExpiringTeamRound = Pick<TeamRound, 'round' | 'isFinal'>;

function getTtlMs(
  { round, isFinal }: ExpiringTeamRound,
  market: MarketStatus,
  readAtMs: number,
): number | null {
  if (isFinal) return round === getScoredRound(market) ? REVALIDATION_INTERVAL_MS : null;
  const isProvisional = readAtMs < Date.parse(market.closesAt) + PROVISIONAL_WINDOW_MS;
  return isProvisional ? PROVISIONAL_TTL_MS : null;
}

/** When a team round read from the game at `readAtMs` must be read again; null for never. */
export function computeExpiresAt(
  teamRound: ExpiringTeamRound,
  market: MarketStatus,
  readAtMs: number,
): string | null {
  const ttlMs = getTtlMs(teamRound, market, readAtMs);
  return ttlMs === null ? null : new Date(readAtMs + ttlMs).toISOString();
}

export function isRecordFresh(record: TeamRecord | undefined): boolean {
  if (!record) return false;
  const { expiresAt } = record.teamRound;
  return expiresAt === null || Date.parse(expiresAt) > Date.now();
}

/** A copy of `record` to serve after a failure, which expires when the retry is due. */
export function scheduleRetry(record: TeamRecord): TeamRecord {
  const expiresAt = new Date(Date.now() + RETRY_DELAY_MS).toISOString();
  return { ...record, teamRound: { ...record.teamRound, expiresAt } };
}
