import { ROLES } from '../../../shared/api/generated/visitRules';
import type { ScreenDefinition } from '../../../shared/navigation/screenDefinition';
import NotificationsScreen from './NotificationsScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Notifications: undefined;
    }
  }
}

export const notificationScreens: ScreenDefinition[] = [
  {
    name: 'Notifications',
    component: NotificationsScreen,
    menu: {
      icon: 'notifications',
      labelKey: 'notifications.title',
      section: 'main',
      tabRoles: ROLES,
    },
  },
];
