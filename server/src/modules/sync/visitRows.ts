import type { Visit, VisitEvent } from '../../generated/prisma/client.ts';
import { buildSearchKey } from '../../rules/searchRules.ts';
import { getVisitAt } from '../../rules/visitRules.ts';
import type { EventDraft } from './batch.ts';

/** Sets the columns that follow from the others. Every write of a visit passes through it. */
export function stampVisit(visit: Visit, now: Date, changeSeq: number): Visit {
  return {
    ...visit,
    visitAt: getVisitAt(visit),
    searchKey: buildSearchKey(visit),
    updatedAt: now,
    changeSeq,
  };
}

export function createEvent(
  visit: Visit,
  draft: EventDraft,
  source: Pick<VisitEvent, 'id' | 'actorId' | 'at'>,
): VisitEvent {
  const defaults = {
    action: null,
    fromStatus: null,
    toStatus: null,
    reason: null,
    changedFields: [],
    ignoredSettings: [],
  };
  return {
    ...defaults,
    ...draft,
    ...source,
    orgId: visit.orgId,
    visitId: visit.id,
    changeSeq: visit.changeSeq,
  };
}
