import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AsyncContent from '../../../shared/components/AsyncContent';
import Card from '../../../shared/components/Card';
import EmptyState from '../../../shared/components/EmptyState';
import ListCardSkeleton from '../../../shared/components/ListCardSkeleton';
import PageScrollView from '../../../shared/components/PageScrollView';
import Screen from '../../shell/components/Screen';
import { useRefreshControl } from '../../shell/hooks/useRefreshControl';
import ActiveRollCall from '../components/ActiveRollCall';
import PastRollCalls from '../components/PastRollCalls';
import StartRollCallDialog from '../components/StartRollCallDialog';
import { useGetActiveRollCallQuery } from '../services/rollCallApi';

export default function RollCallScreen() {
  const { t } = useTranslation();
  const query = useGetActiveRollCallQuery();
  const refreshControl = useRefreshControl();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      {query.data ? (
        <ActiveRollCall key={query.data.rollCall.id} active={query.data} />
      ) : (
        <Screen title={t('rollCall.title')} isNarrow>
          <AsyncContent query={query} skeleton={<ListCardSkeleton />}>
            {() => (
              <PageScrollView refreshControl={refreshControl}>
                <Card isFlush>
                  <EmptyState
                    icon="rollCall"
                    tone="danger"
                    title={t('rollCall.intro.title')}
                    message={t('rollCall.intro.message')}
                    action={{
                      label: t('rollCall.start.confirm'),
                      variant: 'danger',
                      onPress: () => setIsConfirming(true),
                    }}
                  />
                </Card>
                <PastRollCalls />
              </PageScrollView>
            )}
          </AsyncContent>
        </Screen>
      )}
      {isConfirming && <StartRollCallDialog onClose={() => setIsConfirming(false)} />}
    </>
  );
}
