import type { RollCallChange } from '../../rules/rollCallRules.ts';
import { getEarlierInstant } from '../../time.ts';
import type { Mutation } from '../sync/schemas.ts';

type RollCallMutation = Extract<Mutation, { type: RollCallChange['type'] }>;

export function isRollCallMutation(mutation: Mutation): mutation is RollCallMutation {
  return mutation.type.startsWith('roll_call.');
}

export function createRollCallChange(
  mutation: RollCallMutation,
  actorId: string,
  now: Date,
): RollCallChange {
  const timestamp = getEarlierInstant(mutation.timestamp, now).toISOString();
  return { ...mutation, timestamp, actorId };
}
