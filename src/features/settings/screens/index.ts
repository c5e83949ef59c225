import type { ScreenDefinition } from '../../../shared/navigation/screenDefinition';
import SettingsScreen from './SettingsScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Settings: undefined;
    }
  }
}

export const settingsScreens: ScreenDefinition[] = [
  {
    name: 'Settings',
    component: SettingsScreen,
    roles: ['admin'],
    menu: { icon: 'settings', labelKey: 'settings.title', section: 'manage' },
  },
];
