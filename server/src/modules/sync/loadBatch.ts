import type { MemberContext } from '../../context.ts';
import type { OrganizationWrite } from '../../database/organizationWrite.ts';
import { ROLL_CALL_STATUSES } from '../../rules/rollCallRules.ts';
import { getEarlierInstant, getLocalDate } from '../../time.ts';
import { createRollCallChange, isRollCallMutation } from '../rollCall/rollCallChanges.ts';
import { loadRollCalls } from '../rollCall/rollCallQueries.ts';
import type { Batch } from './batch.ts';
import { queryBatchRows } from './queryBatchRows.ts';
import type { Mutation } from './schemas.ts';

function collectDistinct(values: (string | null | undefined)[]): string[] {
  return [...new Set(values.filter((value) => typeof value === 'string'))];
}

function indexById<Row extends { id: string }>(rows: Row[]): Map<string, Row> {
  return new Map(rows.map((row) => [row.id, row]));
}

async function listRosterIds({ transaction }: OrganizationWrite): Promise<string[]> {
  const visits = await transaction.visit.findMany({
    where: { status: { in: [...ROLL_CALL_STATUSES] } },
    select: { id: true },
  });
  return visits.map(({ id }) => id);
}

/** Reads the rows that `mutations` touch, with a query count that is independent of their number. */
export async function loadBatch(
  context: MemberContext,
  write: OrganizationWrite,
  deviceId: string | null,
  mutations: Mutation[],
): Promise<Batch> {
  const { actor, subscription } = context;
  const { transaction, organization, now } = write;
  const payloads = mutations.flatMap(({ type, payload }) =>
    type === 'visit.create' || type === 'visit.update' ? [payload] : [],
  );
  const rollCallChanges = mutations
    .filter(isRollCallMutation)
    .map((mutation) => createRollCallChange(mutation, actor.userId, now));
  const needsRoster = rollCallChanges.some(({ type }) => type !== 'roll_call.mark');
  const needsAdmins = mutations.some(({ type }) => type === 'watchlist.decide');

  const rows = await queryBatchRows(write, {
    mutationIds: mutations.map(({ id }) => id),
    visitIds: collectDistinct([
      ...mutations.map(({ visitId }) => visitId),
      ...(needsRoster ? await listRosterIds(write) : []),
    ]),
    departmentIds: collectDistinct(payloads.map(({ departmentId }) => departmentId)),
    userIds: collectDistinct([actor.userId, ...payloads.map(({ hostUserId }) => hostUserId)]),
    roles: needsAdmins ? ['security', 'admin'] : ['security'],
    badgeDates: collectDistinct(
      mutations.map(({ timestamp }) =>
        getLocalDate(getEarlierInstant(timestamp, now), organization.timezone),
      ),
    ),
  });
  const visits =
    rows.existingVisitIds.length > 0
      ? await transaction.visit.findMany({ where: { id: { in: rows.existingVisitIds } } })
      : [];

  return {
    actor,
    deviceId,
    now,
    organization,
    subscription,
    storedResults: indexById(rows.storedResults),
    visits: indexById(visits),
    departments: indexById(rows.departments),
    types: indexById(rows.types),
    purposes: indexById(rows.purposes),
    members: new Map(rows.members.map((member) => [member.userId, member])),
    lastBadgeNumbers: new Map(rows.lastBadgeNumbers),
    rollCallChanges,
    rollCalls: indexById(await loadRollCalls(write, rollCallChanges)),
  };
}
