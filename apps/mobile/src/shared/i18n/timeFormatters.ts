import type { Locale } from '@parciometro/domain';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { ptBR } from 'date-fns/locale/pt-BR';
import type { TFunction } from 'i18next';

import { formatCountdown, formatShortCountdown } from './countdownFormatters';

const DATE_LOCALES = { en: enUS, 'pt-BR': ptBR };
const DAYS_PER_WEEK = 7;

/** Takes ISO 8601 or epoch milliseconds, and formats it in the phone's time zone. */
type InstantFormatter = (instant: string | number) => string;

export interface TimeFormatters {
  formatTime: InstantFormatter;
  formatDay: InstantFormatter;
  formatDayAndTime: InstantFormatter;
  /** For the middle of a sentence: "today, 18:30". */
  formatInlineDayAndTime: InstantFormatter;
  /** For the middle of a sentence: the time, preceded by the day unless it is today. */
  formatPastTime: InstantFormatter;
  /** The time if it is today, else the abbreviated weekday. */
  formatTimeOrWeekday: InstantFormatter;
  formatCountdown: typeof formatCountdown;
  formatShortCountdown: typeof formatShortCountdown;
}

function formatTime(instant: string | number): string {
  return format(instant, 'HH:mm');
}

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function createTimeFormatters(locale: Locale, nowMs: number, t: TFunction): TimeFormatters {
  const options = { locale: DATE_LOCALES[locale] };
  const isToday = (instant: string | number): boolean =>
    differenceInCalendarDays(instant, nowMs) === 0;

  const formatInlineDay: InstantFormatter = (instant) => {
    const dayOffset = differenceInCalendarDays(instant, nowMs);
    if (dayOffset === -1) return t('common.days.yesterday');
    if (dayOffset === 0) return t('common.days.today');
    if (dayOffset === 1) return t('common.days.tomorrow');
    const isWithinComingWeek = dayOffset > 0 && dayOffset < DAYS_PER_WEEK;
    return format(instant, isWithinComingWeek ? 'EEE' : 'd MMM', options);
  };
  const formatInlineDayAndTime: InstantFormatter = (instant) =>
    `${formatInlineDay(instant)}, ${formatTime(instant)}`;

  return {
    formatTime,
    formatDay: (instant) => capitalizeText(formatInlineDay(instant)),
    formatDayAndTime: (instant) => capitalizeText(formatInlineDayAndTime(instant)),
    formatInlineDayAndTime,
    formatPastTime: (instant) =>
      isToday(instant) ? formatTime(instant) : formatInlineDayAndTime(instant),
    formatTimeOrWeekday: (instant) =>
      isToday(instant) ? formatTime(instant) : format(instant, 'EEE', options).slice(0, 3),
    formatCountdown,
    formatShortCountdown,
  };
}
