import { randomUUID } from 'node:crypto';
import { ApiError } from '../../../errors.ts';
import type { Visit } from '../../../generated/prisma/client.ts';
import { isDeskRole } from '../../../rules/visitRules.ts';
import { assertWritable } from '../../billing/subscriptionRules.ts';
import type { Batch, MutationOutcome } from '../batch.ts';
import type { MutationOf } from '../schemas.ts';
import { assertValidFields } from './fieldChecks.ts';
import { transitionVisit } from './transitionVisit.ts';

export function createVisit(batch: Batch, mutation: MutationOf<'visit.create'>): MutationOutcome {
  const { actor } = batch;
  const { visitId, timestamp } = mutation;
  const { initialStatus, hasPhoto = false, provisionalBadge, ...fields } = mutation.payload;
  if (batch.visits.has(visitId))
    throw new ApiError('VISIT_ALREADY_EXISTS', `visit ${visitId} already exists`);
  assertWritable(batch.subscription, timestamp);
  assertValidFields(batch, fields, timestamp);

  const visit: Visit = {
    company: null,
    note: null,
    expectedAt: null,
    visitorEmail: null,
    passToken: initialStatus === 'expected' ? randomUUID() : null,
    anonymizedAt: null,
    ...fields,
    id: visitId,
    orgId: batch.organization.id,
    hostUserId: fields.hostUserId ?? (isDeskRole(actor.role) ? null : actor.userId),
    hasPhoto: hasPhoto && isDeskRole(actor.role),
    photoKey: null,
    badgeNo: null,
    badgeDate: null,
    provisionalBadge: null,
    otherProvisionalBadges: [],
    status: 'expected',
    statusChangedBy: actor.userId,
    waitingSince: null,
    checkedInAt: null,
    checkedInBy: null,
    checkedOutAt: null,
    autoCheckedOut: false,
    visitAt: timestamp,
    createdBy: actor.userId,
    createdAt: timestamp,
    updatedAt: timestamp,
    changeSeq: 0,
    searchKey: '',
    fieldStamps: {},
    formerHostUserIds: [],
  };
  if (initialStatus === 'expected')
    return { visit, event: { kind: 'created', toStatus: 'expected' } };

  // A walk-in is an expected visit that is checked in at once, recorded as one event.
  const checkIn = transitionVisit(batch, visit, {
    ...mutation,
    type: 'visit.transition',
    payload: { action: 'check_in', provisionalBadge },
  });
  return { visit: checkIn.visit, event: { ...checkIn.event, kind: 'created', fromStatus: null } };
}
