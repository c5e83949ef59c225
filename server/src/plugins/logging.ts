import { randomUUID } from 'node:crypto';
import type { IncomingMessage } from 'node:http';
import { LogController, type FastifyInstance, type FastifyRequest } from 'fastify';
import type { Config } from '../config.ts';
import { serializeError } from '../serializeError.ts';

const REQUEST_ID_HEADER = 'x-request-id';
const REQUEST_ID_PATTERN = /^[\da-f-]{16,64}$/i;

export interface LogDestination {
  write(line: string): void;
}

/** Keeps a proxy's hexadecimal id, so that its log and this one can be joined. */
function getRequestId({ headers }: IncomingMessage): string {
  const proxyId = headers[REQUEST_ID_HEADER];
  return typeof proxyId === 'string' && REQUEST_ID_PATTERN.test(proxyId) ? proxyId : randomUUID();
}

// The route pattern replaces the URL, whose query can hold a visitor's name.
function serializeRequest(request: FastifyRequest) {
  return { method: request.method, url: request.routeOptions.url };
}

export function createLoggingOptions(config: Config, destination?: LogDestination) {
  return {
    genReqId: getRequestId,
    // registerRequestLog writes one line per request instead of Fastify's two.
    logController: new LogController({ disableRequestLogging: true }),
    logger: {
      level: config.LOG_LEVEL,
      stream: destination,
      serializers: { req: serializeRequest, err: serializeError },
    },
  };
}

export function registerRequestLog(app: FastifyInstance): void {
  app.addHook('onRequest', (request, reply, done) => {
    reply.header(REQUEST_ID_HEADER, request.id);
    done();
  });
  app.addHook('onResponse', (request, reply, done) => {
    request.log.info(
      { req: request, statusCode: reply.statusCode, durationMs: Math.round(reply.elapsedTime) },
      'request completed',
    );
    done();
  });
}
