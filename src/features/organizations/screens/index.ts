import type { ScreenDefinition } from '../../../shared/navigation/screenDefinition';
import OrganizationPickerScreen from './OrganizationPickerScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      OrganizationPicker: undefined;
    }
  }
}

export const organizationScreens: ScreenDefinition[] = [
  { name: 'OrganizationPicker', component: OrganizationPickerScreen, isModal: true },
];
