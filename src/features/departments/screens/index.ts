import type { ScreenDefinition } from '../../../shared/navigation/screenDefinition';
import DepartmentsScreen from './DepartmentsScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Departments: undefined;
    }
  }
}

export const departmentScreens: ScreenDefinition[] = [
  {
    name: 'Departments',
    component: DepartmentsScreen,
    roles: ['admin'],
    menu: { icon: 'department', labelKey: 'departments.title', section: 'manage' },
  },
];
