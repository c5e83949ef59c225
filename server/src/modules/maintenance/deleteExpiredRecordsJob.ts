import { z } from 'zod';
import { defineJob } from '../../database/jobs.ts';

export const deleteExpiredRecordsJob = defineJob({
  name: 'delete_expired_records',
  schedule: '17 * * * *',
  payloadSchema: z.object({}),
  async run({ database, services }) {
    const where = { expiresAt: { lte: services.getCurrentTime() } };
    await database.signInCode.deleteMany({ where });
    await database.session.deleteMany({ where });
    await database.rateLimit.deleteMany({ where });
  },
});
