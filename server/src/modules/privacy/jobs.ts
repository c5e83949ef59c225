import { z } from 'zod';
import { defineJob, type Job } from '../../database/jobs.ts';
import { deletePhotosJob } from '../photos/deletePhotosJob.ts';
import { applyRetention } from './retention.ts';

const retentionJob = defineJob({
  name: 'apply_retention',
  schedule: '40 3 * * *',
  payloadSchema: z.object({}),
  run: applyRetention,
});

export const privacyJobs: Job[] = [retentionJob, deletePhotosJob];
