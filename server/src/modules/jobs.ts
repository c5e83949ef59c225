import type { Job } from '../database/jobs.ts';
import { autoCheckoutJob } from './autoCheckout/autoCheckoutJob.ts';
import { refreshSubscriptionJob } from './billing/refreshSubscriptionJob.ts';
import { deleteExpiredRecordsJob } from './maintenance/deleteExpiredRecordsJob.ts';
import { scheduleInvitationsJob } from './memberImport/scheduleInvitationsJob.ts';
import { invitationEmailJob } from './members/invitationEmailJob.ts';
import { deliveryFanOutJob, deliveryJob } from './notifications/deliveryJobs.ts';
import { formerHostJob } from './notifications/formerHostJob.ts';
import { reminderJob } from './notifications/reminders.ts';
import { passEmailJob } from './passes/passEmailJob.ts';
import { deletePhotosJob } from './photos/deletePhotosJob.ts';
import { retentionJob } from './privacy/retention.ts';

/** A worker runs only the jobs that are listed here. */
export const JOBS: Job[] = [
  autoCheckoutJob,
  deleteExpiredRecordsJob,
  deletePhotosJob,
  deliveryFanOutJob,
  deliveryJob,
  formerHostJob,
  invitationEmailJob,
  passEmailJob,
  refreshSubscriptionJob,
  reminderJob,
  retentionJob,
  scheduleInvitationsJob,
];
