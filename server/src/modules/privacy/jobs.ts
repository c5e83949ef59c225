import type { Job } from '../../database/jobs.ts';

export const privacyJobs: Job[] = [];
