import type { ScreenDefinition } from '../../../shared/navigation/screenDefinition';
import MemberImportScreen from './MemberImportScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      MemberImport: undefined;
    }
  }
}

export const memberImportScreens: ScreenDefinition[] = [
  { name: 'MemberImport', component: MemberImportScreen, roles: ['admin'], isModal: true },
];
