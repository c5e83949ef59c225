// All time zone code of the app. Day.js's timezone plugin parses locale strings, which Hermes
// cannot, so offsets come from Intl and Day.js only formats.
import { rawTimeZones } from '@vvo/tzdb';
import dayjs, { extend, locale as setLocale, type Dayjs } from 'dayjs';
import 'dayjs/locale/ar';
import utc from 'dayjs/plugin/utc';

extend(utc);

export const MINUTE_MS = 60 * 1000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** An ISO string or milliseconds since the epoch. */
export type Instant = string | number;

const PATTERNS = {
  time: 'HH:mm',
  isoDate: 'YYYY-MM-DD',
  weekday: 'dddd',
  shortWeekday: 'ddd',
  dayMonth: 'D MMM',
  shortDate: 'ddd D MMM',
  longDate: 'dddd D MMMM',
  fullDate: 'D MMM YYYY',
};

type PatternName = keyof typeof PATTERNS;

const formattersByTimezone = new Map<string, Intl.DateTimeFormat>();

const WALL_CLOCK_OPTIONS: Intl.DateTimeFormatOptions = {
  hour12: false,
  year: 'numeric',
  month: 'numeric',
  day: 'numeric',
  hour: 'numeric',
  minute: 'numeric',
};

/** Hermes uses the system's zone names: an older one has Europe/Kiev, but not Europe/Kyiv. */
function createFormatter(timezone: string): Intl.DateTimeFormat {
  const aliases = rawTimeZones.find(({ group }) => group.includes(timezone))?.group ?? [];
  for (const timeZone of [timezone, ...aliases]) {
    try {
      return new Intl.DateTimeFormat('en-US', { ...WALL_CLOCK_OPTIONS, timeZone });
    } catch {
      continue;
    }
  }
  throw new RangeError(`Intl supports neither timezone ${timezone} nor an alias of it`);
}

function getFormatter(timezone: string): Intl.DateTimeFormat {
  const formatter = formattersByTimezone.get(timezone) ?? createFormatter(timezone);
  formattersByTimezone.set(timezone, formatter);
  return formatter;
}

/** The wall-clock time in `timezone`, to the minute, held as if it were UTC. */
function getWallClock(instant: Instant, timezone: string): Dayjs {
  const parts = getFormatter(timezone).formatToParts(new Date(instant));
  const getPart = (type: Intl.DateTimeFormatPartTypes) =>
    Number(parts.find((part) => part.type === type)?.value);
  // With hour12 false, en-US writes midnight as 24.
  return dayjs.utc(
    Date.UTC(
      getPart('year'),
      getPart('month') - 1,
      getPart('day'),
      getPart('hour') % 24,
      getPart('minute'),
    ),
  );
}

export function setDateLanguage(language: string): void {
  setLocale(language);
}

export function formatInstant(
  instant: Instant,
  timezone: string,
  patternName: PatternName,
): string {
  return getWallClock(instant, timezone).format(PATTERNS[patternName]);
}

/** `localDate` is YYYY-MM-DD. */
export function formatLocalDate(localDate: string, patternName: PatternName): string {
  return dayjs.utc(localDate).format(PATTERNS[patternName]);
}

export function getLocalDate(instant: Instant, timezone: string): string {
  return formatInstant(instant, timezone, 'isoDate');
}

export function addDays(localDate: string, dayCount: number): string {
  return dayjs.utc(localDate).add(dayCount, 'day').format(PATTERNS.isoDate);
}

/** The ISO instant of a wall-clock time: the first of a repeated time, the one after a gap. */
export function getInstantOfLocalTime(localDate: string, time: string, timezone: string): string {
  const wallClockMs = dayjs.utc(`${localDate}T${time}`).valueOf();
  const candidates = [wallClockMs - DAY_MS, wallClockMs + DAY_MS].map(
    (nearbyMs) => wallClockMs - (getWallClock(nearbyMs, timezone).valueOf() - nearbyMs),
  );
  const validCandidates = candidates.filter(
    (candidate) => getWallClock(candidate, timezone).valueOf() >= wallClockMs,
  );
  return new Date(Math.min(...validCandidates)).toISOString();
}

/** The half-open range of instants from the start of `firstDate` to the end of `lastDate`. */
export function getDateRange(firstDate: string, lastDate: string, timezone: string) {
  return {
    start: getInstantOfLocalTime(firstDate, '00:00', timezone),
    end: getInstantOfLocalTime(addDays(lastDate, 1), '00:00', timezone),
  };
}
