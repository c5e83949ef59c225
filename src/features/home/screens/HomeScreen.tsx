import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../../shared/components/AppText';
import AsyncContent from '../../../shared/components/AsyncContent';
import Button, { type ButtonProps } from '../../../shared/components/Button';
import Card from '../../../shared/components/Card';
import EmptyState from '../../../shared/components/EmptyState';
import ListCardSkeleton from '../../../shared/components/ListCardSkeleton';
import Stack from '../../../shared/components/Stack';
import { useLayout } from '../../../shared/hooks/useLayout';
import { spacing } from '../../../shared/theme/tokens';
import { useGetSyncStateQuery } from '../../../store/localQueries';
import { useWorkspace } from '../../../store/workspace';
import ApprovalCard from '../../approvals/components/ApprovalCard';
import PushPermissionBanner from '../../notifications/components/PushPermissionBanner';
import Screen from '../../shell/components/Screen';
import VisitList from '../../visits/components/VisitList';
import VisitRow from '../../visits/components/VisitRow';
import VisitSplitView from '../../visits/components/VisitSplitView';
import HostViewPicker from '../components/HostViewPicker';
import { useGreeting } from '../hooks/useGreeting';
import { useHostVisits } from '../hooks/useHostVisits';

export default function HomeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isCompact } = useLayout();
  const { isReadOnly } = useWorkspace();
  const greeting = useGreeting();
  const unreadCount = useGetSyncStateQuery().data?.unreadCount ?? 0;
  const { view, setView, counts, waitingVisits, query, loadNextPage } = useHostVisits();

  const notificationsAction: ButtonProps = {
    icon: 'notifications',
    badgeCount: unreadCount,
    label: t('shell.unread', { label: t('notifications.title'), count: unreadCount }),
    onPress: () => navigation.navigate('Notifications'),
  };
  const newRequest: ButtonProps = {
    icon: 'add',
    label: t('home.request.title'),
    isDisabled: isReadOnly,
    onPress: () => navigation.navigate('NewRequest'),
  };
  const emptyState = (
    <Card isFlush>
      <EmptyState
        icon={view === 'expected' ? 'calendar' : 'visitors'}
        title={t(`home.empty.${view}.title`)}
        message={t(`home.empty.${view}.message`)}
      />
    </Card>
  );

  function renderHeader(openVisit: (visitId: string) => void) {
    return (
      <Stack gap="md" style={styles.header}>
        {waitingVisits.map((visit) => (
          <ApprovalCard key={visit.id} visit={visit} onPress={() => openVisit(visit.id)} />
        ))}
        <PushPermissionBanner />
        <Stack isRow isWrapping gap="sm" style={styles.heading}>
          <AppText variant="heading" role="heading">
            {t('home.myVisitors')}
          </AppText>
          {isCompact && <Button {...newRequest} size="small" />}
        </Stack>
        <HostViewPicker selectedView={view} counts={counts} onSelect={setView} />
      </Stack>
    );
  }

  return (
    <Screen
      title={greeting}
      actions={[isCompact ? notificationsAction : { ...newRequest, size: 'large' }]}
    >
      <VisitSplitView
        hasListCard={false}
        defaultVisitId={(query.data?.[0] ?? waitingVisits[0])?.id}
      >
        {({ selectedVisitId, openVisit }) => (
          <AsyncContent query={query} skeleton={<ListCardSkeleton />}>
            {(visits) => (
              <VisitList
                visits={visits}
                isCard
                header={renderHeader(openVisit)}
                emptyState={emptyState}
                onEndReached={loadNextPage}
                renderRow={(visit) => (
                  <VisitRow
                    visit={visit}
                    hasStatus={view === 'past'}
                    isSelected={visit.id === selectedVisitId}
                    onPress={() => openVisit(visit.id)}
                  />
                )}
              />
            )}
          </AsyncContent>
        )}
      </VisitSplitView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md },
  heading: { justifyContent: 'space-between' },
});
