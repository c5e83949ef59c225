import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { emptyResponseSchema } from '../../schemas.ts';
import { registerPushDevice, removePushDevice } from './pushDevices.ts';
import { PUSH_PLATFORMS } from './pushService.ts';

const pushDeviceSchema = z
  .object({
    token: z
      .string()
      .max(1024)
      .regex(/^[!-~]+$/, 'must be printable ASCII without spaces'),
    platform: z.enum(PUSH_PLATFORMS),
  })
  .meta({ id: 'PushDevice' });

export const pushRoutes: FastifyPluginAsyncZod = async (app) => {
  const config = { access: 'authenticated' } as const;
  const response = { 204: emptyResponseSchema };

  app.put(
    '/me/push-device',
    { config, schema: { body: pushDeviceSchema, response } },
    async ({ identity, body }, reply) => {
      await registerPushDevice(app.context, identity.sessionId, body);
      return reply.code(204).send(null);
    },
  );

  app.delete('/me/push-device', { config, schema: { response } }, async ({ identity }, reply) => {
    await removePushDevice(app.context, identity.sessionId);
    return reply.code(204).send(null);
  });
};
