import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Skeleton from '../../../shared/components/Skeleton';
import Stack from '../../../shared/components/Stack';

const CHART_HEIGHT = 232;
const BAR_HEIGHTS = [120, 150, 180, 140, 100, 40, 60];

export default function DailyChartSkeleton() {
  const { t } = useTranslation();
  return (
    <Stack
      isRow
      gap="md"
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.chart}
    >
      {BAR_HEIGHTS.map((height) => (
        <Stack key={height} isFlexible>
          <Skeleton height={height} />
        </Stack>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({ chart: { height: CHART_HEIGHT, alignItems: 'flex-end' } });
