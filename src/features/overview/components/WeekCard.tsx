import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import AppText from '../../../shared/components/AppText';
import AsyncContent from '../../../shared/components/AsyncContent';
import { formatDuration, joinParts } from '../../../shared/i18n/formatting';
import ChartCard from '../../analytics/components/ChartCard';
import DailyChart from '../../analytics/components/DailyChart';
import DailyChartSkeleton from '../../analytics/components/DailyChartSkeleton';
import { useAnalytics } from '../../analytics/hooks/useAnalytics';

const DAY_COUNT = 7;

export default function WeekCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { query } = useAnalytics(DAY_COUNT);

  return (
    <ChartCard
      title={t('analytics.filters.lastDays', { count: DAY_COUNT })}
      action={{
        label: t('overview.week.details'),
        onPress: () => navigation.navigate('Analytics'),
      }}
    >
      <AsyncContent query={query} skeleton={<DailyChartSkeleton />}>
        {(analytics) =>
          analytics.visitorCount === 0 ? (
            <AppText color="textSecondary">{t('overview.week.empty')}</AppText>
          ) : (
            <>
              <AppText color="textSecondary">
                {joinParts(
                  t('analytics.visitorCount', { count: analytics.visitorCount }),
                  analytics.averageDurationSeconds !== null &&
                    t('overview.week.average', {
                      duration: formatDuration(analytics.averageDurationSeconds * 1000),
                    }),
                )}
              </AppText>
              <DailyChart analytics={analytics} />
            </>
          )
        }
      </AsyncContent>
    </ChartCard>
  );
}
