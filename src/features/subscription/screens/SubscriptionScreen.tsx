import { useTranslation } from 'react-i18next';
import { getFailure } from '../../../shared/api/failures';
import Banner from '../../../shared/components/Banner';
import PageScrollView from '../../../shared/components/PageScrollView';
import { useRefetchOnSync } from '../../../store/useRefetchOnSync';
import { useWorkspace } from '../../../store/workspace';
import Screen from '../../shell/components/Screen';
import { useRefreshControl } from '../../shell/hooks/useRefreshControl';
import PaymentHistory from '../components/PaymentHistory';
import PaymentHistorySkeleton from '../components/PaymentHistorySkeleton';
import PlanCard from '../components/PlanCard';
import { useGetBillingQuery } from '../services/billingApi';

export default function SubscriptionScreen() {
  const { t } = useTranslation();
  const cachedSubscription = useWorkspace().subscription;
  const { data, error, refetch } = useGetBillingQuery();
  useRefetchOnSync({ refetch });
  const refreshControl = useRefreshControl(refetch);

  const failureCode = error && getFailure(error).code;
  const isUnreachable = failureCode === 'NETWORK_UNAVAILABLE';
  return (
    <Screen title={t('subscription.title')} isNarrow>
      <PageScrollView refreshControl={refreshControl}>
        <PlanCard subscription={data && !error ? data.subscription : cachedSubscription} />
        {failureCode && (
          <Banner
            tone={isUnreachable ? 'warning' : 'danger'}
            icon={isUnreachable ? 'offline' : 'error'}
            title={isUnreachable ? undefined : t('subscription.loadFailed')}
            message={t(isUnreachable ? 'subscription.unreachable' : `errors.${failureCode}`)}
            action={{ label: t('common.tryAgain'), onPress: refetch }}
          />
        )}
        {data && <PaymentHistory payments={data.payments} />}
        {!data && !error && <PaymentHistorySkeleton />}
      </PageScrollView>
    </Screen>
  );
}
