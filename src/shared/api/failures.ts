import type { Schemas } from './types';

/** The server's error codes, and the failures that arise on the device. */
export type FailureCode =
  Schemas['ErrorCode'] | 'NETWORK_UNAVAILABLE' | 'LOCAL_STORAGE_FAILED' | 'DATABASE_UNREADABLE';

/** The serializable form that the store holds. */
export interface Failure extends Pick<Schemas['Error'], 'message' | 'fields' | 'actorId'> {
  code: FailureCode;
}

export class FailureError extends Error {
  constructor(readonly failure: Failure) {
    super(`${failure.code}: ${failure.message}`);
  }
}

function isFailure(value: unknown): value is Failure {
  return (
    typeof value === 'object' && value !== null && !(value instanceof Error) && 'code' in value
  );
}

/** Accepts anything that a thunk, an `unwrap()` or a query can fail with. */
export function getFailure(error: unknown): Failure {
  if (error instanceof FailureError) return error.failure;
  return isFailure(error) ? error : { code: 'INTERNAL_ERROR', message: String(error) };
}
