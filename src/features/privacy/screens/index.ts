import type { ScreenDefinition } from '../../../shared/navigation/screenDefinition';
import EraseVisitorScreen from './EraseVisitorScreen';
import FindVisitorToEraseScreen from './FindVisitorToEraseScreen';
import PrivacyScreen from './PrivacyScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Privacy: undefined;
      FindVisitorToErase: undefined;
      EraseVisitor: { visitId: string };
    }
  }
}

export const privacyScreens: ScreenDefinition[] = [
  { name: 'Privacy', component: PrivacyScreen, roles: ['admin'] },
  { name: 'FindVisitorToErase', component: FindVisitorToEraseScreen, roles: ['admin'] },
  { name: 'EraseVisitor', component: EraseVisitorScreen, roles: ['admin'], isModal: true },
];
