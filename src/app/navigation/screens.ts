import { analyticsScreens } from '../../features/analytics/screens';
import { auditLogScreens } from '../../features/auditLog/screens';
import { departmentScreens } from '../../features/departments/screens';
import { frontDeskScreens } from '../../features/frontDesk/screens';
import { historyScreens } from '../../features/history/screens';
import { homeScreens } from '../../features/home/screens';
import { memberImportScreens } from '../../features/memberImport/screens';
import { memberScreens } from '../../features/members/screens';
import { notificationScreens } from '../../features/notifications/screens';
import { organizationScreens } from '../../features/organizations/screens';
import { overviewScreens } from '../../features/overview/screens';
import { passScreens } from '../../features/passes/screens';
import { privacyScreens } from '../../features/privacy/screens';
import { profileScreens } from '../../features/profile/screens';
import { registrationScreens } from '../../features/registration/screens';
import { rollCallScreens } from '../../features/rollCall/screens';
import { settingsScreens } from '../../features/settings/screens';
import { subscriptionScreens } from '../../features/subscription/screens';
import { syncScreens } from '../../features/sync/screens';
import { visitOptionScreens } from '../../features/visitOptions/screens';
import { visitScreens } from '../../features/visits/screens';
import { watchlistScreens } from '../../features/watchlist/screens';

/** In menu order. */
export const SCREENS = [
  ...overviewScreens,
  ...homeScreens,
  ...frontDeskScreens,
  ...historyScreens,
  ...notificationScreens,
  ...rollCallScreens,
  ...analyticsScreens,
  ...memberScreens,
  ...departmentScreens,
  ...visitOptionScreens,
  ...watchlistScreens,
  ...settingsScreens,
  ...subscriptionScreens,
  ...auditLogScreens,
  ...privacyScreens,
  ...profileScreens,
  ...memberImportScreens,
  ...organizationScreens,
  ...passScreens,
  ...registrationScreens,
  ...syncScreens,
  ...visitScreens,
];
