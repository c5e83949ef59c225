import type { MemberContext } from '../../context.ts';
import { canViewVisit, isDeskRole } from '../../rules/visitRules.ts';
import { parseInput } from '../../schemas.ts';
import { applyBatch } from './applyBatch.ts';
import { createRejection } from './applyMutation.ts';
import { getDeviceNumber } from './deviceNumbers.ts';
import {
  mutationSchema,
  type Mutation,
  type MutationResult,
  type SyncRequest,
  type SyncResponse,
} from './schemas.ts';

/** Returns the rejection of an `input` that is not a valid mutation. */
function parseMutation(input: SyncRequest['mutations'][number]): Mutation | MutationResult {
  try {
    return parseInput(mutationSchema, input);
  } catch (error) {
    return createRejection(input.id, error);
  }
}

function isMutation(entry: Mutation | MutationResult): entry is Mutation {
  return 'type' in entry;
}

export async function syncDevice(
  context: MemberContext,
  request: SyncRequest,
): Promise<SyncResponse> {
  const { actor, services } = context;
  const deviceNumber = await getDeviceNumber(context, request.deviceId);
  const entries = request.mutations.map(parseMutation);
  const outcome = await applyBatch(context, request.deviceId, entries.filter(isMutation));

  const visits = outcome.visits.filter((visit) => canViewVisit(actor, visit));
  const visibleVisitIds = new Set(visits.map(({ id }) => id));
  return {
    results: entries.flatMap((entry) =>
      isMutation(entry) ? (outcome.resultsById.get(entry.id) ?? []) : entry,
    ),
    visits,
    events: outcome.changeSet.events.filter(({ visitId }) => visibleVisitIds.has(visitId)),
    messages: outcome.changeSet.messages.filter(({ visitId }) => visibleVisitIds.has(visitId)),
    rollCalls: isDeskRole(actor.role) ? outcome.rollCalls : [],
    badges: visits.flatMap(({ id, provisionalBadge, badgeNo }) =>
      badgeNo === null ? [] : [{ visitId: id, provisionalBadge, badgeNo }],
    ),
    deviceNumber,
    serverTime: services.getCurrentTime(),
  };
}
