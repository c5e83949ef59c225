import type { ScreenDefinition } from '../../../shared/navigation/screenDefinition';
import AnalyticsScreen from './AnalyticsScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Analytics: undefined;
    }
  }
}

export const analyticsScreens: ScreenDefinition[] = [
  {
    name: 'Analytics',
    component: AnalyticsScreen,
    roles: ['admin'],
    menu: { icon: 'analytics', labelKey: 'analytics.title', section: 'manage' },
  },
];
