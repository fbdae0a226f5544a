import {
  formatDecimal,
  formatMoney,
  formatNameList,
  formatPoints,
  type Locale,
  UNKNOWN_VALUE_TEXT,
} from '@parciometro/domain';

import { createTranslator } from './createI18n';
import { createTimeFormatters, type TimeFormatters } from './timeFormatters';

const SIGNED = { isSigned: true };

/** Null, an unknown value, gives a dash. */
type NumberFormatter = (value: number | null) => string;

export interface Formatters extends TimeFormatters {
  formatPoints: NumberFormatter;
  formatSignedPoints: NumberFormatter;
  formatMoney: NumberFormatter;
  formatSignedMoney: NumberFormatter;
  /** Money without its unit. */
  formatAmount: NumberFormatter;
  formatSignedAmount: NumberFormatter;
  /** Up to two decimals, without trailing zeros. */
  formatNumber: NumberFormatter;
  formatPosition: NumberFormatter;
  formatNameList: (names: readonly string[]) => string;
}

/** `nowMs` decides which day is "today". */
export function createFormatters(locale: Locale, nowMs: number): Formatters {
  const t = createTranslator(locale);
  const formatNumber: NumberFormatter = (value) =>
    formatDecimal(value, locale).replace(/[.,]00$|0$/, '');
  return {
    ...createTimeFormatters(locale, nowMs, t),
    formatPoints: (value) => formatPoints(value, locale),
    formatSignedPoints: (value) => formatPoints(value, locale, SIGNED),
    formatMoney: (value) => formatMoney(value, locale),
    formatSignedMoney: (value) => formatMoney(value, locale, SIGNED),
    formatAmount: (value) => formatDecimal(value, locale),
    formatSignedAmount: (value) => formatDecimal(value, locale, SIGNED),
    formatNumber,
    formatPosition: (value) =>
      value === null ? UNKNOWN_VALUE_TEXT : t('common.position', { position: formatNumber(value) }),
    formatNameList: (names) => formatNameList(names, locale),
  };
}
