import { requireFound } from '../../errors.ts';
import type { Visit } from '../../generated/prisma/client.ts';
import {
  addVisitIds,
  applyRollCallChange,
  findEndTime,
  ROLL_CALL_STATUSES,
  type RollCallChange,
} from '../../rules/rollCallRules.ts';
import { notifyMembers } from '../notifications/notifyMembers.ts';
import type { Batch } from '../sync/batch.ts';
import type { ChangeSet } from '../sync/changeSet.ts';

function wasPresentAt(visit: Visit, timestamp: string): boolean {
  const arrivedAt = visit.waitingSince ?? visit.checkedInAt;
  return (
    ROLL_CALL_STATUSES.some((status) => status === visit.status) &&
    arrivedAt !== null &&
    arrivedAt <= new Date(timestamp)
  );
}

function getHostIds(batch: Batch, visitIds: string[]): Set<string> {
  return new Set(visitIds.flatMap((visitId) => batch.visits.get(visitId)?.hostUserId ?? []));
}

export function applyRollCallMutation(
  batch: Batch,
  changeSet: ChangeSet,
  change: RollCallChange,
  changeSeq: number,
): void {
  const { rollCallId } = change.payload;
  const changed = requireFound(
    applyRollCallChange([...batch.rollCalls.values()], change, batch.rollCallChanges),
    `roll call ${rollCallId}`,
  );
  const previousVisitIds = batch.rollCalls.get(changed.id)?.visitIds ?? [];

  // An offline device does not know the visitors that other desks have admitted.
  const presentVisits =
    change.type === 'roll_call.mark'
      ? []
      : [...batch.visits.values()].filter((visit) => wasPresentAt(visit, change.timestamp));
  const rollCall = {
    ...addVisitIds(
      changed,
      presentVisits.map(({ id }) => id),
    ),
    orgId: batch.organization.id,
    changeSeq,
  };
  batch.rollCalls.set(rollCall.id, rollCall);
  changeSet.rollCalls.set(rollCall.id, rollCall);

  const isOver = (rollCall.endedAt ?? findEndTime(batch.rollCallChanges, rollCallId)) !== null;
  if (change.type !== 'roll_call.start' || isOver) return;
  const hostIds = getHostIds(batch, rollCall.visitIds);
  const notifiedHostIds = getHostIds(batch, previousVisitIds);
  notifyMembers(batch, changeSet, {
    template: 'roll_call_started',
    occurredAt: change.timestamp,
    changeSeq,
    isRecipient: ({ userId }) => hostIds.has(userId) && !notifiedHostIds.has(userId),
  });
}
