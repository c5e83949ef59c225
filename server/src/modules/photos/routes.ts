import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { DESK_ROLES, ROLES } from '../../rules/visitRules.ts';
import { idSchema, instantSchema } from '../../schemas.ts';
import { MEGABYTE, readUploadedFile } from '../../uploads.ts';
import { visitSchema } from '../visits/schemas.ts';
import { PHOTO_SIZES } from './photoFiles.ts';
import { attachPhoto, readPhoto } from './photos.ts';

const MAX_PHOTO_BYTES = 5 * MEGABYTE;

export const photoRoutes: FastifyPluginAsyncZod = async (app) => {
  app.post(
    '/visits/:visitId/photo',
    {
      config: { access: DESK_ROLES, isAllowedWhenReadOnly: true },
      schema: {
        description: 'Takes a JPEG of at most 5 MB in the multipart field `photo`.',
        params: z.object({ visitId: idSchema }),
        querystring: z.object({ capturedAt: instantSchema.optional() }),
        response: {
          200: z
            .object({ photoKey: z.string().nullable(), visit: visitSchema })
            .meta({ id: 'PhotoUpload' }),
        },
      },
    },
    async (request) => {
      const bytes = await readUploadedFile(request, 'photo', MAX_PHOTO_BYTES);
      const visit = await attachPhoto(
        request.member,
        request.params.visitId,
        bytes,
        request.query.capturedAt,
      );
      return { photoKey: visit.photoKey, visit };
    },
  );

  app.get(
    '/photos/:photoKey',
    {
      config: { access: ROLES },
      schema: {
        description: 'Returns the image as `image/jpeg`.',
        params: z.object({ photoKey: idSchema }),
        querystring: z.object({ size: z.enum(PHOTO_SIZES).default('full') }),
      },
    },
    async ({ member, params, query }, reply) => {
      const bytes = await readPhoto(member, params.photoKey, query.size);
      // The HTTP cache of a device is not encrypted.
      return reply.type('image/jpeg').header('cache-control', 'no-store').send(bytes);
    },
  );
};
