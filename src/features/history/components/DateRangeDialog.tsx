import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Chip from '../../../shared/components/Chip';
import Dialog from '../../../shared/components/Dialog';
import Divider from '../../../shared/components/Divider';
import Field from '../../../shared/components/Field';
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
  const isReversed = bounds.to < bounds.from;

  return (
    <Dialog
      title={t('history.dates')}
      confirm={{
        label: t('history.apply'),
        isDisabled: isReversed,
        onPress: () => onSelect(bounds),
      }}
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
      <Stack isRow isWrapping gap="md" style={{ alignItems: 'flex-start' }}>
        {(['from', 'to'] as const).map((bound) => (
          <Field
            key={bound}
            label={t(`history.${bound}`)}
            error={bound === 'to' && isReversed ? t('history.reversedDates') : undefined}
          >
            <DateTimeInput
              mode="date"
              label={t(`history.${bound}`)}
              value={getInstantOfLocalTime(bounds[bound], '12:00', timezone)}
              timezone={timezone}
              onChange={(instant) =>
                setBounds({ ...bounds, [bound]: getLocalDate(instant, timezone) })
              }
            />
          </Field>
        ))}
      </Stack>
    </Dialog>
  );
}
