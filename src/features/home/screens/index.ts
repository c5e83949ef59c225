import type { ScreenDefinition } from '../../../shared/navigation/screenDefinition';
import HomeScreen from './HomeScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Home: undefined;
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
];
