import type { Visit } from '../../../generated/prisma/client.ts';
import { assertWritable } from '../../billing/subscriptionRules.ts';
import type { Batch, MutationOutcome } from '../batch.ts';
import type { MutationOf } from '../schemas.ts';

export function createMessage(
  batch: Batch,
  visit: Visit,
  { id, timestamp, payload }: MutationOf<'message.create'>,
): MutationOutcome {
  assertWritable(batch.subscription, timestamp);
  return {
    // Returning the visit advances its changeSeq, by which the change feed finds the message.
    visit,
    message: {
      id,
      orgId: visit.orgId,
      visitId: visit.id,
      authorId: batch.actor.userId,
      body: payload.body,
      at: timestamp,
    },
  };
}
