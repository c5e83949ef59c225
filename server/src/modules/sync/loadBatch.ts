import type { MemberContext } from '../../context.ts';
import type { OrganizationWrite } from '../../database/organizationWrite.ts';
import { ROLL_CALL_STATUSES } from '../../rules/rollCallRules.ts';
import { getEarlierInstant, getLocalDate } from '../../time.ts';
import {
  createRollCallChange,
  isRollCallMutation,
  loadRollCalls,
} from '../rollCall/loadRollCalls.ts';
import type { Batch } from './batch.ts';
import { mutationResultSchema, type Mutation } from './schemas.ts';

function collectDistinct(values: (string | null | undefined)[]): string[] {
  return [...new Set(values.filter((value) => typeof value === 'string'))];
}

function indexById<Row extends { id: string }>(rows: Row[]): Map<string, Row> {
  return new Map(rows.map((row) => [row.id, row]));
}

async function loadLastBadgeNumbers(
  { transaction, orgId, organization, now }: OrganizationWrite,
  mutations: Mutation[],
) {
  const dates = collectDistinct(
    mutations.map(({ timestamp }) =>
      getLocalDate(getEarlierInstant(timestamp, now), organization.timezone),
    ),
  );
  const rows = await transaction.$queryRaw<{ date: string; badgeNo: number }[]>`
    SELECT date, (
      SELECT coalesce(max("badgeNo"), 0) FROM visits WHERE "orgId" = ${orgId}::uuid AND "badgeDate" = date
    ) AS "badgeNo"
    FROM unnest(${dates}::text[]) AS date`;
  return new Map(rows.map(({ date, badgeNo }) => [date, badgeNo]));
}

/** Reads the rows that `mutations` touch, with a query count that is independent of their number. */
export async function loadBatch(
  context: MemberContext,
  write: OrganizationWrite,
  deviceId: string | null,
  mutations: Mutation[],
): Promise<Batch> {
  const { transaction } = write;
  const storedResults = await transaction.storedMutationResult.findMany({
    where: { id: { in: mutations.map(({ id }) => id) } },
  });
  const rollCallChanges = mutations
    .filter(isRollCallMutation)
    .map((mutation) => createRollCallChange(mutation, context.actor.userId, write.now));
  const needsRoster = rollCallChanges.some(({ type }) => type !== 'roll_call.mark');
  const needsAdmins = mutations.some(({ type }) => type === 'watchlist.decide');
  const visits = await transaction.visit.findMany({
    where: {
      OR: [
        { id: { in: collectDistinct(mutations.map(({ visitId }) => visitId)) } },
        ...(needsRoster ? [{ status: { in: [...ROLL_CALL_STATUSES] } }] : []),
      ],
    },
  });

  const payloads = mutations.flatMap(({ type, payload }) =>
    type === 'visit.create' || type === 'visit.update' ? [payload] : [],
  );
  const departmentIds = collectDistinct(
    [...payloads, ...visits].map((fields) => fields.departmentId),
  );
  const userIds = collectDistinct([
    context.actor.userId,
    ...payloads.map((payload) => payload.hostUserId),
    ...visits.flatMap((visit) => [visit.hostUserId, visit.createdBy, visit.checkedInBy]),
  ]);
  const members = await transaction.membership.findMany({
    where: {
      OR: [
        { userId: { in: userIds } },
        { departmentId: { in: departmentIds } },
        { role: { in: needsAdmins ? ['security', 'admin'] : ['security'] } },
      ],
    },
  });

  return {
    actor: context.actor,
    deviceId,
    now: write.now,
    organization: write.organization,
    subscription: context.subscription,
    storedResults: new Map(
      storedResults.map(({ id, result }) => [id, mutationResultSchema.parse(result)]),
    ),
    visits: indexById(visits),
    departments: indexById(
      await transaction.department.findMany({ where: { id: { in: departmentIds } } }),
    ),
    types: indexById(await transaction.visitorType.findMany()),
    purposes: indexById(await transaction.purpose.findMany()),
    members: new Map(members.map((member) => [member.userId, member])),
    lastBadgeNumbers: await loadLastBadgeNumbers(write, mutations),
    rollCallChanges,
    rollCalls: indexById(await loadRollCalls(write, rollCallChanges)),
  };
}
