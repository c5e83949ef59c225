import type { MemberContext } from '../../context.ts';
import { runLockedWrite } from '../../database/organizationWrite.ts';
import { canViewVisit, isDeskRole } from '../../rules/visitRules.ts';
import { parseInput } from '../../schemas.ts';
import { applyBatch } from './applyBatch.ts';
import { createRejection } from './applyMutation.ts';
import {
  mutationSchema,
  type Mutation,
  type MutationResult,
  type SyncRequest,
  type SyncResponse,
} from './schemas.ts';

async function getDeviceNumber(context: MemberContext, deviceId: string): Promise<number> {
  const key = { orgId: context.orgId, userId: context.actor.userId, deviceId };
  const { rows } = await context.pool.query<{ deviceNumber: number }>({
    name: 'find_device',
    text: 'SELECT "deviceNumber" FROM devices WHERE "orgId" = $1 AND "userId" = $2 AND "deviceId" = $3',
    values: [key.orgId, key.userId, key.deviceId],
  });
  const device =
    rows[0] ??
    (await runLockedWrite(context, async ({ transaction }) => {
      const { _max } = await transaction.device.aggregate({ _max: { deviceNumber: true } });
      const deviceNumber = (_max.deviceNumber ?? 0) + 1;
      return transaction.device.upsert({
        where: { orgId_userId_deviceId: key },
        create: { ...key, deviceNumber },
        update: {},
      });
    }));
  return device.deviceNumber;
}

function parseMutation(input: SyncRequest['mutations'][number]): Mutation | MutationResult {
  try {
    return parseInput(mutationSchema, input);
  } catch (error) {
    return createRejection(input.id, error);
  }
}

export async function syncDevice(
  context: MemberContext,
  request: SyncRequest,
): Promise<SyncResponse> {
  const deviceNumber = await getDeviceNumber(context, request.deviceId);
  const entries = request.mutations.map(parseMutation);
  const mutations = entries.filter((entry) => 'type' in entry);
  const applied =
    mutations.length > 0 ? await applyBatch(context, request.deviceId, mutations) : null;

  const visits = applied?.visits.filter((visit) => canViewVisit(context.actor, visit)) ?? [];
  const visibleVisitIds = new Set(visits.map(({ id }) => id));
  return {
    results: entries.flatMap((entry) =>
      'type' in entry ? (applied?.resultsById.get(entry.id) ?? []) : entry,
    ),
    visits,
    events: applied?.changeSet.events.filter(({ visitId }) => visibleVisitIds.has(visitId)) ?? [],
    messages:
      applied?.changeSet.messages.filter(({ visitId }) => visibleVisitIds.has(visitId)) ?? [],
    rollCalls: applied && isDeskRole(context.actor.role) ? applied.rollCalls : [],
    badges: visits.flatMap(({ id, provisionalBadge, badgeNo }) =>
      badgeNo === null ? [] : [{ visitId: id, provisionalBadge, badgeNo }],
    ),
    deviceNumber,
    serverTime: context.services.getCurrentTime(),
  };
}
