import { FailureError } from '../../shared/api/failures';
import {
  getTargetStatus,
  VISIT_TRANSITIONS,
  type VisitStatus,
} from '../../shared/api/generated/visitRules';
import type { Mutation } from '../../shared/api/types';
import type { SqlConnection } from '../../shared/platform/sqlConnection';
import { insertMutation } from '../database/mutationTable';
import { insertPhoto } from '../database/photoTables';
import { listRecords } from '../database/recordTable';
import { getSyncState, issueProvisionalBadge } from '../database/syncStateTable';
import { findVisit, type LocalVisit } from '../database/visitQueries';
import { reprojectVisits } from '../database/visitWrites';
import { createTimestamp } from './serverClock';
import type { SyncContext } from './syncContext';

type DraftOf<Each> = Each extends Mutation
  ? Omit<Each, 'id' | 'timestamp' | 'baseChangeSeq'>
  : never;
export type MutationDraft = DraftOf<Mutation>;

type VisitDraft = Extract<MutationDraft, { visitId: string }>;

interface EnqueueOptions {
  photoBase64?: string | null;
  /** An offline check-in gets its provisional badge at once. */
  isOffline?: boolean;
}

async function getDraftTargetStatus(
  sql: SqlConnection,
  orgId: string,
  draft: MutationDraft,
  visit: LocalVisit | null,
): Promise<VisitStatus | null> {
  const [organization] = await listRecords(sql, orgId, 'organization');
  const requireHostApproval = organization?.requireHostApproval ?? false;
  if (draft.type === 'visit.create') {
    const { initialStatus, hostUserId = null } = draft.payload;
    return initialStatus === 'expected'
      ? 'expected'
      : getTargetStatus('check_in', { hostUserId }, requireHostApproval);
  }
  if (draft.type !== 'visit.transition') return null;

  const { action } = draft.payload;
  if (visit?.status !== VISIT_TRANSITIONS[action].fromStatus) {
    throw new FailureError({
      code: 'INVALID_TRANSITION',
      message: `action ${action} is not allowed from status ${visit?.status}`,
      actorId: visit?.statusChangedBy,
    });
  }
  return getTargetStatus(action, visit, requireHostApproval);
}

async function createMutation(
  { services }: SyncContext,
  sql: SqlConnection,
  orgId: string,
  draft: MutationDraft,
): Promise<Mutation> {
  return {
    ...draft,
    id: services.createId(),
    timestamp: await createTimestamp(sql, services.getDeviceTime()),
    baseChangeSeq: (await getSyncState(sql, orgId)).changeSeq,
  };
}

/** Call inside a transaction. */
export async function insertVisitDraft(
  context: SyncContext,
  sql: SqlConnection,
  orgId: string,
  draft: VisitDraft,
  options: EnqueueOptions = {},
): Promise<void> {
  const { visitId } = draft;
  const visit = await findVisit(sql, orgId, visitId);
  // A form keeps one visitId, so submitting it twice registers one visit.
  if (draft.type === 'visit.create' && visit) return;
  const visitorName = draft.type === 'visit.create' ? draft.payload.name : visit?.name;
  if (visitorName === undefined)
    throw new FailureError({
      code: 'NOT_FOUND',
      message: `visit ${visitId} is not on this device`,
    });

  const targetStatus = await getDraftTargetStatus(sql, orgId, draft, visit);
  const mutation = await createMutation(context, sql, orgId, draft);
  if (
    options.isOffline &&
    targetStatus === 'checked_in' &&
    (mutation.type === 'visit.create' || mutation.type === 'visit.transition')
  ) {
    mutation.payload = {
      ...mutation.payload,
      provisionalBadge: await issueProvisionalBadge(sql, orgId),
    };
  }

  await insertMutation(sql, orgId, {
    mutation,
    actorId: context.userId,
    visitorName,
    targetStatus,
  });
  if (options.photoBase64) {
    await insertPhoto(
      sql,
      {
        id: context.services.createId(),
        orgId,
        visitId,
        visitorName,
        capturedAt: mutation.timestamp,
      },
      options.photoBase64,
    );
  }
  await reprojectVisits(sql, orgId, [visitId]);
}

/** Resolves once the mutation and its photo are committed to the device, with no network access. */
export async function enqueueMutation(
  context: SyncContext,
  orgId: string,
  draft: MutationDraft,
  options: EnqueueOptions = {},
): Promise<void> {
  await context.database.write(async (sql) => {
    if (draft.visitId !== null) return insertVisitDraft(context, sql, orgId, draft, options);
    const mutation = await createMutation(context, sql, orgId, draft);
    const entry = { mutation, actorId: context.userId, visitorName: '', targetStatus: null };
    return insertMutation(sql, orgId, entry);
  });
  context.onLocalChange(['Visits']);
}

export async function enqueuePhoto(
  context: SyncContext,
  visit: LocalVisit,
  base64: string,
): Promise<void> {
  await context.database.write(async (sql) => {
    const capturedAt = await createTimestamp(sql, context.services.getDeviceTime());
    await insertPhoto(
      sql,
      {
        id: context.services.createId(),
        orgId: visit.orgId,
        visitId: visit.id,
        visitorName: visit.name,
        capturedAt,
      },
      base64,
    );
  });
  context.onLocalChange(['Visits']);
}
