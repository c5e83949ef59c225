import type { FailureCode } from '../../../shared/api/failures';
import type { QueuedMutation } from '../../../store/database/mutationTable';

const FIELD_FAILURES: FailureCode[] = [
  'VALIDATION_FAILED',
  'INVALID_REFERENCE',
  'EXPECTED_AT_IN_PAST',
  'HOST_CHANGE_FORBIDDEN',
];

/** The form that can correct a rejected mutation, or null if no input would change the result. */
export function getFixKind({ mutation, rejection }: QueuedMutation): 'fields' | 'photo' | null {
  if (rejection?.code === 'PHOTO_REQUIRED') return 'photo';
  const hasFields = mutation.type === 'visit.create' || mutation.type === 'visit.update';
  return hasFields && FIELD_FAILURES.some((code) => code === rejection?.code) ? 'fields' : null;
}
