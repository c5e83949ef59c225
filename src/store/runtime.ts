import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import type { Socket } from 'socket.io-client';
import { FailureError } from '../shared/api/failures';
import type { SendRequest } from '../shared/api/httpClient';
import type { AppServices } from '../shared/platform/services';
import type { preferencesSlice } from './preferencesSlice';
import type { AuthenticatedClient } from './session/authenticatedClient';
import type { sessionSlice } from './session/sessionSlice';
import type { RetryingTask } from './sync/createRetryingTask';
import type { SyncContext } from './sync/syncContext';
import type { syncSlice } from './sync/syncSlice';

/** The open resources of the signed-in user. */
export interface UserSession extends SyncContext, AuthenticatedClient {
  recordSync: RetryingTask;
  photoSync: RetryingTask;
  /** The active organization's socket, once live sync has started. */
  socket?: Socket;
}

/** The extra argument of every thunk: what cannot live in the Redux state. */
export interface Runtime {
  services: AppServices;
  sendPublicRequest: SendRequest;
  session: UserSession | null;
}

export interface AppState {
  session: ReturnType<typeof sessionSlice.reducer>;
  sync: ReturnType<typeof syncSlice.reducer>;
  preferences: ReturnType<typeof preferencesSlice.reducer>;
}

export type AppThunk<Result> = ThunkAction<Result, AppState, Runtime, UnknownAction>;

export function requireSession({ session }: Runtime): UserSession {
  if (!session)
    throw new FailureError({ code: 'UNAUTHENTICATED', message: 'no user is signed in' });
  return session;
}

export function requireActiveSession(runtime: Runtime, { session: { orgId } }: AppState) {
  if (!orgId) throw new FailureError({ code: 'NOT_FOUND', message: 'no organization is active' });
  return { session: requireSession(runtime), orgId };
}
