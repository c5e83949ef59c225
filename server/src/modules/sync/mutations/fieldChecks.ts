import { ApiError } from '../../../errors.ts';
import { MAX_EXPECTED_AT_AGE_MS } from '../../../rules/visitRules.ts';
import type { VisitChanges } from '../../visits/schemas.ts';
import type { Batch } from '../batch.ts';

function assertReference(
  batch: Batch,
  field: string,
  row: { archived: boolean } | undefined,
): void {
  // A queued mutation may name a row that was archived while its device was offline.
  if (row && (!row.archived || batch.deviceId !== null)) return;
  throw new ApiError('INVALID_REFERENCE', `${field} is unknown or no longer in use`, {
    fields: { [field]: 'is unknown or no longer in use' },
  });
}

/** Checks the fields that a mutation sets or changes. */
export function assertValidFields(batch: Batch, fields: VisitChanges, timestamp: Date): void {
  const { typeId, purposeId, departmentId, hostUserId, expectedAt } = fields;
  if (typeId) assertReference(batch, 'typeId', batch.types.get(typeId));
  if (purposeId) assertReference(batch, 'purposeId', batch.purposes.get(purposeId));
  if (departmentId) assertReference(batch, 'departmentId', batch.departments.get(departmentId));
  if (hostUserId) {
    const host = batch.members.get(hostUserId);
    assertReference(batch, 'hostUserId', host && { archived: !host.active });
  }
  if (expectedAt && timestamp.getTime() - expectedAt.getTime() > MAX_EXPECTED_AT_AGE_MS) {
    throw new ApiError(
      'EXPECTED_AT_IN_PAST',
      `expectedAt is more than ${MAX_EXPECTED_AT_AGE_MS} ms before timestamp ${timestamp.toISOString()}`,
    );
  }
}
