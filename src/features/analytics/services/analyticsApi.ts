import type { paths } from '../../../shared/api/generated/schema';
import type { Schemas } from '../../../shared/api/types';
import { serverApi } from '../../../store/serverApi';

export type Analytics = Schemas['Analytics'];
type AnalyticsQuery = paths['/orgs/{orgId}/analytics']['get']['parameters']['query'];

export const { useGetAnalyticsQuery } = serverApi.injectEndpoints({
  endpoints: (build) => ({
    getAnalytics: build.query<Analytics, AnalyticsQuery>({
      query: (params) => ({ url: 'analytics', params }),
    }),
  }),
});
