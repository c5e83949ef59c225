import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Banner from '../../../shared/components/Banner';
import { useCurrentTime, useWorkspace } from '../../../store/workspace';
import { getRemainingDayCount } from '../services/getPlanState';

/** Tells every member why the organization is read-only, and warns admins before it is. */
export default function ReadOnlyBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  const now = useCurrentTime();
  const { isReadOnly, actor, subscription } = useWorkspace();
  // PlanCard, on the Subscription screen, explains the state in full.
  if (route.name === 'Subscription') return null;

  const isAdmin = actor.role === 'admin';
  const openSubscription = () => navigation.navigate('Subscription');
  if (isReadOnly) {
    return (
      <Banner
        tone="danger"
        icon="locked"
        title={t('subscription.banner.readOnly')}
        message={t(`subscription.banner.reasons.${actor.role}`)}
        action={
          isAdmin ? { label: t('subscription.banner.renew'), onPress: openSubscription } : undefined
        }
      />
    );
  }
  if (!isAdmin || subscription.status !== 'past_due') return null;
  return (
    <Banner
      tone="warning"
      icon="warning"
      title={t('subscription.banner.pastDue')}
      message={t('subscription.banner.gracePeriod', {
        count: getRemainingDayCount(subscription, now),
      })}
      action={{ label: t('subscription.banner.review'), onPress: openSubscription }}
    />
  );
}
