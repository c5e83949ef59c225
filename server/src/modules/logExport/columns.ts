import type { MemberContext } from '../../context.ts';
import type { VisitStatus } from '../../rules/visitRules.ts';
import { MINUTE_MS } from '../../time.ts';
import { listMembers } from '../members/listMembers.ts';
import type { ApiVisit } from '../visits/schemas.ts';

export type Column = [heading: string, getValue: (visit: ApiVisit) => string | number | null];

const STATUS_LABELS: Record<VisitStatus, string> = {
  expected: 'Expected',
  pending_approval: 'Waiting for host',
  checked_in: 'On site',
  declined: 'Declined',
  checked_out: 'Checked out',
  cancelled: 'Cancelled',
};

async function loadNamesById(context: MemberContext): Promise<Map<string | null, string>> {
  const { database } = context;
  const [members, ...referenceItems] = await Promise.all([
    listMembers(context, {}),
    database.department.findMany(),
    database.visitorType.findMany(),
    database.purpose.findMany(),
  ]);
  return new Map([
    ...members.map(({ userId, displayName }) => [userId, displayName] as const),
    ...referenceItems.flat().map(({ id, name }) => [id, name] as const),
  ]);
}

function getDurationMinutes({ checkedInAt, checkedOutAt }: ApiVisit): number | null {
  if (!checkedInAt || !checkedOutAt) return null;
  return Math.round((checkedOutAt.getTime() - checkedInAt.getTime()) / MINUTE_MS);
}

export async function loadColumns(context: MemberContext): Promise<Column[]> {
  const { timezone } = context.organization;
  const namesById = await loadNamesById(context);
  const getName = (id: string | null) => namesById.get(id) ?? null;
  // This locale writes `2027-01-11 17:30`, which Excel reads as a date in every region.
  const timeFormat = new Intl.DateTimeFormat('sv-SE', {
    timeZone: timezone,
    dateStyle: 'short',
    timeStyle: 'short',
  });
  const formatTime = (instant: Date | null) => instant && timeFormat.format(instant);

  return [
    ['Name', (visit) => (visit.anonymizedAt ? 'Erased visitor' : visit.name)],
    ['Phone', (visit) => visit.phone],
    ['Email', (visit) => visit.visitorEmail],
    ['Company', (visit) => visit.company],
    ['Status', (visit) => STATUS_LABELS[visit.status]],
    ['Badge', (visit) => visit.badgeNo],
    ['Type', (visit) => getName(visit.typeId)],
    ['Purpose', (visit) => getName(visit.purposeId)],
    ['Department', (visit) => getName(visit.departmentId)],
    ['Host', (visit) => getName(visit.hostUserId)],
    [`Expected (${timezone})`, (visit) => formatTime(visit.expectedAt)],
    [`Checked in (${timezone})`, (visit) => formatTime(visit.checkedInAt)],
    [`Checked out (${timezone})`, (visit) => formatTime(visit.checkedOutAt)],
    ['Minutes on site', getDurationMinutes],
    ['Checked out automatically', (visit) => (visit.autoCheckedOut ? 'Yes' : null)],
    ['Registered by', (visit) => getName(visit.createdBy)],
    ['Note', (visit) => visit.note],
  ];
}
