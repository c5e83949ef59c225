import { IANAZone } from 'luxon';
import { DAY_MS, MINUTE_MS } from '../../time.ts';

/** Every daylight-saving change in use falls on a quarter hour. */
const CHANGE_RESOLUTION_MS = 15 * MINUTE_MS;

interface OffsetPeriod {
  start: Date;
  offsetMinutes: number;
}

/** Splits the range from `start` to `end` at each change of the UTC offset of `timezone`. */
export function listOffsetPeriods(start: Date, end: Date, timezone: string): OffsetPeriod[] {
  const zone = IANAZone.create(timezone);
  let time = start.getTime();
  let offsetMinutes = zone.offset(time);
  const periods = [{ start, offsetMinutes }];

  while (time < end.getTime()) {
    if (zone.offset(time + DAY_MS) === offsetMinutes) {
      time += DAY_MS;
      continue;
    }
    while (zone.offset(time) === offsetMinutes) time += CHANGE_RESOLUTION_MS;
    offsetMinutes = zone.offset(time);
    periods.push({ start: new Date(time), offsetMinutes });
  }
  return periods;
}
