import { DESK_ROLES } from '../../../shared/api/generated/visitRules';
import type { ScreenDefinition } from '../../../shared/navigation/screenDefinition';
import ScanPassScreen from './ScanPassScreen';
import VisitorPassScreen from './VisitorPassScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      VisitorPass: { visitId: string };
      ScanPass: undefined;
    }
  }
}

export const passScreens: ScreenDefinition[] = [
  { name: 'VisitorPass', component: VisitorPassScreen },
  { name: 'ScanPass', component: ScanPassScreen, isModal: true, roles: DESK_ROLES },
];
