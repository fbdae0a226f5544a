import { deburr, kebabCase } from 'es-toolkit';

const BRASILIA_OFFSET_MS = -3 * 3_600_000;
const TOTAL_SIGNIFICANT_BITS = 18;

export function toDecimal(hundredths: number): number {
  return hundredths / 100;
}

/** The game stores totals with 18 significant bits: 9686 becomes 96.85986328125. */
export function toStoredTotal(hundredths: number | null | undefined): number | null {
  if (!hundredths) {
    return hundredths ?? null;
  }
  const total = toDecimal(hundredths);
  const step = 2 ** (Math.floor(Math.log2(Math.abs(total))) + 1 - TOTAL_SIGNIFICANT_BITS);
  return Math.round(total / step) * step;
}

/** Returns a date whose UTC fields hold the time in Brasília. */
export function toBrasiliaDate(timeMs: number): Date {
  return new Date(timeMs + BRASILIA_OFFSET_MS);
}

export function toUnixSeconds(timeMs: number): number {
  return Math.floor(timeMs / 1000);
}

export function toSlug(name: string): string {
  return kebabCase(deburr(name));
}
