import type { ScreenDefinition } from '../../../shared/navigation/screenDefinition';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Subscription: undefined;
    }
  }
}

export const subscriptionScreens: ScreenDefinition[] = [];
