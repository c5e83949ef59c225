import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

export const rollCallRoutes: FastifyPluginAsyncZod = async () => {};
