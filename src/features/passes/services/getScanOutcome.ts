import type { ScanCode } from '../../../shared/api/generated/passRules';
import type { Visit } from '../../../shared/api/types';
import { isExpectedToday } from './isExpectedToday';

export type VisitOutcome =
  | 'ready'
  | 'otherDay'
  | 'waiting'
  | 'passOnSite'
  | 'passUsed'
  | 'badgeOnSite'
  | 'badgeCheckedOut'
  | 'cancelled'
  | 'declined';

/** What a scanned code of `visit` means for the guard. */
export function getScanOutcome(
  kind: ScanCode['kind'],
  visit: Pick<Visit, 'status' | 'expectedAt'>,
  timezone: string,
  now: number,
): VisitOutcome {
  switch (visit.status) {
    case 'expected':
      return isExpectedToday(visit, timezone, now) ? 'ready' : 'otherDay';
    case 'pending_approval':
      return 'waiting';
    case 'checked_in':
      return kind === 'pass' ? 'passOnSite' : 'badgeOnSite';
    case 'checked_out':
      return kind === 'pass' ? 'passUsed' : 'badgeCheckedOut';
    case 'cancelled':
    case 'declined':
      return visit.status;
  }
}
