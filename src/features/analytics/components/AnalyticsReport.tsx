import { useTranslation } from 'react-i18next';
import EmptyState from '../../../shared/components/EmptyState';
import Stack from '../../../shared/components/Stack';
import { useLayout } from '../../../shared/hooks/useLayout';
import { formatDuration } from '../../../shared/i18n/formatting';
import type { Analytics } from '../services/analyticsApi';
import ChartCard from './ChartCard';
import CounterGrid from './CounterGrid';
import DailyChart from './DailyChart';
import DepartmentChart from './DepartmentChart';
import TypeChart from './TypeChart';

interface AnalyticsReportProps {
  analytics: Analytics;
  onSelectDepartment(departmentId: string): void;
}

export default function AnalyticsReport({ analytics, onSelectDepartment }: AnalyticsReportProps) {
  const { t } = useTranslation();
  const { isExpanded } = useLayout();
  const { visitorCount, averageDurationSeconds, busiestHour, onSiteCount } = analytics;

  return (
    <>
      <CounterGrid
        counters={[
          {
            label: t('analytics.counters.visitors'),
            value: t('analytics.number', { value: visitorCount }),
            icon: 'visitors',
          },
          {
            label: t('analytics.counters.averageDuration'),
            value:
              averageDurationSeconds === null
                ? undefined
                : formatDuration(averageDurationSeconds * 1000),
            icon: 'duration',
          },
          {
            label: t('analytics.counters.busiestHour'),
            value:
              busiestHour === null
                ? undefined
                : t('analytics.hourRange', { start: busiestHour, end: busiestHour + 1 }),
            icon: 'trend',
          },
          {
            label: t('analytics.counters.onSite'),
            value: onSiteCount,
            icon: 'onSite',
            tone: 'success',
          },
        ]}
      />
      {visitorCount === 0 ? (
        <EmptyState
          icon="analytics"
          title={t('analytics.empty.title')}
          message={t('analytics.empty.message')}
        />
      ) : (
        <>
          <ChartCard title={t('analytics.daily.title')}>
            <DailyChart analytics={analytics} />
          </ChartCard>
          <Stack isRow={isExpanded} gap="lg">
            <ChartCard title={t('analytics.byDepartment')} isFlexible={isExpanded}>
              <DepartmentChart rows={analytics.byDepartment} onSelect={onSelectDepartment} />
            </ChartCard>
            <ChartCard title={t('analytics.byType')} isFlexible={isExpanded}>
              <TypeChart analytics={analytics} />
            </ChartCard>
          </Stack>
        </>
      )}
    </>
  );
}
