import { useTranslation } from 'react-i18next';
import type { ButtonProps } from '../../../shared/components/Button';
import EmptyState from '../../../shared/components/EmptyState';
import type { DeskCounts, DeskView } from '../hooks/useFrontDesk';

interface DeskEmptyStateProps {
  /** Null during a search. */
  view: DeskView | null;
  counts: DeskCounts;
  registerAction: ButtonProps;
}

export default function DeskEmptyState({ view, counts, registerAction }: DeskEmptyStateProps) {
  const { t } = useTranslation();
  const action: ButtonProps = { ...registerAction, size: 'medium', variant: 'secondary' };
  if (view === null)
    return (
      <EmptyState
        icon="search"
        tone="neutral"
        title={t('frontDesk.empty.search.title')}
        message={t('frontDesk.empty.search.message')}
        action={action}
      />
    );
  if (Object.values(counts).every((count) => count === 0))
    return (
      <EmptyState
        icon="checkIn"
        title={t('frontDesk.empty.day.title')}
        message={t('frontDesk.empty.day.message')}
        action={action}
      />
    );
  return (
    <EmptyState
      icon="visitors"
      tone="neutral"
      title={t(`frontDesk.empty.${view}.title`)}
      message={t(`frontDesk.empty.${view}.message`)}
    />
  );
}
