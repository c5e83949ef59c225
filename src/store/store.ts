import {
  configureStore,
  createListenerMiddleware,
  isAnyOf,
  type Middleware,
} from '@reduxjs/toolkit';
import { createHttpClient } from '../shared/api/httpClient';
import type { AppServices } from '../shared/platform/services';
import { localApi } from './localApi';
import { preferencesSlice } from './preferencesSlice';
import type { Runtime } from './runtime';
import { serverApi } from './serverApi';
import { organizationActivated, sessionSlice, signedOut } from './session/sessionSlice';
import { syncSlice } from './sync/syncSlice';

const isIdentityChange = isAnyOf(signedOut, organizationActivated);

/** No query result outlives the user and organization that it was read for. */
const resetQueriesOnIdentityChange: Middleware =
  ({ dispatch }) =>
  (next) =>
  (action) => {
    const result = next(action);
    if (isIdentityChange(action)) {
      dispatch(localApi.util.resetApiState());
      dispatch(serverApi.util.resetApiState());
    }
    return result;
  };

export function createStore(services: AppServices) {
  const runtime: Runtime = {
    services,
    sendPublicRequest: createHttpClient(services.apiUrl),
    session: null,
  };
  return configureStore({
    reducer: {
      session: sessionSlice.reducer,
      sync: syncSlice.reducer,
      preferences: preferencesSlice.reducer,
      [localApi.reducerPath]: localApi.reducer,
      [serverApi.reducerPath]: serverApi.reducer,
    },
    middleware: (getDefaultMiddleware) =>
      // Both development checks walk every cached row on each action, which stalls long lists.
      getDefaultMiddleware({
        thunk: { extraArgument: runtime },
        immutableCheck: false,
        serializableCheck: false,
      })
        // On Hermes, concat returns a plain array, so prepend must come first.
        .prepend(createListenerMiddleware().middleware)
        .concat(localApi.middleware, serverApi.middleware, resetQueriesOnIdentityChange),
  });
}

export type AppStore = ReturnType<typeof createStore>;
