import { transcode } from 'node:buffer';
import type { Access, ParsedRouteInput, Route, RouteResponse } from '@traction/core/api/route';
import type { Locale } from '@traction/core/locale';
import type { FastifyInstance, FastifyReply, FastifyRequest, RouteOptions } from 'fastify';
import { assertAccess, getRequestLocale } from '../auth/access';
import type { Caller, Viewer } from '../auth/caller';
import type { JsonText } from '../database/batchedQuery';
import type { Settings } from '../settings';

type CallerFor<A extends Access> = A extends 'public'
  ? Viewer | null
  : A extends 'guest'
    ? Viewer
    : Caller;

export type HandlerInput<R extends Route> = ParsedRouteInput<R> & {
  caller: CallerFor<R['access']>;
  locale: Locale;
  request: FastifyRequest;
  reply: FastifyReply;
};

type HandlerOutput<R extends Route> = RouteResponse<R> | JsonText<RouteResponse<R>> | FastifyReply;

type Handler<R extends Route> = (
  input: HandlerInput<R>,
) => HandlerOutput<R> | Promise<HandlerOutput<R>>;

export interface Router {
  app: FastifyInstance;
  /** Every route added so far. */
  routes: Route[];
  add<R extends Route>(route: R, handler: Handler<R>, options?: Partial<RouteOptions>): void;
}

function buildRouteOptions(route: Route, settings: Settings): Omit<RouteOptions, 'handler'> {
  const { maxRequestsPerMinute } = route;
  return {
    method: route.method,
    url: route.path,
    schema: {
      summary: route.summary,
      description: `Access: ${route.access}.`,
      ...(route.params && { params: route.params }),
      ...(route.query && { querystring: route.query }),
      ...(route.body && { body: route.body }),
      ...(route.response && { response: { 200: route.response } }),
    },
    config: maxRequestsPerMinute
      ? { rateLimit: { max: Math.ceil(maxRequestsPerMinute * settings.rateLimitMultiplier) } }
      : {},
    // Runs after the rate limiter and before the body is read.
    preParsing(request, _reply, _payload, done) {
      assertAccess(route.access, request.viewer);
      done();
    },
  };
}

/** Encodes once: the compressor, Fastify and Node would each scan a string for its byte length. */
function encodeJsonText(reply: FastifyReply, json: string): Buffer {
  reply.type('application/json; charset=utf-8');
  // For text with non-Latin names, this is three times as fast as `Buffer.from(json)`.
  return transcode(Buffer.from(json, 'utf16le'), 'utf16le', 'utf8');
}

export function createRouter(app: FastifyInstance, settings: Settings): Router {
  const routes: Route[] = [];

  function add<R extends Route>(route: R, handler: Handler<R>, options?: Partial<RouteOptions>) {
    routes.push(route);
    app.route({
      ...buildRouteOptions(route, settings),
      ...options,
      async handler(request, reply) {
        const { params, query, body, viewer: caller } = request;
        const locale = getRequestLocale(request);
        // Validation and assertAccess have established the types that the route declares.
        const input = { params, query, body, caller, locale, request, reply } as HandlerInput<R>;
        const response = await handler(input);
        if (reply.sent || reply.raw.destroyed) return reply.hijack();
        if (typeof response === 'string') return encodeJsonText(reply, response);
        return route.response ? response : reply.code(204).send();
      },
    });
  }

  return { app, routes, add };
}
