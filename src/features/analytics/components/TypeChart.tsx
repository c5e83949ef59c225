import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PieChart } from 'react-native-gifted-charts';
import AppText from '../../../shared/components/AppText';
import Stack from '../../../shared/components/Stack';
import Touchable from '../../../shared/components/Touchable';
import { joinParts } from '../../../shared/i18n/formatting';
import { createStyles, useTheme } from '../../../shared/theme/ThemeContext';
import { radii, sizes, spacing } from '../../../shared/theme/tokens';
import { useWorkspace } from '../../../store/workspace';
import type { Analytics } from '../services/analyticsApi';

const SERIES_COLORS = ['primary', 'chartTeal', 'chartAmber', 'chartViolet', 'chartRose'] as const;
const RADIUS = 84;
const INNER_RADIUS = 58;
const MIN_LEGEND_WIDTH = 170;

/** Types beyond SERIES_COLORS share one neutral color. The legend is the text alternative. */
export default function TypeChart({ analytics }: { analytics: Analytics }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { namesById } = useWorkspace();
  const [selectedId, setSelectedId] = useState<string | null>(null);

  const slices = analytics.byType.map((row, index) => ({
    ...row,
    share: t('analytics.percent', { value: row.visitorCount / analytics.visitorCount }),
    color: colors[SERIES_COLORS[index] ?? 'inputBorder'],
    onPress: () => setSelectedId(row.id === selectedId ? null : row.id),
  }));
  const selectedSlice = slices.find(({ id }) => id === selectedId);
  const centerCount = (selectedSlice ?? analytics).visitorCount;

  return (
    <Stack isRow isWrapping gap="lg" style={styles.chart}>
      <View aria-hidden>
        <PieChart
          donut
          radius={RADIUS}
          innerRadius={INNER_RADIUS}
          innerCircleColor={colors.surface}
          data={slices.map(({ id, visitorCount, color, onPress }) => ({
            value: visitorCount,
            color: !selectedSlice || id === selectedId ? color : colors.border,
            onPress,
          }))}
        />
        <View style={styles.center}>
          <AppText variant="heading">{t('analytics.number', { value: centerCount })}</AppText>
          <AppText variant="caption" color="textSecondary">
            {t('analytics.visitorUnit', { count: centerCount })}
          </AppText>
        </View>
      </View>
      <View style={styles.legend}>
        {slices.map(({ id, visitorCount, share, color, onPress }) => (
          <Touchable
            key={id}
            aria-label={joinParts(
              t('analytics.rowSummary', { name: namesById[id], count: visitorCount }),
              share,
            )}
            onPress={onPress}
            style={[styles.row, id === selectedId && styles.selectedRow]}
          >
            <View style={[styles.swatch, { backgroundColor: color }]} />
            <AppText numberOfLines={2} style={styles.name}>
              {namesById[id]}
            </AppText>
            <AppText variant="bodyStrong">{share}</AppText>
          </Touchable>
        ))}
      </View>
    </Stack>
  );
}

const useStyles = createStyles((colors) => ({
  chart: { flexGrow: 1, justifyContent: 'center', alignContent: 'center' },
  center: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  legend: { flexGrow: 1, flexBasis: MIN_LEGEND_WIDTH },
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.tag,
  },
  selectedRow: { backgroundColor: colors.primaryContainer },
  swatch: { width: spacing.md, height: spacing.md, borderRadius: spacing.xs },
  name: { flex: 1 },
}));
