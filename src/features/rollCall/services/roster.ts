import { t } from 'i18next';
import type { Visit } from '../../../shared/api/types';
import { formatMoment, joinParts } from '../../../shared/i18n/formatting';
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

/** The host or the department, and the status of anyone who is not simply on site. */
export function describeVisitor(visit: Visit, workspace: Workspace, now: number): string {
  const { namesById, organization } = workspace;
  return joinParts(
    namesById[visit.hostUserId ?? visit.departmentId],
    visit.status === 'pending_approval' && t('rollCall.waiting'),
    visit.status === 'declined' && t('rollCall.declined'),
    visit.checkedOutAt &&
      t('rollCall.checkedOut', {
        time: formatMoment(visit.checkedOutAt, organization.timezone, now),
      }),
  );
}

export function describeMark(
  { rollCall }: RollCallWithVisits,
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
