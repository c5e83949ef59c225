import { useTranslation } from 'react-i18next';
import Chip from '../../../shared/components/Chip';
import Stack from '../../../shared/components/Stack';
import { HOST_VIEWS, type HostView } from '../hooks/useHostVisits';

interface HostViewPickerProps {
  selectedView: HostView;
  counts: Record<HostView, number | undefined>;
  onSelect(view: HostView): void;
}

export default function HostViewPicker({ selectedView, counts, onSelect }: HostViewPickerProps) {
  const { t } = useTranslation();
  return (
    <Stack isRow isWrapping gap="sm" role="radiogroup" aria-label={t('home.myVisitors')}>
      {HOST_VIEWS.map((view) => {
        const label = t(`home.views.${view}`);
        const total = counts[view];
        return (
          <Chip
            key={view}
            label={total ? t('home.viewWithTotal', { label, total }) : label}
            isSelected={view === selectedView}
            onPress={() => onSelect(view)}
          />
        );
      })}
    </Stack>
  );
}
