import { randomUUID } from 'node:crypto';
import type { MemberContext } from '../../context.ts';
import { ApiError, requireFound } from '../../errors.ts';
import type { Message, Visit } from '../../generated/prisma/client.ts';
import { applyBatch } from './applyBatch.ts';
import type { MutationOf, VisitMutation } from './schemas.ts';

type DirectMutation = {
  [Type in VisitMutation['type']]: Pick<MutationOf<Type>, 'type' | 'visitId' | 'payload'> & {
    id?: string;
  };
}[VisitMutation['type']];

/** Applies one REST or socket write through the same rules as `/sync`, and throws a rejection. */
export async function applyDirectMutation(
  context: MemberContext,
  input: DirectMutation,
): Promise<Visit> {
  const mutation = { id: randomUUID(), timestamp: context.services.getCurrentTime(), ...input };
  const { resultsById, visits } = await applyBatch(context, null, [mutation]);
  const result = resultsById.get(mutation.id);
  if (result?.code)
    throw new ApiError(result.code, result.message ?? '', {
      fields: result.fields,
      actorId: result.actorId,
    });
  return requireFound(visits[0], `visit ${input.visitId}`);
}

/** `id` is both the message's id and its mutation's, so a repeat by any route stores it once. */
export async function sendMessage(
  context: MemberContext,
  { id, visitId, body }: Pick<Message, 'id' | 'visitId' | 'body'>,
): Promise<Message> {
  await applyDirectMutation(context, { id, type: 'message.create', visitId, payload: { body } });
  const message = await context.database.message.findFirst({
    where: { id, authorId: context.actor.userId },
  });
  return requireFound(message, `message ${id}`);
}
