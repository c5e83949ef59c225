import type { FailureCode } from '../../../shared/api/failures';
import type { QueuedMutation } from '../../../store/database/mutationTable';

const FIELD_FAILURES: FailureCode[] = [
  'VALIDATION_FAILED',
  'INVALID_REFERENCE',
  'EXPECTED_AT_IN_PAST',
  'HOST_CHANGE_FORBIDDEN',
];

/** Whether the server named `field` as a reason. Schema errors prefix it with `payload.`. */
export function isFieldRejected({ rejection }: QueuedMutation, field: string): boolean {
  if (rejection?.code === 'HOST_CHANGE_FORBIDDEN') return field === 'hostUserId';
  const paths = Object.keys(rejection?.fields ?? {});
  return paths.includes(field) || paths.includes(`payload.${field}`);
}

/** The form that can correct a rejected mutation, or null if no input would change the result. */
export function getFixKind({ mutation, rejection }: QueuedMutation): 'fields' | 'photo' | null {
  if (rejection?.code === 'PHOTO_REQUIRED') return 'photo';
  const hasFields = mutation.type === 'visit.create' || mutation.type === 'visit.update';
  return hasFields && FIELD_FAILURES.some((code) => code === rejection?.code) ? 'fields' : null;
}
