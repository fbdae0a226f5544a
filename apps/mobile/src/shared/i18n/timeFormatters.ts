import type { Locale } from '@parciometro/domain';
import {
  millisecondsInSecond,
  secondsInDay,
  secondsInHour,
  secondsInMinute,
} from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { ptBR } from 'date-fns/locale/pt-BR';
import type { TFunction } from 'i18next';

const DATE_LOCALES = { en: enUS, 'pt-BR': ptBR };
const DAYS_PER_WEEK = 7;

/** Takes ISO 8601 or epoch milliseconds, and formats it in the phone's time zone. */
type InstantFormatter = (instant: string | number) => string;

export interface TimeFormatters {
  formatTime: InstantFormatter;
  formatDay: InstantFormatter;
  formatDayAndTime: InstantFormatter;
  /** The time, preceded by the day unless it is today. */
  formatPastTime: InstantFormatter;
  /** The time if it is today, else the abbreviated weekday. */
  formatTimeOrWeekday: InstantFormatter;
  formatCountdown: (durationMs: number) => string;
}

function formatTime(instant: string | number): string {
  return format(instant, 'HH:mm');
}

function formatCountdown(durationMs: number): string {
  const totalSeconds = Math.max(0, Math.ceil(durationMs / millisecondsInSecond));
  if (totalSeconds < secondsInMinute) {
    return `${totalSeconds} s`;
  }
  const parts = [
    { count: Math.floor(totalSeconds / secondsInDay), unit: 'd' },
    { count: Math.floor((totalSeconds % secondsInDay) / secondsInHour), unit: 'h' },
    { count: Math.floor((totalSeconds % secondsInHour) / secondsInMinute), unit: 'min' },
  ];
  return parts
    .filter(({ count }) => count > 0)
    .map(({ count, unit }) => `${count} ${unit}`)
    .join(' ');
}

export function createTimeFormatters(locale: Locale, nowMs: number, t: TFunction): TimeFormatters {
  const options = { locale: DATE_LOCALES[locale] };
  const isToday = (instant: string | number): boolean =>
    differenceInCalendarDays(instant, nowMs) === 0;

  const formatDay: InstantFormatter = (instant) => {
    const dayOffset = differenceInCalendarDays(instant, nowMs);
    if (dayOffset === -1) return t('common.days.yesterday');
    if (dayOffset === 0) return t('common.days.today');
    if (dayOffset === 1) return t('common.days.tomorrow');
    const isWithinComingWeek = dayOffset > 0 && dayOffset < DAYS_PER_WEEK;
    const day = format(instant, isWithinComingWeek ? 'EEE' : 'd MMM', options);
    return day.charAt(0).toUpperCase() + day.slice(1);
  };
  const formatDayAndTime: InstantFormatter = (instant) =>
    `${formatDay(instant)}, ${formatTime(instant)}`;

  return {
    formatTime,
    formatDay,
    formatDayAndTime,
    formatPastTime: (instant) =>
      isToday(instant) ? formatTime(instant) : formatDayAndTime(instant),
    formatTimeOrWeekday: (instant) =>
      isToday(instant) ? formatTime(instant) : format(instant, 'EEE', options).slice(0, 3),
    formatCountdown,
  };
}
