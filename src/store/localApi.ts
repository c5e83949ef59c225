import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import { getFailure, type Failure } from '../shared/api/failures';
import type { SqlConnection } from '../shared/platform/sqlConnection';
import { requireActiveSession, type AppState, type Runtime } from './runtime';
import { LOCAL_TAGS } from './sync/syncContext';

type LocalRead = (sql: SqlConnection, orgId: string) => Promise<unknown>;

const readLocalDatabase: BaseQueryFn<LocalRead, unknown, Failure> = async (
  read,
  { extra, getState },
) => {
  try {
    const { session, orgId } = requireActiveSession(extra as Runtime, getState() as AppState);
    return { data: await session.database.read((sql) => read(sql, orgId)) };
  } catch (error) {
    return { error: getFailure(error) };
  }
};

/**
 * Mirrors the rows in view from the device database, for the active organization. It is separate
 * from `serverApi` because RTK Query delays invalidation until every query of an API has settled,
 * and the desk must not wait for the network.
 */
export const localApi = createApi({
  reducerPath: 'localApi',
  baseQuery: readLocalDatabase,
  tagTypes: LOCAL_TAGS,
  keepUnusedDataFor: 10,
  endpoints: () => ({}),
});
