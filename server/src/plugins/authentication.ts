import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { MemberContext } from '../context.ts';
import { ApiError } from '../errors.ts';
import { loadMemberContext, requireLiveSession } from '../modules/auth/memberContext.ts';
import { verifyAccessToken, type SessionIdentity } from '../modules/auth/tokens.ts';
import { assertWritable } from '../modules/billing/subscriptionRules.ts';
import type { Role } from '../rules/visitRules.ts';
import { idSchema, parseInput } from '../schemas.ts';

/** A list of roles admits the active members of the request's organization who hold one. */
export type Access = 'public' | 'authenticated' | readonly Role[];

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
    /** Admits a member's write after the subscription has ended. */
    isAllowedWhenReadOnly?: boolean;
  }
  interface FastifyRequest {
    /** Set unless the route's access is `public`. */
    identity: SessionIdentity;
    /** Set when the route's access is a list of roles. */
    member: MemberContext;
  }
}

const orgIdSchema = z.object({ orgId: idSchema });

function getRequestOrgId(request: FastifyRequest): string {
  const { orgId = request.headers['x-org-id'] } = request.params as { orgId?: string };
  if (orgId === undefined) throw new ApiError('VALIDATION_FAILED', 'header X-Org-Id is required');
  return parseInput(orgIdSchema, { orgId }).orgId;
}

/** Applies to every route that is registered on `app` afterwards. */
export function registerAuthentication(app: FastifyInstance): void {
  app.decorateRequest('identity');
  app.decorateRequest('member');

  app.addHook('onRoute', (route) => {
    if (!route.config?.access)
      throw new Error(`route ${String(route.method)} ${route.url} declares no config.access`);
  });

  app.addHook('onRequest', async (request) => {
    const { access = [], isAllowedWhenReadOnly } = request.routeOptions.config;
    if (access === 'public') return;

    const accessToken = request.headers.authorization?.replace(/^Bearer /i, '');
    request.identity = verifyAccessToken(app.context, accessToken);
    if (access === 'authenticated') return requireLiveSession(app.context, request.identity);

    request.member = await loadMemberContext(
      app.context,
      request.identity,
      getRequestOrgId(request),
    );
    const { actor, subscription, services } = request.member;
    if (!access.includes(actor.role)) {
      throw new ApiError('FORBIDDEN', `role ${actor.role} is not one of ${access.join(', ')}`);
    }
    const isWrite = request.method !== 'GET' && request.method !== 'HEAD';
    if (isWrite && !isAllowedWhenReadOnly) assertWritable(subscription, services.getCurrentTime());
  });
}
