import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Notification } from '../../../shared/api/types';
import AppText from '../../../shared/components/AppText';
import Icon from '../../../shared/components/Icon';
import IconTile from '../../../shared/components/IconTile';
import Stack from '../../../shared/components/Stack';
import Touchable from '../../../shared/components/Touchable';
import { formatDayAndTime, joinParts } from '../../../shared/i18n/formatting';
import { createStyles } from '../../../shared/theme/ThemeContext';
import { radii, sizes, spacing } from '../../../shared/theme/tokens';
import { formatInstant, getLocalDate } from '../../../shared/utils/time';
import { useCurrentTime, useWorkspace } from '../../../store/workspace';
import { useNotificationDescription } from '../hooks/useNotificationDescription';
import NotificationSwipeable from './NotificationSwipeable';

export interface NotificationHandlers {
  onOpen(notification: Notification): void;
  onShowActions(notification: Notification): void;
  onToggleRead(notification: Notification): void;
  onDelete(notification: Notification): void;
}

interface NotificationRowProps {
  notification: Notification;
  handlers: NotificationHandlers;
}

/** The day heading gives the date, unless the change was synced on a later day. */
function formatOccurrence({ content, createdAt }: Notification, timezone: string, now: number) {
  return getLocalDate(content.occurredAt, timezone) === getLocalDate(createdAt, timezone)
    ? formatInstant(content.occurredAt, timezone, 'time')
    : formatDayAndTime(content.occurredAt, timezone, now);
}

export default function NotificationRow({ notification, handlers }: NotificationRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { timezone } = useWorkspace().organization;
  const now = useCurrentTime();
  const { read } = notification;
  const { icon, tone, title, detail } = useNotificationDescription(notification);
  const time = formatOccurrence(notification, timezone, now);
  const description = joinParts(title, detail, time);

  return (
    <NotificationSwipeable
      notification={notification}
      onToggleRead={() => handlers.onToggleRead(notification)}
      onDelete={() => handlers.onDelete(notification)}
    >
      <Stack isRow style={styles.row} testID="notifications.row">
        <Touchable
          aria-label={read ? description : t('notifications.unreadRow', { description })}
          onPress={() => handlers.onOpen(notification)}
          style={styles.content}
        >
          <IconTile icon={icon} tone={tone} />
          <Stack isFlexible gap="xxs">
            <AppText variant={read ? 'body' : 'bodyStrong'}>{title}</AppText>
            <Stack isRow gap="xs">
              {detail && (
                <>
                  <AppText
                    variant="caption"
                    color="textSecondary"
                    numberOfLines={1}
                    style={styles.detail}
                  >
                    {detail}
                  </AppText>
                  <AppText variant="caption" color="textSecondary">
                    ·
                  </AppText>
                </>
              )}
              <AppText variant="caption" color="textSecondary">
                {time}
              </AppText>
            </Stack>
          </Stack>
          {!read && <View style={styles.unreadDot} />}
        </Touchable>
        <Touchable
          aria-label={t('notifications.moreActions', { title })}
          onPress={() => handlers.onShowActions(notification)}
          style={styles.actionsButton}
        >
          <Icon name="moreActions" size={18} />
        </Touchable>
      </Stack>
    </NotificationSwipeable>
  );
}

const useStyles = createStyles((colors) => ({
  row: { backgroundColor: colors.surface },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingStart: spacing.lg,
    paddingVertical: spacing.md,
  },
  detail: { flexShrink: 1 },
  unreadDot: {
    position: 'absolute',
    start: spacing.xs,
    width: spacing.sm,
    height: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  actionsButton: {
    width: sizes.touchTarget,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
