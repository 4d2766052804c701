import {
  buildRouteUrl,
  type Route,
  type RouteInput,
  type RouteResponse,
  type UrlInput,
} from '@traction/core/api/route';
import { z } from 'zod';
import type { Network } from '../services/network';
import { ApiError, NetworkError } from './errors';

const REQUEST_TIMEOUT_MS = 30_000;

const errorBodySchema = z.object({ code: z.string(), message: z.string() });

export interface ApiRequest {
  method: string;
  url: string;
  body?: unknown;
}

export interface ApiClient {
  call<R extends Route>(
    route: R,
    input: RouteInput<R>,
    signal?: AbortSignal,
  ): Promise<RouteResponse<R>>;
  send(request: ApiRequest, signal?: AbortSignal): Promise<unknown>;
  getHeaders(): Record<string, string>;
  /** Returns the parsed body of a success, and throws for any other response. */
  parseResponse(status: number, text: string): unknown;
}

interface ApiClientOptions {
  network: Pick<Network, 'apiUrl' | 'fetch'>;
  token: string | null;
  getLocale(): string;
  onUnauthenticated(): void;
}

export function buildRequest(route: Route, input: object): ApiRequest {
  const { body, ...urlInput }: UrlInput & { body?: unknown } = input;
  return { method: route.method, url: buildRouteUrl(route, urlInput), body };
}

function parseJson(status: number, text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (cause) {
    throw new NetworkError(`Response body is not JSON: status=${status}`, { cause });
  }
}

export function createApiClient({
  network,
  token,
  getLocale,
  onUnauthenticated,
}: ApiClientOptions): ApiClient {
  function getHeaders(): Record<string, string> {
    return { 'Accept-Language': getLocale(), ...(token && { Authorization: `Bearer ${token}` }) };
  }

  function parseResponse(status: number, text: string): unknown {
    if (status === 204) return undefined;
    const body = parseJson(status, text);
    if (status < 300) return body;

    const { data: failure } = errorBodySchema.safeParse(body);
    if (!failure) throw new NetworkError(`Error body has no code: status=${status}`);
    if (failure.code === 'unauthenticated') onUnauthenticated();
    throw new ApiError(status, failure.code, failure.message);
  }

  async function fetchText({ method, url, body }: ApiRequest, signal?: AbortSignal) {
    const controller = new AbortController();
    const abortRequest = () => controller.abort();
    const timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
    signal?.addEventListener('abort', abortRequest);
    try {
      const response = await network.fetch(network.apiUrl + url, {
        method,
        headers: { ...getHeaders(), 'Content-Type': 'application/json' },
        body: JSON.stringify(body),
        signal: controller.signal,
      });
      return { status: response.status, text: await response.text() };
    } catch (cause) {
      throw new NetworkError(`No response: method=${method} url=${url}`, { cause });
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', abortRequest);
    }
  }

  async function send(request: ApiRequest, signal?: AbortSignal): Promise<unknown> {
    const { status, text } = await fetchText(request, signal);
    return parseResponse(status, text);
  }

  function call<R extends Route>(route: R, input: RouteInput<R>, signal?: AbortSignal) {
    return send(buildRequest(route, input), signal) as Promise<RouteResponse<R>>;
  }

  return { call, send, getHeaders, parseResponse };
}
