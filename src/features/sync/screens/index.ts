import type { ScreenDefinition } from '../../../shared/navigation/screenDefinition';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Sync: undefined;
    }
  }
}

export const syncScreens: ScreenDefinition[] = [];
