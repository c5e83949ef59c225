import type { ScreenDefinition } from '../../../shared/navigation/screenDefinition';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      MemberImport: undefined;
    }
  }
}

export const memberImportScreens: ScreenDefinition[] = [];
