import type { ScreenDefinition } from '../../../shared/navigation/screenDefinition';
import OverviewScreen from './OverviewScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Overview: undefined;
    }
  }
}

export const overviewScreens: ScreenDefinition[] = [
  {
    name: 'Overview',
    component: OverviewScreen,
    roles: ['admin'],
    menu: { icon: 'home', labelKey: 'overview.title', section: 'main', tabRoles: ['admin'] },
  },
];
