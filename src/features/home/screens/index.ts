import type { Visit } from '../../../shared/api/types';
import type { ScreenDefinition } from '../../../shared/navigation/screenDefinition';
import HomeScreen from './HomeScreen';
import NewRequestScreen from './NewRequestScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Home: undefined;
      NewRequest: { previousVisit: Visit } | undefined;
    }
  }
}

export const homeScreens: ScreenDefinition[] = [
  {
    name: 'Home',
    component: HomeScreen,
    roles: ['user'],
    menu: { icon: 'home', labelKey: 'home.title', section: 'main', tabRoles: ['user'] },
  },
  { name: 'NewRequest', component: NewRequestScreen, roles: ['user'], isModal: true },
];
