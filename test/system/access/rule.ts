import { buildRouteUrl } from '@traction/core/api/route';

export const ALLOWED = '2xx';

export const PERSONAS = [
  'anonymous',
  'guest',
  'suspended',
  'blocked',
  'stranger',
  'owner',
  'moderator',
];

// An audience maps each persona to ALLOWED, or to the status of the refusal.
export const ANYONE = Object.fromEntries(PERSONAS.map(persona => [persona, ALLOWED]));
export const NOBODY = Object.fromEntries(PERSONAS.map(persona => [persona, 404]));
export const GUESTS = { ...ANYONE, anonymous: 401, suspended: 403 };
export const ACCOUNTS = { ...ANYONE, anonymous: 401, guest: 403 };
export const ATHLETES = { ...GUESTS, guest: 403 };
export const UNBLOCKED = { ...ATHLETES, blocked: 404 };
export const OWNER_AND_MODERATOR = { ...UNBLOCKED, stranger: 404 };
export const OWNER_ELSE_NOT_FOUND = { ...OWNER_AND_MODERATOR, moderator: 404 };
export const OWNER_ELSE_FORBIDDEN = { ...ATHLETES, blocked: 403, stranger: 403, moderator: 403 };
export const MODERATOR = { ...ATHLETES, blocked: 403, stranger: 403, owner: 403 };

/**
 * States who may call a route. `options.resource` names the fixture whose id fills `:id`. `params`,
 * `query` and `body` form a valid request; each is a value, or a function of the scene and of the
 * caller's user id.
 */
export function defineRule(routeName, audience, { resource, ...parts } = {}) {
  async function buildInput(scene, persona) {
    const userId = (await scene.get(persona)).id ?? (await scene.get('stranger')).id;
    const input = {};
    for (const [name, part] of Object.entries(parts)) {
      input[name] = typeof part === 'function' ? await part(scene, userId) : part;
    }
    if (resource) input.params = { ...input.params, id: (await scene.get(resource)).id };
    return input;
  }

  const title = resource ? `${routeName} (${resource})` : routeName;
  return { routeName, title, audience, isRead: routeName.startsWith('GET'), buildInput };
}

export function getRouteName({ method, path }) {
  return `${method} ${path}`;
}

export function findRoute(server, rule) {
  return server.routes.find(route => getRouteName(route) === rule.routeName);
}

/** `body` is JSON text or a `FormData`. */
export async function sendRawRequest(server, { token }, { method, url, body }) {
  const response = await server.app.inject({
    method,
    url,
    payload: body,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(typeof body === 'string' && { 'content-type': 'application/json' }),
    },
  });
  return { status: response.statusCode, text: response.body };
}

export async function sendAsPersona(scene, rule, persona) {
  const route = findRoute(scene.server, rule);
  const { body, ...urlInput } = await rule.buildInput(scene, persona);
  return sendRawRequest(scene.server, await scene.get(persona), {
    method: route.method,
    url: buildRouteUrl(route, urlInput),
    body: body instanceof FormData ? body : JSON.stringify(body),
  });
}
