import type { Organization } from '../../generated/prisma/client.ts';
import { addDays, getLaterInstant, getLocalDate, getLocalHourStart } from '../../time.ts';

export type CutoffSettings = Pick<
  Organization,
  'timezone' | 'autoCheckoutHour' | 'autoCheckoutChangedAt'
>;

/**
 * The cutoff that closes a visit: the first one after both `checkedInAt` and the last change of
 * the settings. Null while that cutoff lies after `now`, or when auto-checkout is off.
 */
export function findDueCutoff(
  { timezone, autoCheckoutHour, autoCheckoutChangedAt }: CutoffSettings,
  checkedInAt: Date,
  now: Date,
): Date | null {
  if (autoCheckoutHour === null) return null;
  const lowerBound = getLaterInstant(checkedInAt, autoCheckoutChangedAt ?? checkedInAt);
  const localDate = getLocalDate(lowerBound, timezone);
  const sameDayCutoff = getLocalHourStart(localDate, autoCheckoutHour, timezone);
  const cutoff =
    sameDayCutoff > lowerBound
      ? sameDayCutoff
      : getLocalHourStart(addDays(localDate, 1), autoCheckoutHour, timezone);
  return cutoff <= now ? cutoff : null;
}
