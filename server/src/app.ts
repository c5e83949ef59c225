import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import Fastify, { type FastifyInstance, type FastifyRequest } from 'fastify';
import type { Config } from './config.ts';
import { ROUTE_PLUGINS } from './modules/index.ts';
import { registerAuthentication } from './plugins/authentication.ts';
import { registerContext } from './plugins/context.ts';
import { registerErrorHandlers } from './plugins/errors.ts';
import { registerJobs } from './plugins/jobs.ts';
import { registerOpenApi } from './plugins/openApi.ts';
import { registerSchemaCompilers } from './plugins/schemaCompilers.ts';
import type { Services } from './services.ts';

// The route pattern replaces the URL, whose query can hold a visitor's name.
function serializeRequest(request: FastifyRequest) {
  return { method: request.method, url: request.routeOptions.url };
}

export async function buildApp(config: Config, services: Services): Promise<FastifyInstance> {
  const app = Fastify({
    logger: { level: config.LOG_LEVEL, serializers: { req: serializeRequest } },
  });
  registerSchemaCompilers(app);
  registerErrorHandlers(app);
  registerContext(app, config, services);
  registerJobs(app);
  await app.register(helmet);
  await app.register(multipart);
  await registerOpenApi(app);

  // Not awaited, so that the caller can still add hooks that cover these routes.
  void app.register(async (api) => {
    registerAuthentication(api);
    for (const routePlugin of ROUTE_PLUGINS) await api.register(routePlugin);
  });
  return app;
}
