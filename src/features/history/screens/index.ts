import type { ScreenDefinition } from '../../../shared/navigation/screenDefinition';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      History: undefined;
    }
  }
}

export const historyScreens: ScreenDefinition[] = [];
