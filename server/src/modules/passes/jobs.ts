import type { Job } from '../../database/jobs.ts';
import { passEmailJob } from './passEmailJob.ts';

export const passJobs: Job[] = [passEmailJob];
