import { addDays, getLocalDate } from '../../../shared/utils/time';
import { useRefetchOnSync } from '../../../store/useRefetchOnSync';
import { useCurrentTime, useWorkspace } from '../../../store/workspace';
import { useGetAnalyticsQuery } from '../services/analyticsApi';

/** The figures of the `dayCount` days that end today. `data` never belongs to other filters. */
export function useAnalytics(dayCount: number, departmentId?: string) {
  const { timezone } = useWorkspace().organization;
  const to = getLocalDate(useCurrentTime(), timezone);
  const from = addDays(to, 1 - dayCount);
  const { currentData, error, refetch } = useGetAnalyticsQuery({ from, to, departmentId });
  useRefetchOnSync({ refetch });
  return { from, to, query: { data: currentData, error, refetch } };
}
