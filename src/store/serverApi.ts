import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { AxiosRequestConfig } from 'axios';
import { getFailure, type Failure } from '../shared/api/failures';
import { requireSession, type AppState, type Runtime } from './runtime';
import { getOrganizationHeaders } from './sync/syncContext';

/** A `url` without a leading slash is relative to `/orgs/:orgId/` of the active organization. */
const sendServerRequest: BaseQueryFn<
  AxiosRequestConfig & { url: string },
  unknown,
  Failure
> = async (config, { extra, getState, type }) => {
  try {
    const session = requireSession(extra as Runtime);
    const { orgId } = (getState() as AppState).session;
    const data = await session.sendRequest({
      ...config,
      url: config.url.startsWith('/') ? config.url : `/orgs/${orgId}/${config.url}`,
      headers: { ...config.headers, ...(orgId && getOrganizationHeaders(orgId)) },
    });
    // Screens read the device database, so a write is complete once its effect has been pulled.
    if (type === 'mutation') await session.recordSync.run();
    return { data };
  } catch (error) {
    return { error: getFailure(error) };
  }
};

/** For what needs a connection. Features inject their endpoints. */
export const serverApi = createApi({
  reducerPath: 'serverApi',
  baseQuery: sendServerRequest,
  endpoints: () => ({}),
});
