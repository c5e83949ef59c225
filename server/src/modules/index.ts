import { analyticsRoutes } from './analytics/routes.ts';
import { auditRoutes } from './audit/routes.ts';
import { authRoutes } from './auth/routes.ts';
import { billingRoutes } from './billing/routes.ts';
import { changeRoutes } from './changes/routes.ts';
import { diagnosticsRoutes } from './diagnostics/routes.ts';
import { healthRoutes } from './health/routes.ts';
import { logExportRoutes } from './logExport/routes.ts';
import { memberImportRoutes } from './memberImport/routes.ts';
import { memberRoutes } from './members/routes.ts';
import { notificationRoutes } from './notifications/routes.ts';
import { organizationRoutes } from './organizations/routes.ts';
import { passRoutes } from './passes/routes.ts';
import { photoRoutes } from './photos/routes.ts';
import { privacyRoutes } from './privacy/routes.ts';
import { profileRoutes } from './profile/routes.ts';
import { pushRoutes } from './push/routes.ts';
import { referenceDataRoutes } from './referenceData/routes.ts';
import { returningVisitorRoutes } from './returningVisitors/routes.ts';
import { rollCallRoutes } from './rollCall/routes.ts';
import { syncRoutes } from './sync/routes.ts';
import { visitRoutes } from './visits/routes.ts';
import { watchlistRoutes } from './watchlist/routes.ts';

export const ROUTE_PLUGINS = [
  analyticsRoutes,
  auditRoutes,
  authRoutes,
  billingRoutes,
  changeRoutes,
  diagnosticsRoutes,
  healthRoutes,
  logExportRoutes,
  memberImportRoutes,
  memberRoutes,
  notificationRoutes,
  organizationRoutes,
  passRoutes,
  photoRoutes,
  privacyRoutes,
  profileRoutes,
  pushRoutes,
  referenceDataRoutes,
  returningVisitorRoutes,
  rollCallRoutes,
  syncRoutes,
  visitRoutes,
  watchlistRoutes,
];
