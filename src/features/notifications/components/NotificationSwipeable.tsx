import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { I18nManager } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import type { Notification } from '../../../shared/api/types';
import { useIsRightToLeft } from '../../../shared/hooks/useIsRightToLeft';
import { directions } from '../../../shared/theme/tokens';
import SwipeAction from './SwipeAction';

interface NotificationSwipeableProps {
  notification: Notification;
  onToggleRead(): void;
  onDelete(): void;
  children: ReactNode;
}

/** Reveals a row's actions at its end, in either layout direction. */
export default function NotificationSwipeable({
  notification: { id, read },
  onToggleRead,
  onDelete,
  children,
}: NotificationSwipeableProps) {
  const { t } = useTranslation();
  const isRightToLeft = useIsRightToLeft();

  /** Laid out from the edge inwards. */
  function renderActions(_progress: unknown, _translation: unknown, swipeable: SwipeableMethods) {
    return (
      <>
        <SwipeAction
          label={t('notifications.delete')}
          icon="delete"
          isDestructive
          onPress={onDelete}
        />
        <SwipeAction
          label={t(read ? 'notifications.markUnread' : 'notifications.markRead')}
          icon={read ? 'email' : 'check'}
          onPress={() => {
            swipeable.close();
            onToggleRead();
          }}
        />
      </>
    );
  }

  return (
    <Swipeable
      // The list recycles rows, and an open swipe must not carry over to another notification.
      key={id}
      // Swipeable positions its actions by I18nManager, so it must be laid out in that direction.
      containerStyle={I18nManager.isRTL ? directions.rtl : directions.ltr}
      childrenContainerStyle={isRightToLeft ? directions.rtl : directions.ltr}
      overshootRight={false}
      overshootLeft={false}
      // Swipeable's sides are physical.
      renderLeftActions={isRightToLeft ? renderActions : undefined}
      renderRightActions={isRightToLeft ? undefined : renderActions}
    >
      {children}
    </Swipeable>
  );
}
