import type { ScreenDefinition } from '../../../shared/navigation/screenDefinition';
import { DESK_ROLES } from '../../../shared/api/generated/visitRules';
import type { Visit } from '../../../shared/api/types';
import CheckInVisitorScreen from './CheckInVisitorScreen';
import EditVisitScreen from './EditVisitScreen';
import RegisterVisitorScreen from './RegisterVisitorScreen';
import RetakePhotoScreen from './RetakePhotoScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      RegisterVisitor: { previousVisit: Visit } | undefined;
      EditVisit: { visit: Visit };
      CheckInVisitor: { visitId: string; photoBase64?: string | null };
      RetakePhoto: { visitId: string };
    }
  }
}

export const registrationScreens: ScreenDefinition[] = [
  { name: 'RegisterVisitor', component: RegisterVisitorScreen, isModal: true, roles: DESK_ROLES },
  { name: 'EditVisit', component: EditVisitScreen, isModal: true },
  { name: 'CheckInVisitor', component: CheckInVisitorScreen, isModal: true, roles: DESK_ROLES },
  { name: 'RetakePhoto', component: RetakePhotoScreen, isModal: true, roles: DESK_ROLES },
];
