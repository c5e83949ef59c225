import type { ScreenDefinition } from '../../../shared/navigation/screenDefinition';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Departments: undefined;
    }
  }
}

export const departmentScreens: ScreenDefinition[] = [];
