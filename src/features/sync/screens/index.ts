import { DESK_ROLES } from '../../../shared/api/generated/visitRules';
import type { ScreenDefinition } from '../../../shared/navigation/screenDefinition';
import type { QueuedMutation } from '../../../store/database/mutationTable';
import FixChangeScreen from './FixChangeScreen';
import SyncScreen from './SyncScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Sync: undefined;
      FixChange: { queued: QueuedMutation };
    }
  }
}

export const syncScreens: ScreenDefinition[] = [
  {
    name: 'Sync',
    component: SyncScreen,
    roles: DESK_ROLES,
    menu: { icon: 'sync', labelKey: 'sync.title', section: 'manage' },
  },
  // A menu entry would add a More tab to a host's phone. Hosts open it from Profile or the banner.
  { name: 'Sync', component: SyncScreen, roles: ['user'] },
  { name: 'FixChange', component: FixChangeScreen, isModal: true },
];
