import { z } from 'zod';
import { createOrganizationContext } from '../../context.ts';
import { defineJob } from '../../database/jobs.ts';
import { runOrganizationWrite } from '../../database/organizationWrite.ts';
import { refreshSubscription } from './refreshSubscription.ts';

/** Applies a change that the operator command stored. Only a server process reaches the sockets. */
export const refreshSubscriptionJob = defineJob({
  name: 'refresh_subscription',
  payloadSchema: z.object({ orgId: z.string() }),
  run: (context, { orgId }) =>
    runOrganizationWrite(createOrganizationContext(context, orgId), refreshSubscription),
});
