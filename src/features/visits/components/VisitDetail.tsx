import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';
import { getFailure } from '../../../shared/api/failures';
import AsyncContent from '../../../shared/components/AsyncContent';
import EmptyState from '../../../shared/components/EmptyState';
import { useRefetchOnSync } from '../../../store/useRefetchOnSync';
import { useGetLocalVisitQuery, useGetServerVisitQuery } from '../services/visitsApi';
import VisitDetailContent, { type ThreadProps } from './VisitDetailContent';
import VisitDetailSkeleton from './VisitDetailSkeleton';

/** One component for the tablet's pane and the phone's screen. */
export default function VisitDetail({
  visitId,
  ...threadProps
}: ThreadProps & { visitId: string }) {
  const { t } = useTranslation();
  const localQuery = useGetLocalVisitQuery(visitId);
  const isMissingLocally = localQuery.data === null;
  const serverQuery = useGetServerVisitQuery(isMissingLocally ? visitId : skipToken);
  useRefetchOnSync(serverQuery);

  if (isMissingLocally && serverQuery.error && getFailure(serverQuery.error).code === 'NOT_FOUND')
    return (
      <EmptyState
        icon="locked"
        tone="neutral"
        title={t('visits.unavailable.title')}
        message={t('visits.unavailable.message')}
      />
    );
  return (
    <AsyncContent
      query={isMissingLocally ? serverQuery : localQuery}
      skeleton={<VisitDetailSkeleton />}
    >
      {(record) => record && <VisitDetailContent record={record} {...threadProps} />}
    </AsyncContent>
  );
}
