import { DESK_ROLES } from '../../../shared/api/generated/visitRules';
import type { ScreenDefinition } from '../../../shared/navigation/screenDefinition';
import RollCallReportScreen from './RollCallReportScreen';
import RollCallScreen from './RollCallScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      RollCall: undefined;
      RollCallReport: { rollCallId: string };
    }
  }
}

export const rollCallScreens: ScreenDefinition[] = [
  {
    name: 'RollCall',
    component: RollCallScreen,
    roles: DESK_ROLES,
    menu: { icon: 'rollCall', labelKey: 'rollCall.title', section: 'main' },
  },
  { name: 'RollCallReport', component: RollCallReportScreen, roles: DESK_ROLES },
];
