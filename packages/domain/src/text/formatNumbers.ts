import { roundDecimal } from '../decimal';
import type { Locale } from '../model';

export const UNKNOWN_VALUE_TEXT = '–';

// Hermes runs Intl.NumberFormat through a native call per value, which is slow in long lists.
const SEPARATORS: Record<Locale, { group: string; decimal: string }> = {
  en: { group: ',', decimal: '.' },
  'pt-BR': { group: '.', decimal: ',' },
};

function formatMagnitude(value: number, locale: Locale): string {
  const { group, decimal } = SEPARATORS[locale];
  const digits = Math.abs(roundDecimal(value)).toFixed(2);
  const integerPart = digits.slice(0, -3).replace(/\B(?=(\d{3})+$)/g, group);
  return `${integerPart}${decimal}${digits.slice(-2)}`;
}

function formatSign(value: number, { isSigned = false }: NumberFormatOptions): string {
  const roundedValue = roundDecimal(value);
  if (roundedValue < 0) return '−';
  return isSigned && roundedValue > 0 ? '+' : '';
}

export interface NumberFormatOptions {
  /** Prefixes a positive value with a plus sign. */
  isSigned?: boolean;
}

/** English: `55.0`, `54.35`. Portuguese: `55,00`, `3.288,15`. */
export function formatPoints(
  value: number | null,
  locale: Locale,
  options: NumberFormatOptions = {},
): string {
  if (value === null) return UNKNOWN_VALUE_TEXT;
  const magnitude = formatMagnitude(value, locale);
  return formatSign(value, options) + (locale === 'en' ? magnitude.replace(/0$/, '') : magnitude);
}

/** English: `C$ 112.45`. Portuguese: `C$ 112,45`. */
export function formatMoney(
  value: number | null,
  locale: Locale,
  options: NumberFormatOptions = {},
): string {
  if (value === null) return UNKNOWN_VALUE_TEXT;
  return `${formatSign(value, options)}C$ ${formatMagnitude(value, locale)}`;
}

/** Two decimals and no unit, for a column whose header names the unit. */
export function formatDecimal(
  value: number | null,
  locale: Locale,
  options: NumberFormatOptions = {},
): string {
  if (value === null) return UNKNOWN_VALUE_TEXT;
  return formatSign(value, options) + formatMagnitude(value, locale);
}
