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
    menu: { icon: 'sync', labelKey: 'sync.title', section: 'account' },
  },
  { name: 'FixChange', component: FixChangeScreen, isModal: true },
];
