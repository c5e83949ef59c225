import type { ScreenDefinition } from '../../../shared/navigation/screenDefinition';
import { DESK_ROLES } from '../../../shared/api/generated/visitRules';
import type { DeskView } from '../hooks/useFrontDesk';
import FrontDeskScreen from './FrontDeskScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      FrontDesk: { view: DeskView } | undefined;
    }
  }
}

export const frontDeskScreens: ScreenDefinition[] = [
  {
    name: 'FrontDesk',
    component: FrontDeskScreen,
    roles: DESK_ROLES,
    menu: { icon: 'frontDesk', labelKey: 'frontDesk.title', section: 'main', tabRoles: DESK_ROLES },
  },
];
