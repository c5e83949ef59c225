import type { ScreenDefinition } from '../../../shared/navigation/screenDefinition';
import VisitOptionsScreen from './VisitOptionsScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      VisitOptions: undefined;
    }
  }
}

export const visitOptionScreens: ScreenDefinition[] = [
  {
    name: 'VisitOptions',
    component: VisitOptionsScreen,
    roles: ['admin'],
    menu: { icon: 'tags', labelKey: 'visitOptions.title', section: 'manage' },
  },
];
