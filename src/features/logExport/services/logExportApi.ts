import type { paths } from '../../../shared/api/generated/schema';
import type { Schemas } from '../../../shared/api/types';
import type { CsvFile } from '../../../shared/platform/documents';
import { requireActiveSession, type AppThunk } from '../../../store/runtime';
import { serverApi } from '../../../store/serverApi';

export type ExportFilter = NonNullable<
  paths['/orgs/{orgId}/log-export']['get']['parameters']['query']
>;

export const { useGetExportSummaryQuery } = serverApi.injectEndpoints({
  endpoints: (build) => ({
    getExportSummary: build.query<Schemas['ExportSummary'], ExportFilter>({
      query: (params) => ({ url: 'log-export/summary', params }),
      keepUnusedDataFor: 0,
    }),
  }),
});

function buildQueryString(filter: ExportFilter): string {
  return Object.entries(filter)
    .flatMap(([name, value]) => (value ? `${name}=${encodeURIComponent(value)}` : []))
    .join('&');
}

export const downloadExport =
  (
    file: CsvFile,
    filter: ExportFilter,
    options: { signal: AbortSignal; onProgress(receivedByteCount: number): void },
  ): AppThunk<Promise<void>> =>
  async (_dispatch, getState, runtime) => {
    const { session, orgId } = requireActiveSession(runtime, getState());
    // The download bypasses the HTTP client, so this request renews an expired access token first.
    await session.sendRequest({ url: '/me' });
    await file.download({
      ...options,
      url: `${runtime.services.apiUrl}/orgs/${orgId}/log-export?${buildQueryString(filter)}`,
      headers: { Authorization: `Bearer ${session.getAccessToken()}` },
    });
  };
