import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

export const returningVisitorRoutes: FastifyPluginAsyncZod = async () => {};
