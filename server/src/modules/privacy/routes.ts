import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

export const privacyRoutes: FastifyPluginAsyncZod = async () => {};
