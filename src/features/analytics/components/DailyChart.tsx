import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import AppText from '../../../shared/components/AppText';
import Stack from '../../../shared/components/Stack';
import { joinParts } from '../../../shared/i18n/formatting';
import { createStyles, useTheme } from '../../../shared/theme/ThemeContext';
import { directions, radii, spacing, typography } from '../../../shared/theme/tokens';
import { playSelectionHaptic } from '../../../shared/utils/haptics';
import { formatLocalDate } from '../../../shared/utils/time';
import type { Analytics } from '../services/analyticsApi';
import { getAxisStep } from '../services/getAxisStep';
import DateAxis from './DateAxis';

const PLOT_HEIGHT = 170;
const AXIS_WIDTH = 36;
const SECTION_COUNT = 3;
const BAR_WIDTH_RATIO = 0.68;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

function clampValue(value: number, min: number, max: number): number {
  return Math.max(min, Math.min(value, max));
}

/** Visitors per day. The whole plot is one control, because a bar is narrower than a finger. */
export default function DailyChart({ analytics }: { analytics: Analytics }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const [tooltipWidth, setTooltipWidth] = useState(0);
  const [selectedDate, setSelectedDate] = useState<string>();

  const days = analytics.byDay;
  const busiestDay = days.reduce((best, day) =>
    day.visitorCount > best.visitorCount ? day : best,
  );
  const selectedDay = days.find(({ date }) => date === selectedDate) ?? busiestDay;
  const selectedIndex = days.indexOf(selectedDay);
  const plotWidth = Math.max(0, width - AXIS_WIDTH);
  const slotWidth = plotWidth / days.length;
  const barGap = slotWidth * (1 - BAR_WIDTH_RATIO);
  const barRadius = Math.min(radii.tag, barGap / 2);
  const axisStep = getAxisStep(busiestDay.visitorCount, SECTION_COUNT);
  const tooltipCenter = AXIS_WIDTH + (selectedIndex + 0.5) * slotWidth;
  const tooltipOffset = clampValue(tooltipCenter - tooltipWidth / 2, 0, width - tooltipWidth);
  const tooltipText = joinParts(
    formatLocalDate(selectedDay.date, 'shortDate'),
    t('analytics.visitorCount', { count: selectedDay.visitorCount }),
  );

  function selectIndex(index: number): void {
    const day = days[clampValue(index, 0, days.length - 1)];
    if (day === selectedDay) return;
    playSelectionHaptic();
    setSelectedDate(day?.date);
  }

  function handleTouch({ nativeEvent }: GestureResponderEvent): void {
    selectIndex(Math.floor(nativeEvent.locationX / slotWidth));
  }

  return (
    // The chart library draws in one direction only.
    <Stack
      style={directions.ltr}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <View
        aria-hidden
        onLayout={({ nativeEvent }) => setTooltipWidth(nativeEvent.layout.width)}
        style={[styles.tooltip, { transform: [{ translateX: tooltipOffset }] }]}
      >
        <AppText variant="pill" color="surface">
          {tooltipText}
        </AppText>
      </View>
      <View style={styles.plot}>
        {plotWidth > 0 && (
          <View aria-hidden>
            <BarChart
              data={days.map((day) => ({
                value: day.visitorCount,
                frontColor: day === selectedDay ? colors.text : colors.primary,
              }))}
              height={PLOT_HEIGHT}
              width={plotWidth - barGap / 2}
              barWidth={slotWidth - barGap}
              spacing={barGap}
              initialSpacing={0}
              endSpacing={0}
              barBorderTopLeftRadius={barRadius}
              barBorderTopRightRadius={barRadius}
              maxValue={axisStep * SECTION_COUNT}
              noOfSections={SECTION_COUNT}
              showFractionalValues={false}
              rulesType="solid"
              rulesColor={colors.border}
              xAxisColor={colors.border}
              xAxisLabelsHeight={0}
              yAxisThickness={0}
              yAxisLabelWidth={AXIS_WIDTH + barGap / 2}
              yAxisTextStyle={styles.axisLabel}
              disablePress
              disableScroll
            />
          </View>
        )}
        <View style={styles.overlay}>
          <View
            accessible
            role="slider"
            testID="analytics.dailyChart"
            aria-label={t('analytics.daily.summary', {
              count: analytics.visitorCount,
              dayCount: days.length,
              busiestDate: formatLocalDate(busiestDay.date, 'longDate'),
              busiestCount: busiestDay.visitorCount,
            })}
            aria-valuemin={0}
            aria-valuemax={days.length - 1}
            aria-valuenow={selectedIndex}
            aria-valuetext={tooltipText}
            accessibilityActions={ADJUST_ACTIONS}
            onAccessibilityAction={({ nativeEvent }) =>
              selectIndex(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
            }
            onStartShouldSetResponder={() => true}
            onResponderGrant={handleTouch}
            onResponderMove={handleTouch}
            style={[styles.touchArea, { width: plotWidth }]}
          />
        </View>
      </View>
      <View style={[styles.dateAxis, { width: plotWidth }]}>
        <DateAxis dates={days.map(({ date }) => date)} />
      </View>
    </Stack>
  );
}

const useStyles = createStyles((colors) => ({
  tooltip: {
    alignSelf: 'flex-start',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.tag,
    backgroundColor: colors.text,
  },
  plot: { minHeight: PLOT_HEIGHT + spacing.xl },
  axisLabel: { ...typography.caption, color: colors.textSecondary },
  overlay: { ...StyleSheet.absoluteFill, alignItems: 'flex-end' },
  touchArea: { flex: 1 },
  dateAxis: { alignSelf: 'flex-end' },
}));
