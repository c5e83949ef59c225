import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../../shared/components/AppText';
import Stack from '../../../shared/components/Stack';
import { useLayout } from '../../../shared/hooks/useLayout';
import { formatLocalDate } from '../../../shared/utils/time';

const WEEK_DAY_COUNT = 7;

/** Labels every day of a week, and evenly spaced days of a longer range. The last date is today. */
export default function DateAxis({ dates }: { dates: string[] }) {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  const isWeek = dates.length <= WEEK_DAY_COUNT;
  const intervalCount = isCompact ? 2 : 4;
  const labelledDates = isWeek
    ? dates
    : Array.from({ length: intervalCount + 1 }, (_, index) =>
        dates.at(Math.round((index * (dates.length - 1)) / intervalCount)),
      ).filter((date) => date !== undefined);

  function formatLabel(date: string): string {
    if (isWeek) return formatLocalDate(date, 'shortWeekday');
    return date === dates.at(-1) ? t('common.today') : formatLocalDate(date, 'dayMonth');
  }

  return (
    <Stack isRow aria-hidden style={styles.axis}>
      {labelledDates.map((date) => (
        <AppText
          key={date}
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={1.3}
          isCentered
          style={isWeek && styles.slot}
        >
          {formatLabel(date)}
        </AppText>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  axis: { justifyContent: 'space-between' },
  slot: { flex: 1 },
});
