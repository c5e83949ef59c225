import type { Job } from '../database/jobs.ts';
import { analyticsRoutes } from './analytics/routes.ts';
import { auditRoutes } from './audit/routes.ts';
import { authRoutes } from './auth/routes.ts';
import { autoCheckoutJobs } from './autoCheckout/jobs.ts';
import { refreshSubscriptionJob } from './billing/refreshSubscriptionJob.ts';
import { billingRoutes } from './billing/routes.ts';
import { changeRoutes } from './changes/routes.ts';
import { diagnosticsRoutes } from './diagnostics/routes.ts';
import { healthRoutes } from './health/routes.ts';
import { logExportRoutes } from './logExport/routes.ts';
import { maintenanceJobs } from './maintenance/jobs.ts';
import { memberImportRoutes } from './memberImport/routes.ts';
import { scheduleInvitationsJob } from './memberImport/scheduleInvitationsJob.ts';
import { invitationEmailJob } from './members/invitationEmailJob.ts';
import { memberRoutes } from './members/routes.ts';
import { notificationJobs } from './notifications/jobs.ts';
import { notificationRoutes } from './notifications/routes.ts';
import { organizationRoutes } from './organizations/routes.ts';
import { passJobs } from './passes/jobs.ts';
import { passRoutes } from './passes/routes.ts';
import { photoRoutes } from './photos/routes.ts';
import { privacyJobs } from './privacy/jobs.ts';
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

export const JOBS: Job[] = [
  invitationEmailJob,
  scheduleInvitationsJob,
  refreshSubscriptionJob,
  ...autoCheckoutJobs,
  ...maintenanceJobs,
  ...notificationJobs,
  ...passJobs,
  ...privacyJobs,
];
