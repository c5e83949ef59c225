import { ApiError } from '../../../errors.ts';
import type { Visit } from '../../../generated/prisma/client.ts';
import { isDeskRole } from '../../../rules/visitRules.ts';
import type { Batch, MutationOutcome } from '../batch.ts';
import type { MutationOf } from '../schemas.ts';

export function addProvisionalBadge(
  visit: Visit,
  provisionalBadge: string | null | undefined,
): Visit {
  if (
    !provisionalBadge ||
    [visit.provisionalBadge, ...visit.otherProvisionalBadges].includes(provisionalBadge)
  )
    return visit;
  return visit.provisionalBadge === null
    ? { ...visit, provisionalBadge }
    : { ...visit, otherProvisionalBadges: [...visit.otherProvisionalBadges, provisionalBadge] };
}

/** Records a provisional badge that a desk issued after its check-in request went unanswered. */
export function assignBadge(
  { actor }: Batch,
  visit: Visit,
  { payload }: MutationOf<'visit.assign_badge'>,
): MutationOutcome {
  if (!isDeskRole(actor.role))
    throw new ApiError('FORBIDDEN', `role ${actor.role} may not assign a badge`);
  return { visit: addProvisionalBadge(visit, payload.provisionalBadge) };
}
