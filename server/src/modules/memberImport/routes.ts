import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

export const memberImportRoutes: FastifyPluginAsyncZod = async () => {};
