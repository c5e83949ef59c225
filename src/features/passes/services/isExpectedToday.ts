import type { Visit } from '../../../shared/api/types';
import { getLocalDate } from '../../../shared/utils/time';

/** A visit without `expectedAt` is expected on any day. */
export function isExpectedToday(
  { status, expectedAt }: Pick<Visit, 'status' | 'expectedAt'>,
  timezone: string,
  now: number,
): boolean {
  return (
    status === 'expected' &&
    getLocalDate(expectedAt ?? now, timezone) === getLocalDate(now, timezone)
  );
}
