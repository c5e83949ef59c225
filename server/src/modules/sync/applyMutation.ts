import { ApiError, requireFound } from '../../errors.ts';
import type { Visit } from '../../generated/prisma/client.ts';
import { canViewVisit, isDeskRole } from '../../rules/visitRules.ts';
import { getEarlierInstant, getLocalDate } from '../../time.ts';
import { addNotifications } from '../notifications/addNotifications.ts';
import { applyRollCallMutation } from '../rollCall/applyRollCallMutation.ts';
import { createRollCallChange } from '../rollCall/rollCallChanges.ts';
import { recordDecision } from '../watchlist/recordDecision.ts';
import type { Batch, MutationOutcome } from './batch.ts';
import type { ChangeSet } from './changeSet.ts';
import { assignBadge } from './mutations/assignBadge.ts';
import { createMessage } from './mutations/createMessage.ts';
import { createVisit } from './mutations/createVisit.ts';
import { transitionVisit } from './mutations/transitionVisit.ts';
import { updateVisit } from './mutations/updateVisit.ts';
import type { Mutation, MutationResult, SafetyMutation, VisitMutation } from './schemas.ts';
import { createEvent, stampVisit } from './visitRows.ts';

export function createRejection(id: string, error: unknown): MutationResult {
  if (!(error instanceof ApiError)) throw error;
  return { id, status: 'rejected', code: error.code, message: error.message, ...error.details };
}

function getOutcome(batch: Batch, mutation: VisitMutation): MutationOutcome {
  if (mutation.type === 'visit.create') return createVisit(batch, mutation);

  const storedVisit = batch.visits.get(mutation.visitId);
  const visit = requireFound(
    storedVisit && canViewVisit(batch.actor, storedVisit) ? storedVisit : null,
    `visit ${mutation.visitId}`,
  );
  if (visit.anonymizedAt) throw new ApiError('VISIT_ANONYMIZED', `visit ${visit.id} is anonymized`);
  switch (mutation.type) {
    case 'visit.update':
      return updateVisit(batch, visit, mutation);
    case 'visit.transition':
      return transitionVisit(batch, visit, mutation);
    case 'visit.assign_badge':
      return assignBadge(batch, visit, mutation);
    case 'message.create':
      return createMessage(batch, visit, mutation);
  }
}

function assignBadgeNumber(batch: Batch, visit: Visit): Visit {
  if (visit.checkedInAt === null || visit.badgeNo !== null) return visit;
  const badgeDate = getLocalDate(visit.checkedInAt, batch.organization.timezone);
  const badgeNo = (batch.lastBadgeNumbers.get(badgeDate) ?? 0) + 1;
  batch.lastBadgeNumbers.set(badgeDate, badgeNo);
  return { ...visit, badgeDate, badgeNo };
}

function applyVisitMutation(
  batch: Batch,
  changeSet: ChangeSet,
  mutation: VisitMutation,
  changeSeq: number,
): MutationOutcome['notice'] {
  const outcome = getOutcome(batch, mutation);
  if (outcome.visit) {
    const visit = stampVisit(assignBadgeNumber(batch, outcome.visit), batch.now, changeSeq);
    batch.visits.set(visit.id, visit);
    changeSet.visits.set(visit.id, visit);
    const source = { id: mutation.id, actorId: batch.actor.userId, at: mutation.timestamp };
    const event = outcome.event && createEvent(visit, outcome.event, source);
    if (event) changeSet.events.push(event);
    if (outcome.message) changeSet.messages.push(outcome.message);
    addNotifications(batch, changeSet, { visit, event, message: outcome.message });
  }
  return outcome.notice;
}

/** These record what happened at the desk, so an ended subscription does not refuse them. */
function applySafetyMutation(
  batch: Batch,
  changeSet: ChangeSet,
  mutation: SafetyMutation,
  changeSeq: number,
): void {
  const { role, userId } = batch.actor;
  if (!isDeskRole(role)) throw new ApiError('FORBIDDEN', `role ${role} is not a desk role`);
  if (mutation.type === 'watchlist.decide') {
    recordDecision(batch, changeSet, mutation, changeSeq);
  } else {
    const change = createRollCallChange(mutation, userId, batch.now);
    applyRollCallMutation(batch, changeSet, change, changeSeq);
  }
}

/**
 * Applies `input` to `batch`, adds the rows to write to `changeSet`, and returns the result.
 * A rule throws its refusal before it changes either.
 */
export function applyMutation(
  batch: Batch,
  changeSet: ChangeSet,
  input: Mutation,
  changeSeq: number,
): MutationResult {
  const mutation = { ...input, timestamp: getEarlierInstant(input.timestamp, batch.now) };
  try {
    if (mutation.visitId === null) {
      applySafetyMutation(batch, changeSet, mutation, changeSeq);
      return { id: mutation.id, status: 'applied' };
    }
    const notice = applyVisitMutation(batch, changeSet, mutation, changeSeq);
    return { id: mutation.id, status: 'applied', ...notice };
  } catch (error) {
    return createRejection(mutation.id, error);
  }
}
