import buildSerializer, { type Schema } from 'fast-json-stringify';
import type { FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { z } from 'zod';

type Serializer = (data: unknown) => string;

/** Writes only the fields that `schema` declares. Compiled on first use to keep start-up short. */
function createSerializer(schema: z.ZodType): Serializer {
  let serialize: Serializer | undefined;
  return data => {
    serialize ??= buildSerializer(z.toJSONSchema(schema, { target: 'openapi-3.0' }) as Schema);
    return serialize(data);
  };
}

export function configureSerialization(app: FastifyInstance): void {
  app.setValidatorCompiler<z.ZodType>(route =>
    validatorCompiler({ ...route, schema: z.compile(route.schema) }),
  );
  app.setSerializerCompiler<z.ZodType>(({ schema }) => createSerializer(schema));

  // Many HTTP clients send the JSON content type on requests that have no body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => (body === '' ? done(null, undefined) : parseJson(request, body, done)),
  );
}
