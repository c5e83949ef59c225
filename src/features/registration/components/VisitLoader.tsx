import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import AsyncContent from '../../../shared/components/AsyncContent';
import EmptyState from '../../../shared/components/EmptyState';
import ListCardSkeleton from '../../../shared/components/ListCardSkeleton';
import type { LocalVisit } from '../../../store/database/visitQueries';
import ModalScreen from '../../shell/components/ModalScreen';
import { useGetLocalVisitQuery } from '../../visits/services/visitsApi';

interface VisitLoaderProps {
  visitId: string;
  /** The title of the modal screen that shows until `children` can. */
  title: string;
  children(visit: LocalVisit): ReactNode;
}

/** Reads a visit from the device for a modal screen, and follows its changes. */
export default function VisitLoader({ visitId, title, children }: VisitLoaderProps) {
  const { t } = useTranslation();
  const query = useGetLocalVisitQuery(visitId);
  if (query.data) return children(query.data.visit);
  return (
    <ModalScreen title={title} isNarrow>
      <AsyncContent query={query} skeleton={<ListCardSkeleton rowCount={1} />}>
        {() => (
          <EmptyState
            icon="locked"
            tone="neutral"
            title={t('visits.unavailable.title')}
            message={t('errors.NOT_FOUND')}
          />
        )}
      </AsyncContent>
    </ModalScreen>
  );
}
