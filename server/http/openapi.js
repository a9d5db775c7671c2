import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { version } from '../util/version.js';
import { ACCESS, routeOptions } from './guard.js';
import { errorShape } from './shapes.js';

// A route whose body is not JSON describes it in `config.documentedBody`, and parses it by itself.
function describeRoute(document) {
  const { access, documentedBody } = document.route.config;
  const roles = ACCESS[access];
  const schema = {
    ...document.schema,
    ...(documentedBody && { body: documentedBody }),
    response: { ...document.schema?.response, default: errorShape },
    ...(roles && { security: [{ session: [] }], 'x-roles': roles }),
  };
  return jsonSchemaTransform({ ...document, schema });
}

export async function describeApi(app) {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Delivery Route Manager', version },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform: describeRoute,
  });
  app.get('/openapi.json', routeOptions('server')('public', 'This document'), async () => app.swagger());
}
