import swagger from '@fastify/swagger';
import swaggerUi from '@fastify/swagger-ui';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform, jsonSchemaTransformObject } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { errorSchema, idSchema } from '../schemas.ts';

const organizationHeaderSchema = z.object({ 'x-org-id': idSchema });

export async function registerOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Gatebook API', version: '0.2.0' },
      components: { securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } } },
    },
    transformObject: jsonSchemaTransformObject,
    transform(document) {
      const access = document.route.config?.access;
      const usesOrganizationHeader = Array.isArray(access) && !document.url.includes(':orgId');
      const schema = {
        ...document.schema,
        ...(usesOrganizationHeader && { headers: organizationHeaderSchema }),
        response: { ...(document.schema.response as object), default: errorSchema },
        security: access === 'public' ? [] : [{ accessToken: [] }],
        'x-access': access,
      };
      return jsonSchemaTransform({ ...document, schema });
    },
  });
  await app.register(swaggerUi, { routePrefix: '/docs' });
}
