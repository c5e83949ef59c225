import { frontDeskScreens } from '../../features/frontDesk/screens';
import { homeScreens } from '../../features/home/screens';
import { notificationScreens } from '../../features/notifications/screens';
import { organizationScreens } from '../../features/organizations/screens';
import { profileScreens } from '../../features/profile/screens';
import { registrationScreens } from '../../features/registration/screens';
import { visitScreens } from '../../features/visits/screens';

/** In menu order. */
export const SCREENS = [
  ...homeScreens,
  ...frontDeskScreens,
  ...notificationScreens,
  ...profileScreens,
  ...organizationScreens,
  ...registrationScreens,
  ...visitScreens,
];
