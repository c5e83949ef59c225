import type { ScreenDefinition } from '../../../shared/navigation/screenDefinition';
import MembersScreen from './MembersScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Members: undefined;
    }
  }
}

export const memberScreens: ScreenDefinition[] = [
  {
    name: 'Members',
    component: MembersScreen,
    roles: ['admin'],
    menu: { icon: 'users', labelKey: 'members.title', section: 'manage' },
  },
];
