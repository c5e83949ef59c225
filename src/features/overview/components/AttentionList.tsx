import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getVisitAt } from '../../../shared/api/generated/visitRules';
import IconTile from '../../../shared/components/IconTile';
import ListRow from '../../../shared/components/ListRow';
import ListSection from '../../../shared/components/ListSection';
import Skeleton from '../../../shared/components/Skeleton';
import { formatDuration } from '../../../shared/i18n/formatting';
import { useCurrentTime, useWorkspace } from '../../../store/workspace';
import { getPlanState, getRemainingDayCount } from '../../subscription/services/getPlanState';
import VisitorPhoto from '../../visits/components/VisitorPhoto';
import { useAttentionVisits } from '../hooks/useAttentionVisits';

const TRIAL_WARNING_DAY_COUNT = 7;
const COLLAPSED_ROW_COUNT = 4;

export default function AttentionList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { subscription, namesById } = useWorkspace();
  const now = useCurrentTime();
  const items = useAttentionVisits();
  const [isExpanded, setIsExpanded] = useState(false);
  if (!items) return <Skeleton height={90} />;

  const shownItems = isExpanded ? items : items.slice(0, COLLAPSED_ROW_COUNT);
  const remainingDayCount = getRemainingDayCount(subscription, now);
  const isTrialEnding =
    getPlanState(subscription, now) === 'trialing' && remainingDayCount <= TRIAL_WARNING_DAY_COUNT;

  return (
    <ListSection title={t('overview.attention.title')}>
      {isTrialEnding && (
        <ListRow
          title={t('overview.attention.trialEnding', { count: remainingDayCount })}
          subtitle={t('overview.attention.choosePlan')}
          leading={<IconTile icon="subscription" tone="warning" />}
          onPress={() => navigation.navigate('Subscription')}
        />
      )}
      {shownItems.map(({ visit, isHostInactive }) => (
        <ListRow
          key={visit.id}
          title={visit.name}
          subtitle={t(`overview.attention.${isHostInactive ? 'inactiveHost' : 'waiting'}`, {
            host: namesById[visit.hostUserId ?? ''] ?? t('common.formerMember'),
            duration: formatDuration(now - Date.parse(visit.waitingSince ?? getVisitAt(visit))),
          })}
          leading={<VisitorPhoto visit={visit} />}
          onPress={() => navigation.navigate('VisitDetail', { visitId: visit.id })}
        />
      ))}
      {shownItems.length < items.length && (
        <ListRow
          title={t('overview.attention.showAll', { total: items.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
      {items.length === 0 && !isTrialEnding && (
        <ListRow
          title={t('overview.attention.emptyTitle')}
          subtitle={t('overview.attention.emptyMessage')}
          leading={<IconTile icon="check" tone="success" />}
        />
      )}
    </ListSection>
  );
}
