import type { Job } from '../../database/jobs.ts';
import { deliveryFanOutJob, deliveryJob } from './deliveryJobs.ts';
import { formerHostJob } from './formerHostJob.ts';
import { reminderJob } from './reminders.ts';

export const notificationJobs: Job[] = [deliveryJob, deliveryFanOutJob, reminderJob, formerHostJob];
