import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { NotificationFilter } from '../../../shared/api/generated/notificationRules';
import type { Notification } from '../../../shared/api/types';
import AppText from '../../../shared/components/AppText';
import AsyncContent from '../../../shared/components/AsyncContent';
import Banner from '../../../shared/components/Banner';
import EmptyState from '../../../shared/components/EmptyState';
import ListCardSkeleton from '../../../shared/components/ListCardSkeleton';
import ListSkeleton from '../../../shared/components/ListSkeleton';
import { useLayout } from '../../../shared/hooks/useLayout';
import { spacing } from '../../../shared/theme/tokens';
import { useAppSelector } from '../../../store/hooks';
import { useGetSyncStateQuery } from '../../../store/localQueries';
import { selectIsOffline } from '../../../store/sync/syncSlice';
import Screen from '../../shell/components/Screen';
import NotificationActionsDialog from '../components/NotificationActionsDialog';
import NotificationExplanationDialog from '../components/NotificationExplanationDialog';
import NotificationFilters from '../components/NotificationFilters';
import NotificationList from '../components/NotificationList';
import type { NotificationHandlers } from '../components/NotificationRow';
import PushPermissionBanner from '../components/PushPermissionBanner';
import { useNotificationActions } from '../hooks/useNotificationActions';
import { useNotifications } from '../hooks/useNotifications';
import { useOpenNotification } from '../hooks/useOpenNotification';

interface OpenDialog {
  kind: 'actions' | 'explanation';
  notification: Notification;
}

export default function NotificationsScreen() {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  const [filter, setFilter] = useState<NotificationFilter>('all');
  const [dialog, setDialog] = useState<OpenDialog | null>(null);
  const isOffline = useAppSelector(selectIsOffline);
  const unreadCount = useGetSyncStateQuery().data?.unreadCount ?? 0;
  const list = useNotifications(filter, isOffline);
  const actions = useNotificationActions();
  const openNotification = useOpenNotification();

  const handlers: NotificationHandlers = {
    onOpen(notification) {
      if (!openNotification(notification)) setDialog({ kind: 'explanation', notification });
    },
    onShowActions: (notification) => setDialog({ kind: 'actions', notification }),
    onToggleRead: actions.toggleRead,
    onDelete: actions.deleteNotification,
  };
  const markAllReadAction = {
    label: t('notifications.markAllRead'),
    // A phone's header would show the icon alone, which does not explain itself.
    icon: isCompact ? undefined : 'checkAll',
    variant: 'secondary',
    isDisabled: unreadCount === 0 || isOffline || actions.isMarkingAllRead,
    onPress: actions.markAllRead,
  } as const;
  const showAllAction = {
    label: t('notifications.showAll'),
    variant: 'secondary',
    onPress: () => setFilter('all'),
  } as const;

  const emptyState = (
    <EmptyState
      icon={filter === 'unread' ? 'check' : 'notifications'}
      title={t(`notifications.empty.${filter}.title`)}
      message={t(`notifications.empty.${filter}.message`)}
      action={filter === 'all' ? undefined : showAllAction}
    />
  );
  const header = isOffline ? (
    <AppText variant="caption" color="textSecondary" style={styles.notice}>
      {t('notifications.offline')}
    </AppText>
  ) : (
    <PushPermissionBanner style={styles.notice} />
  );
  const footer = (
    <>
      {list.isLoadingOlder && <ListSkeleton rowCount={2} />}
      {list.hasOlderFailed && !isOffline && (
        <Banner
          tone="danger"
          icon="error"
          message={t('notifications.olderFailed')}
          action={{ label: t('common.tryAgain'), onPress: list.retryOlder }}
        />
      )}
    </>
  );

  return (
    <Screen title={t('notifications.title')} actions={[markAllReadAction]} isNarrow>
      <NotificationFilters selectedFilter={filter} onSelect={setFilter} />
      <AsyncContent query={list.query} skeleton={<ListCardSkeleton />}>
        {(notifications) => (
          <NotificationList
            key={filter}
            notifications={notifications.filter(({ id }) => !actions.deletedIds.includes(id))}
            handlers={handlers}
            header={header}
            emptyState={emptyState}
            footer={footer}
            onEndReached={list.loadOlder}
          />
        )}
      </AsyncContent>
      {dialog?.kind === 'actions' && (
        <NotificationActionsDialog
          notification={dialog.notification}
          handlers={handlers}
          onClose={() => setDialog(null)}
        />
      )}
      {dialog?.kind === 'explanation' && (
        <NotificationExplanationDialog
          notification={dialog.notification}
          onClose={() => setDialog(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ notice: { marginBottom: spacing.md } });
