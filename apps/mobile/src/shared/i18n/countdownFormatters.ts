import {
  millisecondsInSecond,
  secondsInDay,
  secondsInHour,
  secondsInMinute,
} from 'date-fns/constants';

function splitDuration(
  durationMs: number,
): Record<'days' | 'hours' | 'minutes' | 'seconds', number> {
  const totalSeconds = Math.max(0, Math.ceil(durationMs / millisecondsInSecond));
  return {
    days: Math.floor(totalSeconds / secondsInDay),
    hours: Math.floor((totalSeconds % secondsInDay) / secondsInHour),
    minutes: Math.floor((totalSeconds % secondsInHour) / secondsInMinute),
    seconds: totalSeconds % secondsInMinute,
  };
}

/** "2 d 4 h 18 min". Seconds appear only in the last minute. */
export function formatCountdown(durationMs: number): string {
  const { days, hours, minutes, seconds } = splitDuration(durationMs);
  const parts = Object.entries({ d: days, h: hours, min: minutes })
    .filter(([, count]) => count > 0)
    .map(([unit, count]) => `${count} ${unit}`);
  return parts.length > 0 ? parts.join(' ') : `${seconds} s`;
}

/** "2 d", "1h08", "18 min" or "42 s". */
export function formatShortCountdown(durationMs: number): string {
  const { days, hours, minutes } = splitDuration(durationMs);
  if (days > 0) return `${days} d`;
  return hours > 0 ? `${hours}h${String(minutes).padStart(2, '0')}` : formatCountdown(durationMs);
}
