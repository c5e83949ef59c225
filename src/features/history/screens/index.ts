import { ROLES } from '../../../shared/api/generated/visitRules';
import type { ScreenDefinition } from '../../../shared/navigation/screenDefinition';
import HistoryScreen from './HistoryScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      History: undefined;
    }
  }
}

export const historyScreens: ScreenDefinition[] = [
  {
    name: 'History',
    component: HistoryScreen,
    menu: { icon: 'visitors', labelKey: 'history.title', section: 'main', tabRoles: ROLES },
  },
];
