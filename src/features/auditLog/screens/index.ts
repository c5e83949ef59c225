import type { ScreenDefinition } from '../../../shared/navigation/screenDefinition';
import AuditLogScreen from './AuditLogScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      AuditLog: undefined;
    }
  }
}

export const auditLogScreens: ScreenDefinition[] = [
  { name: 'AuditLog', component: AuditLogScreen, roles: ['admin'] },
];
