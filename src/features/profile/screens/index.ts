import type { ScreenDefinition } from '../../../shared/navigation/screenDefinition';
import ProfileScreen from './ProfileScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Profile: undefined;
    }
  }
}

export const profileScreens: ScreenDefinition[] = [
  {
    name: 'Profile',
    component: ProfileScreen,
    menu: { icon: 'profile', labelKey: 'profile.title', section: 'account', tabRoles: ['user'] },
  },
];
