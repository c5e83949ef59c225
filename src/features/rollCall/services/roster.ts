import { t } from 'i18next';
import type { RollCallState } from '../../../shared/api/generated/rollCallRules';
import type { Visit } from '../../../shared/api/types';
import { joinParts } from '../../../shared/i18n/formatting';
import { formatInstant } from '../../../shared/utils/time';
import type { Workspace } from '../../../store/workspace';
import type { RollCallWithVisits } from './rollCallApi';

export type Roster = ReturnType<typeof getRoster>;

/** Both groups are in name order, so that a row keeps its position while other guards mark. */
export function getRoster({ rollCall, visits }: RollCallWithVisits) {
  const { compare } = new Intl.Collator();
  const sortedVisits = [...visits].sort((first, second) => compare(first.name, second.name));
  const isSafe = ({ id }: Visit) => rollCall.marks[id]?.isSafe === true;
  return {
    notFound: sortedVisits.filter((visit) => !isSafe(visit)),
    safe: sortedVisits.filter(isSafe),
  };
}

export function formatRosterStatus({ notFound, safe }: Roster): string {
  if (notFound.length > 0) return t('rollCall.notFoundYet', { count: notFound.length });
  return t(safe.length > 0 ? 'rollCall.allSafe' : 'rollCall.noVisitors');
}

export function getMemberName({ namesById }: Workspace, userId: string | null): string {
  return namesById[userId ?? ''] ?? t('common.formerMember');
}

/** The status of a visitor who was not simply on site during the roll call, else null. */
function describeStatus({ endedAt }: RollCallState, visit: Visit, timezone: string): string | null {
  const { status, checkedOutAt } = visit;
  if (checkedOutAt !== null && (endedAt === null || checkedOutAt <= endedAt))
    return t('rollCall.checkedOut', { time: formatInstant(checkedOutAt, timezone, 'time') });
  // These statuses carry no time, so a report cannot tell whether they preceded `endedAt`.
  const isNotAdmitted = status === 'pending_approval' || status === 'declined';
  return isNotAdmitted && endedAt === null ? t(`visits.status.${status}`) : null;
}

/** The host or else the department, and any status that helps to find the visitor. */
export function describeVisitor(
  rollCall: RollCallState,
  visit: Visit,
  { namesById, organization }: Workspace,
): string {
  return joinParts(
    namesById[visit.hostUserId ?? visit.departmentId],
    describeStatus(rollCall, visit, organization.timezone),
  );
}

/** Null unless the visitor is marked safe. */
export function describeMark(
  rollCall: RollCallState,
  visit: Visit,
  workspace: Workspace,
): string | null {
  const mark = rollCall.marks[visit.id];
  if (!mark?.isSafe) return null;
  return t('rollCall.markedBy', {
    time: formatInstant(mark.at, workspace.organization.timezone, 'time'),
    name: getMemberName(workspace, mark.actorId),
  });
}
