import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

export const diagnosticsRoutes: FastifyPluginAsyncZod = async () => {};
