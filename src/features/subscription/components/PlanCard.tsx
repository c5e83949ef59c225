import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Subscription } from '../../../shared/api/types';
import AppText from '../../../shared/components/AppText';
import Button from '../../../shared/components/Button';
import Card from '../../../shared/components/Card';
import DetailGrid from '../../../shared/components/DetailGrid';
import FailureBanner from '../../../shared/components/FailureBanner';
import IconTile from '../../../shared/components/IconTile';
import Stack from '../../../shared/components/Stack';
import Tag from '../../../shared/components/Tag';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import type { Tone } from '../../../shared/theme/colors';
import type { IconName } from '../../../shared/theme/icons';
import { formatInstant } from '../../../shared/utils/time';
import { useCurrentTime, useWorkspace } from '../../../store/workspace';
import { useOpenManagePlanMutation } from '../services/billingApi';
import { getPlanState, getRemainingDayCount, type PlanState } from '../services/getPlanState';

const STATE_APPEARANCE: Record<PlanState, { tone: Tone; icon: IconName }> = {
  trialing: { tone: 'primary', icon: 'clock' },
  active: { tone: 'success', icon: 'onSite' },
  past_due: { tone: 'warning', icon: 'warning' },
  overdue: { tone: 'danger', icon: 'locked' },
  cancelled: { tone: 'danger', icon: 'cancelled' },
  expired: { tone: 'danger', icon: 'locked' },
};

export default function PlanCard({ subscription }: { subscription: Subscription }) {
  const { t } = useTranslation();
  const { timezone } = useWorkspace().organization;
  const now = useCurrentTime();
  const [openManagePlan] = useOpenManagePlanMutation();
  const managePlan = useAsyncAction(() => openManagePlan().unwrap());

  const state = getPlanState(subscription, now);
  const appearance = STATE_APPEARANCE[state];
  const { trialEndsAt, currentPeriodEnd, pastDueSince, writableUntil } = subscription;
  const formatDate = (instant: string | null) =>
    instant && formatInstant(instant, timezone, 'fullDate');
  const details = [
    { label: t('subscription.dates.trialEnd'), value: formatDate(trialEndsAt) },
    {
      label: t(state === 'active' ? 'subscription.dates.renewal' : 'subscription.dates.periodEnd'),
      value: formatDate(currentPeriodEnd),
    },
    { label: t('subscription.dates.pastDue'), value: formatDate(pastDueSince) },
    { label: t('subscription.dates.readOnly'), value: pastDueSince && formatDate(writableUntil) },
  ];

  return (
    <Card gap="lg">
      <Stack isRow isWrapping gap="md">
        <IconTile icon="subscription" tone={appearance.tone} size={48} />
        <Stack style={styles.plan}>
          <AppText variant="caption" color="textSecondary">
            {t('subscription.plan')}
          </AppText>
          <AppText variant="heading" role="heading">
            {subscription.plan}
          </AppText>
        </Stack>
        <Tag {...appearance} label={t(`subscription.statuses.${state}`)} />
      </Stack>
      <AppText color="textSecondary">
        {state === 'trialing' || state === 'past_due'
          ? t(`subscription.descriptions.${state}`, {
              count: getRemainingDayCount(subscription, now),
            })
          : t(`subscription.descriptions.${state === 'active' ? state : 'readOnly'}`)}
      </AppText>
      {details.some(({ value }) => value) && <DetailGrid details={details} />}
      <FailureBanner failure={managePlan.failure} />
      <Button
        label={t('subscription.managePlan')}
        isLoading={managePlan.isRunning}
        onPress={managePlan.run}
      />
    </Card>
  );
}

// The status tag wraps under a plan name that leaves no room for it.
const styles = StyleSheet.create({ plan: { flexGrow: 1, flexShrink: 1 } });
