import type { Job } from '../../database/jobs.ts';

export const autoCheckoutJobs: Job[] = [];
