import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Failure } from '../../shared/api/failures';
import type { Notification } from '../../shared/api/types';
import { signedOut } from '../session/sessionSlice';
import type { SyncNotice } from './syncContext';

interface SyncStatus {
  /** Why the last sync failed, or null if it succeeded. */
  failure: Failure | null;
  isSyncing: boolean;
}

const initialState: SyncStatus = { failure: null, isSyncing: false };

export const noticeReceived = createAction<SyncNotice>('sync/noticeReceived');
export const notificationReceived = createAction<Notification>('sync/notificationReceived');

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    syncStarted: (state) => ({ ...state, isSyncing: true }),
    probeFailed: (state, { payload }: PayloadAction<Failure>) => ({ ...state, failure: payload }),
    syncFinished: (_state, { payload }: PayloadAction<Failure | null>) => ({
      failure: payload,
      isSyncing: false,
    }),
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => initialState),
  selectors: {
    /** The server cannot be reached, or cannot answer. */
    selectIsOffline: ({ failure }) => failure !== null && failure.code !== 'LOCAL_STORAGE_FAILED',
    selectHasStorageFailed: ({ failure }) => failure?.code === 'LOCAL_STORAGE_FAILED',
  },
});

export const { syncStarted, probeFailed, syncFinished } = syncSlice.actions;
export const { selectIsOffline, selectHasStorageFailed } = syncSlice.selectors;
