import { DateTime } from 'luxon';

export const MINUTE_MS = 60 * 1000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function addMilliseconds(instant: Date, milliseconds: number): Date {
  return new Date(instant.getTime() + milliseconds);
}

export function getEarlierInstant(first: Date, second: Date): Date {
  return first < second ? first : second;
}

export function getLaterInstant(first: Date, second: Date): Date {
  return first > second ? first : second;
}

/** The calendar date of `instant` in `timezone`, as YYYY-MM-DD. */
export function getLocalDate(instant: Date, timezone: string): string {
  return DateTime.fromJSDate(instant, { zone: timezone }).toFormat('yyyy-MM-dd');
}

export function addDays(localDate: string, dayCount: number): string {
  return DateTime.fromISO(localDate, { zone: 'utc' })
    .plus({ days: dayCount })
    .toFormat('yyyy-MM-dd');
}

/**
 * The instant at which `hour` begins on `localDate`: the first valid instant after a
 * daylight-saving gap, and the first of a repeated hour.
 */
export function getLocalHourStart(localDate: string, hour: number, timezone: string): Date {
  const localTime = DateTime.fromISO(`${localDate}T${String(hour).padStart(2, '0')}:00`, {
    zone: timezone,
  });
  return new Date(
    Math.min(...localTime.getPossibleOffsets().map((candidate) => candidate.toMillis())),
  );
}

export function getLocalDayStart(localDate: string, timezone: string): Date {
  return getLocalHourStart(localDate, 0, timezone);
}

/** Exclusive: the first instant of the next date. */
export function getLocalDayEnd(localDate: string, timezone: string): Date {
  return getLocalDayStart(addDays(localDate, 1), timezone);
}
