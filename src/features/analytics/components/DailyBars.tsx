import { BarChart } from 'react-native-gifted-charts';
import { useTheme } from '../../../shared/theme/ThemeContext';
import { radii, typography } from '../../../shared/theme/tokens';
import type { CountAxis } from '../services/getCountAxis';

interface DailyBarsProps {
  counts: number[];
  selectedIndex: number;
  axis: CountAxis;
  /** The width available to the bars, beside the axis labels. */
  plotWidth: number;
  plotHeight: number;
}

const BAR_GAP_RATIO = 0.32;

/** Draws the bars and the count axis. DailyChart handles touches and accessibility. */
export default function DailyBars({
  counts,
  selectedIndex,
  axis,
  plotWidth,
  plotHeight,
}: DailyBarsProps) {
  const { colors } = useTheme();
  const slotWidth = plotWidth / counts.length;
  const barGap = slotWidth * BAR_GAP_RATIO;
  const barRadius = Math.min(radii.tag, barGap / 2);
  return (
    <BarChart
      data={counts.map((value, index) => ({
        value,
        frontColor: index === selectedIndex ? colors.text : colors.primary,
      }))}
      height={plotHeight}
      width={plotWidth - barGap / 2}
      barWidth={slotWidth - barGap}
      spacing={barGap}
      initialSpacing={0}
      endSpacing={0}
      barBorderTopLeftRadius={barRadius}
      barBorderTopRightRadius={barRadius}
      maxValue={axis.maxValue}
      noOfSections={axis.sectionCount}
      showFractionalValues={false}
      rulesType="solid"
      rulesColor={colors.border}
      xAxisColor={colors.border}
      xAxisLabelsHeight={0}
      yAxisThickness={0}
      yAxisLabelWidth={axis.width + barGap / 2}
      yAxisTextStyle={{ ...typography.caption, color: colors.textSecondary }}
      disablePress
      disableScroll
    />
  );
}
