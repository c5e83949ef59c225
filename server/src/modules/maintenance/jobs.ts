import type { Job } from '../../database/jobs.ts';

export const maintenanceJobs: Job[] = [];
