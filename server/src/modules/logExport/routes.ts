import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

export const logExportRoutes: FastifyPluginAsyncZod = async () => {};
