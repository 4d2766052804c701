import type { ParsedRouteInput, Route, RouteResponse } from '@traction/core/api/route';
import { matchLocale } from '@traction/core/locale';
import { commonRefusals, RefusalError } from '@traction/core/refusal';

function matchPath(route, pathname) {
  const match = new RegExp(`^${route.path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(pathname);
  return match && (route.params ? route.params.safeParse({ ...match.groups }).data : {});
}

/**
 * An in-memory API for screen tests. A test states what each route answers; requests and
 * responses are checked against the route's schemas. A handler refuses by throwing `RefusalError`.
 */
export function createFakeApi() {
  const handlers = new Map();
  const requests = [];

  async function handleRequest({ pathname, searchParams }, init) {
    for (const [route, handler] of handlers) {
      const params = route.method === init.method && matchPath(route, pathname);
      if (!params) continue;
      const query = route.query?.parse(Object.fromEntries(searchParams));
      const input = { params, query, body: route.body?.parse(JSON.parse(init.body)) };
      requests.push({ route, input });
      const response = await handler(input);
      return route.response
        ? Response.json(route.response.parse(response))
        : new Response(null, { status: 204 });
    }
    throw new RefusalError(commonRefusals.notFound);
  }

  return {
    on<R extends Route>(
      route: R,
      handler: (input: ParsedRouteInput<R>) => RouteResponse<R> | Promise<RouteResponse<R>>,
    ) {
      handlers.set(route, handler);
    },
    getRequests: route =>
      requests.filter(request => request.route === route).map(({ input }) => input),
    async fetch(url, init) {
      try {
        return await handleRequest(new URL(url), init);
      } catch (error) {
        if (!(error instanceof RefusalError)) throw error;
        const { status, code, message } = error.refusal;
        return Response.json(
          { code, message: message[matchLocale(init.headers['Accept-Language'])] },
          { status },
        );
      }
    },
  };
}
