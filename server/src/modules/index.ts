import type { Job } from '../database/jobs.ts';
import { authRoutes } from './auth/routes.ts';
import { billingRoutes } from './billing/routes.ts';
import { changeRoutes } from './changes/routes.ts';
import { healthRoutes } from './health/routes.ts';
import { invitationEmailJob } from './members/invitationEmailJob.ts';
import { memberRoutes } from './members/routes.ts';
import { notificationRoutes } from './notifications/routes.ts';
import { organizationRoutes } from './organizations/routes.ts';
import { photoRoutes } from './photos/routes.ts';
import { profileRoutes } from './profile/routes.ts';
import { referenceDataRoutes } from './referenceData/routes.ts';
import { syncRoutes } from './sync/routes.ts';
import { visitRoutes } from './visits/routes.ts';

export const ROUTE_PLUGINS = [
  authRoutes,
  billingRoutes,
  changeRoutes,
  healthRoutes,
  memberRoutes,
  notificationRoutes,
  organizationRoutes,
  photoRoutes,
  profileRoutes,
  referenceDataRoutes,
  syncRoutes,
  visitRoutes,
];

export const JOBS: Job[] = [invitationEmailJob];
