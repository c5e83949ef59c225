import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../../shared/components/AppText';
import Chip from '../../../shared/components/Chip';
import Dialog from '../../../shared/components/Dialog';
import Divider from '../../../shared/components/Divider';
import Stack from '../../../shared/components/Stack';
import { useServices } from '../../../shared/platform/services';
import { getInstantOfLocalTime, getLocalDate } from '../../../shared/utils/time';
import { useCurrentTime, useWorkspace } from '../../../store/workspace';
import { DATE_PRESETS, getDateBounds, type DateSelection } from '../services/datePresets';

interface DateRangeDialogProps {
  selection: DateSelection;
  onSelect(selection: DateSelection): void;
  onClose(): void;
}

export default function DateRangeDialog({ selection, onSelect, onClose }: DateRangeDialogProps) {
  const { t } = useTranslation();
  const { DateTimeInput } = useServices();
  const { timezone } = useWorkspace().organization;
  const today = getLocalDate(useCurrentTime(), timezone);
  const { from = today, to = from } = getDateBounds(selection, today);
  const [bounds, setBounds] = useState({ from, to });

  /** A bound that passes the other one moves it too, so that the range is never reversed. */
  function changeBound(bound: 'from' | 'to', date: string): void {
    const nextBounds = { ...bounds, [bound]: date };
    setBounds(nextBounds.from <= nextBounds.to ? nextBounds : { from: date, to: date });
  }

  return (
    <Dialog
      title={t('history.dates')}
      confirm={{ label: t('history.apply'), onPress: () => onSelect(bounds) }}
      onClose={onClose}
    >
      <Stack isRow isWrapping gap="sm" role="radiogroup" aria-label={t('history.dates')}>
        {DATE_PRESETS.map((preset) => (
          <Chip
            key={preset}
            label={t(`history.presets.${preset}`)}
            isSelected={preset === selection}
            onPress={() => onSelect(preset)}
          />
        ))}
      </Stack>
      <Divider />
      <Stack gap="sm">
        {(['from', 'to'] as const).map((bound) => (
          <Stack key={bound} isRow isWrapping gap="sm" style={{ justifyContent: 'space-between' }}>
            <AppText variant="bodyMedium">{t(`history.${bound}`)}</AppText>
            <DateTimeInput
              mode="date"
              label={t(`history.${bound}`)}
              value={getInstantOfLocalTime(bounds[bound], '12:00', timezone)}
              timezone={timezone}
              onChange={(instant) => changeBound(bound, getLocalDate(instant, timezone))}
            />
          </Stack>
        ))}
      </Stack>
    </Dialog>
  );
}
