import { signInRoutes } from '@traction/core/api/auth';
import {
  buildRouteUrl,
  type Route,
  type RouteInput,
  type RouteResponse,
  type UrlInput,
} from '@traction/core/api/route';
import { userRoutes, type User, type UserUpdate } from '@traction/core/api/users';

export interface RawResponse {
  status: number;
  body: unknown;
}

/** An HTTP client for demo data, tests and benchmarks. */
export interface DevClient {
  token: string | undefined;
  /** Returns any status. */
  send<R extends Route>(route: R, input?: RouteInput<R>): Promise<RawResponse>;
  /** Throws unless the response is a success that matches the route's schema. */
  call<R extends Route>(route: R, input?: RouteInput<R>): Promise<RouteResponse<R>>;
  /** Uploads a file and returns its media id. */
  upload(bytes: Uint8Array): Promise<string>;
}

export interface DevAthlete extends DevClient {
  id: string;
  subject: string;
  user: User;
}

export function createDevClient(serverUrl: string, token?: string): DevClient {
  const authorization: Record<string, string> = token ? { authorization: `Bearer ${token}` } : {};

  async function send(route: Route, input: object = {}): Promise<RawResponse> {
    const { body, ...urlInput }: UrlInput & { body?: unknown } = input;
    const response = await fetch(serverUrl + buildRouteUrl(route, urlInput), {
      method: route.method,
      headers: { ...authorization, 'content-type': 'application/json' },
      body: JSON.stringify(body),
    });
    const isJson = response.headers.get('content-type')?.includes('json');
    return { status: response.status, body: await (isJson ? response.json() : response.text()) };
  }

  async function call<R extends Route>(route: R, input?: RouteInput<R>): Promise<RouteResponse<R>> {
    const { status, body } = await send(route, input);
    if (status >= 300) {
      throw new Error(
        `${route.method} ${route.path} failed: status=${status} body=${JSON.stringify(body)}`,
      );
    }
    return route.response?.parse(body) as RouteResponse<R>;
  }

  async function upload(bytes: Uint8Array): Promise<string> {
    const body = new FormData();
    body.append('file', new Blob([new Uint8Array(bytes)]), 'upload');
    const response = await fetch(`${serverUrl}/media`, {
      method: 'POST',
      headers: authorization,
      body,
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`POST /media failed: status=${response.status} body=${text}`);
    return (JSON.parse(text) as { id: string }).id;
  }

  return { token, send, call, upload };
}

/** Signs in through the dev identity issuer and completes onboarding. */
export async function signInDevAthlete(
  serverUrl: string,
  subject: string,
  profile: UserUpdate & { displayName: string },
): Promise<DevAthlete> {
  const response = await fetch(`${serverUrl}/dev/identity`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ provider: 'google', subject, name: profile.displayName }),
  });
  const credential = (await response.json()) as { idToken: string };
  const { token } = await createDevClient(serverUrl).call(signInRoutes.google, {
    body: credential,
  });
  const client = createDevClient(serverUrl, token);
  const user = await client.call(userRoutes.updateMe, { body: { isOnboarded: true, ...profile } });
  return { ...client, id: user.id, subject, user };
}
