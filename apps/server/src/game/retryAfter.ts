import { clamp } from 'es-toolkit';
import type { BufferedResponse } from '../shared/fetchBytes';

const DEFAULT_RETRY_DELAY_MS = 2_000;
/** Bounds the effect of a malformed header. */
const MAX_RETRY_DELAY_MS = 60 * 60_000;

/** How long the game asks for no further request; null if `response` asks for no pause. */
export function getRetryDelayMs(
  { status, headers }: Omit<BufferedResponse, 'bytes'>,
  nowMs: number,
): number | null {
  if (status !== 429 && status !== 503) return null;
  const header = headers.get('Retry-After') ?? '';
  const delayMs = /^\d+$/.test(header) ? Number(header) * 1000 : Date.parse(header) - nowMs;
  if (Number.isNaN(delayMs)) return status === 429 ? DEFAULT_RETRY_DELAY_MS : null;
  return clamp(delayMs, 0, MAX_RETRY_DELAY_MS);
}
