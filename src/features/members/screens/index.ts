import type { ScreenDefinition } from '../../../shared/navigation/screenDefinition';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Members: undefined;
    }
  }
}

export const memberScreens: ScreenDefinition[] = [];
