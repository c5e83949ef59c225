import type { ScreenDefinition } from '../../../shared/navigation/screenDefinition';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      VisitOptions: undefined;
    }
  }
}

export const visitOptionScreens: ScreenDefinition[] = [];
