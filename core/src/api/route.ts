import type { z } from 'zod';

export type HttpMethod = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

/**
 * The least privileged caller that a route accepts.
 * - `public`: no bearer token.
 * - `guest`: a guest token, or any athlete who is not suspended.
 * - `account`: any athlete, including a suspended one.
 * - `athlete`: an athlete who is not suspended.
 * - `moderator`: a moderator who is not suspended.
 */
export type Access = 'public' | 'guest' | 'account' | 'athlete' | 'moderator';

export interface Route {
  method: HttpMethod;
  path: string;
  summary: string;
  access: Access;
  /** A limit for this route alone, replacing the limit that all other routes share. */
  maxRequestsPerMinute?: number;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** A route without a response schema answers 204, or writes its own reply. */
  response?: z.ZodType;
}

type InputPart<R extends Route> = Extract<keyof R, 'params' | 'query' | 'body'>;

/** What a client sends. */
export type RouteInput<R extends Route> = { [Part in InputPart<R>]: z.input<R[Part]> };

/** What a handler receives after validation. */
export type ParsedRouteInput<R extends Route> = { [Part in InputPart<R>]: z.output<R[Part]> };

export type RouteResponse<R extends Route> = R['response'] extends z.ZodType
  ? z.output<R['response']>
  : void;

export interface UrlInput {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
}

export function defineRoute<const R extends Route>(route: R): R {
  return route;
}

/** Builds the path and query string. Arrays become comma lists; empty values are omitted. */
export function buildRouteUrl(route: Route, { params = {}, query = {} }: UrlInput): string {
  const path = route.path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(String(params[name])),
  );
  const queryString = Object.entries(query)
    .filter(([, value]) => value !== undefined && value !== null && String(value) !== '')
    .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`)
    .join('&');
  return queryString === '' ? path : `${path}?${queryString}`;
}
