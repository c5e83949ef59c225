import { useTranslation } from 'react-i18next';
import AsyncContent from '../../../shared/components/AsyncContent';
import EmptyState from '../../../shared/components/EmptyState';
import FormScrollView from '../../../shared/components/FormScrollView';
import ListCardSkeleton from '../../../shared/components/ListCardSkeleton';
import ListSection from '../../../shared/components/ListSection';
import Screen from '../../shell/components/Screen';
import OtherQueueRow from '../components/OtherQueueRow';
import PendingSection from '../components/PendingSection';
import RejectedSection from '../components/RejectedSection';
import SyncStatusCard from '../components/SyncStatusCard';
import { useGetQueuesQuery } from '../services/queueApi';

export default function SyncScreen() {
  const { t } = useTranslation();
  const query = useGetQueuesQuery();
  return (
    <Screen title={t('sync.title')} isNarrow>
      <FormScrollView>
        {!query.isLoading && (
          <SyncStatusCard hasOtherQueues={Boolean(query.data?.otherQueues.length)} />
        )}
        <AsyncContent query={query} skeleton={<ListCardSkeleton rowCount={1} />}>
          {(queues) => (
            <>
              <RejectedSection queues={queues} />
              <PendingSection queues={queues} />
              <ListSection title={t('sync.sections.otherOrganizations')}>
                {queues.otherQueues.map((queue) => (
                  <OtherQueueRow key={queue.orgId} queue={queue} />
                ))}
              </ListSection>
              {Object.values(queues).every((rows) => rows.length === 0) && (
                <EmptyState
                  icon="upload"
                  title={t('sync.empty.title')}
                  message={t('sync.empty.message')}
                />
              )}
            </>
          )}
        </AsyncContent>
      </FormScrollView>
    </Screen>
  );
}
