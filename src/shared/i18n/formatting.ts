import { t } from 'i18next';
import { addDays, formatInstant, getLocalDate, MINUTE_MS, type Instant } from '../utils/time';

/** `<1 min`, `26 min` or `2h 05m`. */
export function formatDuration(milliseconds: number): string {
  const minuteCount = Math.max(0, Math.floor(milliseconds / MINUTE_MS));
  if (minuteCount === 0) return t('common.duration.underMinute');
  if (minuteCount < 60) return t('common.duration.minutes', { minutes: minuteCount });
  return t('common.duration.hours', {
    hours: Math.floor(minuteCount / 60),
    minutes: String(minuteCount % 60).padStart(2, '0'),
  });
}

/** `Today`, `Yesterday`, `Tomorrow`, `Fri 15 Jan`, or a date with its year. */
export function formatDay(instant: Instant, timezone: string, now: number): string {
  const date = getLocalDate(instant, timezone);
  const today = getLocalDate(now, timezone);
  if (date === today) return t('common.today');
  if (date === addDays(today, -1)) return t('common.yesterday');
  if (date === addDays(today, 1)) return t('common.tomorrow');
  return formatInstant(
    instant,
    timezone,
    date.slice(0, 4) === today.slice(0, 4) ? 'shortDate' : 'fullDate',
  );
}

export function formatDayAndTime(instant: Instant, timezone: string, now: number): string {
  return `${formatDay(instant, timezone, now)} ${formatInstant(instant, timezone, 'time')}`;
}

/** The time alone for today, and with its day otherwise. */
export function formatMoment(instant: Instant, timezone: string, now: number): string {
  const isToday = getLocalDate(instant, timezone) === getLocalDate(now, timezone);
  return isToday
    ? formatInstant(instant, timezone, 'time')
    : formatDayAndTime(instant, timezone, now);
}

/** Joins the parts that exist with a middle dot. */
export function joinParts(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
