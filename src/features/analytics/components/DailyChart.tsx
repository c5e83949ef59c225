import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View, type GestureResponderEvent } from 'react-native';
import AppText from '../../../shared/components/AppText';
import Stack from '../../../shared/components/Stack';
import { joinParts } from '../../../shared/i18n/formatting';
import { createStyles } from '../../../shared/theme/ThemeContext';
import { directions, radii, spacing } from '../../../shared/theme/tokens';
import { playSelectionHaptic } from '../../../shared/utils/haptics';
import { formatLocalDate } from '../../../shared/utils/time';
import type { Analytics } from '../services/analyticsApi';
import { getCountAxis } from '../services/getCountAxis';
import DailyBars from './DailyBars';
import DateAxis from './DateAxis';

const PLOT_HEIGHT = 170;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

function clampValue(value: number, min: number, max: number): number {
  return Math.max(min, Math.min(value, max));
}

/** Visitors per day. The whole plot is one control, because a bar is narrower than a finger. */
export default function DailyChart({ analytics }: { analytics: Analytics }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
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
  const axis = getCountAxis(busiestDay.visitorCount, fontScale);
  const plotWidth = Math.max(0, width - axis.width);
  const slotWidth = plotWidth / days.length;
  const tooltipCenter = axis.width + (selectedIndex + 0.5) * slotWidth;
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
            <DailyBars
              counts={days.map(({ visitorCount }) => visitorCount)}
              selectedIndex={selectedIndex}
              axis={axis}
              plotWidth={plotWidth}
              plotHeight={PLOT_HEIGHT}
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
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.tag,
    backgroundColor: colors.text,
  },
  plot: { minHeight: PLOT_HEIGHT + spacing.xl },
  overlay: { ...StyleSheet.absoluteFill, alignItems: 'flex-end' },
  touchArea: { flex: 1 },
  dateAxis: { alignSelf: 'flex-end' },
}));
