import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import Fastify, { type FastifyInstance } from 'fastify';
import type { Config } from './config.ts';
import { ROUTE_PLUGINS } from './modules/index.ts';
import { registerAuthentication } from './plugins/authentication.ts';
import { registerContext } from './plugins/context.ts';
import { registerErrorHandlers, sendError } from './plugins/errors.ts';
import { registerJobs } from './plugins/jobs.ts';
import { registerLoadShedding } from './plugins/loadShedding.ts';
import {
  createLoggingOptions,
  registerRequestLog,
  type LogDestination,
} from './plugins/logging.ts';
import { registerMetrics } from './plugins/metrics.ts';
import { registerOpenApi } from './plugins/openApi.ts';
import { registerSchemaCompilers } from './plugins/schemaCompilers.ts';
import type { Services } from './services.ts';

/** The time a client has to send a whole request, which can be a 5 MB photo on a slow network. */
const REQUEST_TIMEOUT_MS = 120_000;

/** Logs go to standard output unless `logDestination` is given. */
export async function buildApp(
  config: Config,
  services: Services,
  logDestination?: LogDestination,
): Promise<FastifyInstance> {
  const app = Fastify({
    ...createLoggingOptions(config, logDestination),
    trustProxy: config.TRUST_PROXY,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: sendError,
  });
  registerSchemaCompilers(app);
  registerErrorHandlers(app);
  registerRequestLog(app);
  const io = registerContext(app, config, services);
  registerJobs(app);
  registerMetrics(app, () => io.sockets.sockets.size);
  await registerLoadShedding(app);
  await app.register(helmet, {
    // The directive would make /docs request its scripts over TLS from a server that has none.
    contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
  });
  await app.register(multipart);
  await registerOpenApi(app);

  // Not awaited, so that the caller can still add hooks that cover these routes.
  void app.register(async (api) => {
    registerAuthentication(api);
    for (const routePlugin of ROUTE_PLUGINS) await api.register(routePlugin);
  });
  return app;
}
