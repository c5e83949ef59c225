import type { OrganizationWrite } from '../../database/organizationWrite.ts';
import type { RollCallChange } from '../../rules/rollCallRules.ts';
import { getEarlierInstant } from '../../time.ts';
import type { Mutation } from '../sync/schemas.ts';
import { findRollCalls } from './rollCallQueries.ts';
import type { FormattedRollCall } from './schemas.ts';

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

/** Reads the roll calls that `changes` name or can merge into. No change means no query. */
export async function loadRollCalls(
  { transaction }: OrganizationWrite,
  changes: RollCallChange[],
): Promise<FormattedRollCall[]> {
  const [earliestTimestamp] = changes.map(({ timestamp }) => timestamp).sort();
  if (earliestTimestamp === undefined) return [];
  const ids = changes.map(({ payload }) => payload.rollCallId);
  return findRollCalls(transaction, {
    OR: [
      { id: { in: ids } },
      { mergedIds: { hasSome: ids } },
      { endedAt: null },
      { endedAt: { gte: earliestTimestamp } },
    ],
  });
}
