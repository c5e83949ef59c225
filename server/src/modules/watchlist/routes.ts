import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

export const watchlistRoutes: FastifyPluginAsyncZod = async () => {};
