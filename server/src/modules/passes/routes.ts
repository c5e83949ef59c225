import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

export const passRoutes: FastifyPluginAsyncZod = async () => {};
