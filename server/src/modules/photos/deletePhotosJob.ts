import { z } from 'zod';
import { createOrganizationContext } from '../../context.ts';
import { defineJob } from '../../database/jobs.ts';
import { deletePhoto } from './photoFiles.ts';

/** A job, so that the deletion is retried while the photo store is unavailable. */
export const deletePhotosJob = defineJob({
  name: 'delete_photos',
  payloadSchema: z.object({ orgId: z.string(), photoKeys: z.array(z.string()) }),
  async run(context, { orgId, photoKeys }) {
    const organizationContext = createOrganizationContext(context, orgId);
    for (const photoKey of photoKeys) await deletePhoto(organizationContext, photoKey);
  },
});
