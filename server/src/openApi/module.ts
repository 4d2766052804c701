import swagger from '@fastify/swagger';
import { defineRoute } from '@traction/core/api/route';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import type { Module } from '../module';

const openApiRoute = defineRoute({
  method: 'GET',
  path: '/openapi.json',
  summary: 'Get this description of the API',
  access: 'public',
  maxRequestsPerMinute: 20,
});

export const openApiModule: Module = {
  async registerRoutes(router) {
    await router.app.register(swagger, {
      openapi: {
        openapi: '3.1.0',
        info: { title: 'Traction API', version: '1.0.0' },
        components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
        security: [{ bearer: [] }, {}],
      },
      transform: jsonSchemaTransform,
    });
    router.add(openApiRoute, ({ reply }) => reply.send(router.app.swagger()));
  },
};
