import type { ScreenDefinition } from '../../../shared/navigation/screenDefinition';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      RollCall: undefined;
    }
  }
}

export const rollCallScreens: ScreenDefinition[] = [];
