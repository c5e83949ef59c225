import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import IconTile from '../../../shared/components/IconTile';
import ListRow from '../../../shared/components/ListRow';
import ListSection from '../../../shared/components/ListSection';
import ListSkeleton from '../../../shared/components/ListSkeleton';
import { useCurrentTime, useWorkspace } from '../../../store/workspace';
import { getPlanState, getRemainingDayCount } from '../../subscription/services/getPlanState';
import { useAttentionVisits } from '../hooks/useAttentionVisits';
import AttentionVisitRow from './AttentionVisitRow';

const TRIAL_WARNING_DAY_COUNT = 7;
const COLLAPSED_ROW_COUNT = 4;
/** Aligns the text of every row with that of AttentionVisitRow. */
const PHOTO_SIZE = 48;

export default function AttentionList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { subscription } = useWorkspace();
  const now = useCurrentTime();
  const items = useAttentionVisits();
  const [isExpanded, setIsExpanded] = useState(false);
  if (!items) {
    return (
      <ListSection title={t('overview.attention.title')}>
        <ListSkeleton rowCount={1} />
      </ListSection>
    );
  }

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
          leading={<IconTile icon="subscription" tone="warning" size={PHOTO_SIZE} />}
          onPress={() => navigation.navigate('Subscription')}
        />
      )}
      {shownItems.map((item) => (
        <AttentionVisitRow key={item.visit.id} {...item} />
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
          leading={<IconTile icon="check" tone="success" size={PHOTO_SIZE} />}
        />
      )}
    </ListSection>
  );
}
