import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Notification } from '../../../shared/api/types';
import AppText from '../../../shared/components/AppText';
import Divider from '../../../shared/components/Divider';
import { useAnimatedRows } from '../../../shared/hooks/useAnimatedRows';
import { useBottomInset } from '../../../shared/hooks/useBottomInset';
import { formatDay } from '../../../shared/i18n/formatting';
import { radii, spacing } from '../../../shared/theme/tokens';
import { useCurrentTime, useWorkspace } from '../../../store/workspace';
import { useRefreshControl } from '../../shell/hooks/useRefreshControl';
import { buildListItems } from '../services/buildListItems';
import NotificationRow, { type NotificationHandlers } from './NotificationRow';

interface NotificationListProps {
  notifications: Notification[];
  handlers: NotificationHandlers;
  header: ReactElement;
  emptyState: ReactElement;
  footer: ReactElement;
  onEndReached(): void;
}

/** One card for each day, built from rows so that the list stays virtualized. */
export default function NotificationList({
  notifications,
  handlers,
  header,
  emptyState,
  footer,
  onEndReached,
}: NotificationListProps) {
  const { timezone } = useWorkspace().organization;
  const now = useCurrentTime();
  const paddingBottom = useBottomInset();
  const refreshControl = useRefreshControl();
  const items = useMemo(() => buildListItems(notifications, timezone), [notifications, timezone]);
  const { ref, data } = useAnimatedRows(items);
  return (
    <FlashList
      ref={ref}
      data={data}
      keyExtractor={({ id }) => id}
      refreshControl={refreshControl}
      renderItem={({ item: { notification, isFirstOfDay, isLastOfDay } }) => (
        <View>
          {isFirstOfDay ? (
            <AppText variant="label" color="textSecondary" role="heading" style={styles.heading}>
              {formatDay(notification.createdAt, timezone, now)}
            </AppText>
          ) : (
            <Divider />
          )}
          <View style={[styles.row, isFirstOfDay && styles.first, isLastOfDay && styles.last]}>
            <NotificationRow notification={notification} handlers={handlers} />
          </View>
        </View>
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      ListFooterComponent={footer}
      onEndReached={onEndReached}
      // A new notification appears at the top, and must not be scrolled out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.xs, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  row: { overflow: 'hidden' },
  first: { borderTopStartRadius: radii.card, borderTopEndRadius: radii.card },
  last: {
    borderBottomStartRadius: radii.card,
    borderBottomEndRadius: radii.card,
    marginBottom: spacing.lg,
  },
});
