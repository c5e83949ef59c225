import { useTranslation } from 'react-i18next';
import Card from '../../../shared/components/Card';
import EmptyState from '../../../shared/components/EmptyState';
import Stack from '../../../shared/components/Stack';
import { useLayout } from '../../../shared/hooks/useLayout';
import type { Analytics } from '../services/analyticsApi';
import AnalyticsCounters from './AnalyticsCounters';
import BreakdownSkeleton from './BreakdownSkeleton';
import ChartCard from './ChartCard';
import DailyChart from './DailyChart';
import DailyChartSkeleton from './DailyChartSkeleton';
import DepartmentChart from './DepartmentChart';
import TypeChart from './TypeChart';

interface AnalyticsReportProps {
  /** Absent while loading: each card then holds a skeleton. */
  analytics?: Analytics;
  onSelectDepartment(departmentId: string): void;
}

export default function AnalyticsReport({ analytics, onSelectDepartment }: AnalyticsReportProps) {
  const { t } = useTranslation();
  const { isExpanded } = useLayout();

  if (analytics?.visitorCount === 0) {
    return (
      <>
        <AnalyticsCounters analytics={analytics} />
        <Card isFlush>
          <EmptyState
            icon="analytics"
            title={t('analytics.empty.title')}
            message={t('analytics.empty.message')}
          />
        </Card>
      </>
    );
  }

  return (
    <>
      <AnalyticsCounters analytics={analytics} />
      <ChartCard title={t('analytics.daily.title')}>
        {analytics ? <DailyChart analytics={analytics} /> : <DailyChartSkeleton />}
      </ChartCard>
      <Stack isRow={isExpanded} gap="lg">
        <ChartCard title={t('analytics.byDepartment')} isFlexible={isExpanded}>
          {analytics ? (
            <DepartmentChart rows={analytics.byDepartment} onSelect={onSelectDepartment} />
          ) : (
            <BreakdownSkeleton />
          )}
        </ChartCard>
        <ChartCard title={t('analytics.byType')} isFlexible={isExpanded}>
          {analytics ? <TypeChart analytics={analytics} /> : <BreakdownSkeleton />}
        </ChartCard>
      </Stack>
    </>
  );
}
