import { isDeepStrictEqual } from 'node:util';
import { ApiError } from '../../../errors.ts';
import type { Visit } from '../../../generated/prisma/client.ts';
import { canEditVisit, isHostChangeAllowed } from '../../../rules/visitRules.ts';
import { assertWritable } from '../../billing/subscriptionRules.ts';
import type { VisitChanges } from '../../visits/schemas.ts';
import type { Batch, MutationOutcome } from '../batch.ts';
import type { MutationOf } from '../schemas.ts';
import { assertValidFields } from './fieldChecks.ts';
import { getFieldStamps, getWinningStamp } from './fieldStamps.ts';

/** Sorts after every UUID, so a live write wins a tie with a queued one. */
const LIVE_WRITE_DEVICE_ID = 'live';

export function updateVisit(
  batch: Batch,
  visit: Visit,
  { payload, timestamp }: MutationOf<'visit.update'>,
): MutationOutcome {
  assertWritable(batch.subscription, timestamp);
  if (!canEditVisit(batch.actor, visit)) {
    throw new ApiError(
      'VISIT_NOT_EDITABLE',
      `role ${batch.actor.role} may not edit a visit with status ${visit.status}`,
      { actorId: visit.statusChangedBy },
    );
  }

  const fieldStamps = getFieldStamps(visit);
  const stamp = {
    timestamp: timestamp.getTime(),
    deviceId: batch.deviceId ?? LIVE_WRITE_DEVICE_ID,
  };
  const changedFields: (keyof VisitChanges)[] = [];
  for (const field of Object.keys(payload) as (keyof VisitChanges)[]) {
    const winningStamp = getWinningStamp(fieldStamps[field], stamp);
    if (!winningStamp) continue;
    fieldStamps[field] = winningStamp;
    if (!isDeepStrictEqual(payload[field], visit[field])) changedFields.push(field);
  }

  const changes: VisitChanges = Object.fromEntries(
    changedFields.map((field) => [field, payload[field]]),
  );
  assertValidFields(batch, changes, timestamp);
  const updatedVisit = { ...visit, ...changes, fieldStamps };
  if (!isHostChangeAllowed(batch.actor, visit, updatedVisit.hostUserId)) {
    throw new ApiError(
      'HOST_CHANGE_FORBIDDEN',
      'hostUserId cannot become null or the actor while status is pending_approval',
    );
  }
  if (visit.hostUserId !== null && changedFields.includes('hostUserId')) {
    updatedVisit.formerHostUserIds = [...new Set([...visit.formerHostUserIds, visit.hostUserId])];
  }
  return {
    visit: updatedVisit,
    ...(changedFields.length > 0 && { event: { kind: 'edited', changedFields } }),
  };
}
