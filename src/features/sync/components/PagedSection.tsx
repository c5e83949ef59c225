import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../../shared/components/Button';
import ListSection from '../../../shared/components/ListSection';

interface PagedSectionProps {
  title: string;
  rows: ReactElement[];
}

const PAGE_SIZE = 25;

/** Mounts its rows a page at a time, because a day offline can queue a thousand changes. */
export default function PagedSection({ title, rows }: PagedSectionProps) {
  const { t } = useTranslation();
  const [limit, setLimit] = useState(PAGE_SIZE);
  return (
    <ListSection title={title}>
      {rows.slice(0, limit)}
      {rows.length > limit && (
        <Button
          variant="text"
          label={t('sync.showMore', { count: Math.min(PAGE_SIZE, rows.length - limit) })}
          onPress={() => setLimit(limit + PAGE_SIZE)}
        />
      )}
    </ListSection>
  );
}
