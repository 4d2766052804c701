import { accountRoutes } from '@traction/core/api/accounts';
import { authRoutes } from '@traction/core/api/auth';
import { sessionRoutes } from '@traction/core/api/sessions';
import { userRoutes } from '@traction/core/api/users';
import { MINUTE_MS } from '@traction/core/duration';
import { XP_AWARDS } from '@traction/core/xp';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { createApiClient } from '../../src/api/client';
import { openOfflineQueue } from '../../src/storage/offlineQueue';
import { createAccountStore } from '../../src/storage/store';
import { createMemoryStorage } from '../app/memoryStorage';
import { getXp } from '../support/contributions';
import { buildSession } from '../support/sessions';
import { setUpTestServer } from '../support/setUpTestServer';

// The addresses in this file are documentation addresses, set on injected requests.
const PROXY_ADDRESS = '192.0.2.1';

const server = setUpTestServer({
  settings: { rateLimitMultiplier: 1, trustedProxies: [PROXY_ADDRESS] },
});

afterEach(() => vi.useRealTimers());

async function exhaustExportLimit(athlete) {
  for (let count = 0; count < accountRoutes.exportAccount.maxRequestsPerMinute; count++) {
    await athlete.call(accountRoutes.exportAccount);
  }
}

describe('an athlete at a limit', () => {
  it('is refused with rate_limited', async () => {
    const athlete = await server.createAthlete();
    await exhaustExportLimit(athlete);
    expect(await athlete.send(accountRoutes.exportAccount)).toMatchObject({
      status: 429,
      body: { code: 'rate_limited' },
    });
  });

  it('is refused from another address too', async () => {
    const athlete = await server.createAthlete();
    await exhaustExportLimit(athlete);
    const response = await server.app.inject({
      url: accountRoutes.exportAccount.path,
      headers: { authorization: `Bearer ${athlete.token}` },
      remoteAddress: '198.51.100.1',
    });
    expect(response.statusCode).toBe(429);
  });

  it('does not limit another athlete at the same address', async () => {
    await exhaustExportLimit(await server.createAthlete());
    const neighbor = await server.createAthlete();
    expect((await neighbor.send(accountRoutes.exportAccount)).status).toBe(200);
  });

  it('still reaches the routes that have another limit', async () => {
    const athlete = await server.createAthlete();
    await exhaustExportLimit(athlete);
    expect((await athlete.send(userRoutes.getMe)).status).toBe(200);
  });
});

it('drains an offline queue that is longer than one minute’s limit', async () => {
  const sessionCount = 650;
  const athlete = await server.createAthlete();
  let rateLimitedCount = 0;

  // The clock stands still until a 429, then skips the minute that a phone would wait.
  vi.useFakeTimers({ toFake: ['Date'] });
  async function fetchAndSkipWindow(url, init) {
    const response = await fetch(url, init);
    if (response.status === 429) {
      rateLimitedCount++;
      vi.setSystemTime(Date.now() + MINUTE_MS);
    }
    return response;
  }

  const network = { apiUrl: server.url, fetch: fetchAndSkipWindow };
  const api = createApiClient({ network, token: athlete.token, getLocale: () => 'en' });
  const store = createAccountStore(createMemoryStorage(), athlete.id);
  const queue = await openOfflineQueue(store, api.send);
  for (const body of Array.from({ length: sessionCount }, () => buildSession())) {
    const input = { params: { id: body.id }, body };
    await queue.enqueue({ kind: 'session', key: body.id }, sessionRoutes.saveSession, input);
  }

  await new Promise(resolve => {
    queue.onResult(() => queue.getEntries().every(entry => entry.refusal) && resolve());
    queue.start();
  });

  expect({ rateLimitedCount, xp: await getXp(athlete) }).toEqual({
    rateLimitedCount: 1,
    xp: sessionCount * XP_AWARDS.session,
  });
});

describe('the address of a caller without an account', () => {
  const directServer = setUpTestServer({ settings: { rateLimitMultiplier: 1 } });

  async function requestGuestToken({ app }, [remoteAddress, forwardedFor]) {
    const { method, path } = authRoutes.createGuestToken;
    const headers = forwardedFor ? { 'x-forwarded-for': forwardedFor } : {};
    return (await app.inject({ method, url: path, remoteAddress, headers })).statusCode;
  }

  /** Each caller is a socket address and an X-Forwarded-For value. */
  async function isLimitShared(target, firstCaller, secondCaller) {
    for (let count = 0; count < authRoutes.createGuestToken.maxRequestsPerMinute; count++) {
      await requestGuestToken(target, firstCaller);
    }
    return (await requestGuestToken(target, secondCaller)) === 429;
  }

  it('is the forwarded address behind the configured proxy', async () => {
    const first = [PROXY_ADDRESS, '203.0.113.1'];
    const second = [PROXY_ADDRESS, '203.0.113.2'];
    expect(await isLimitShared(server, first, second)).toBe(false);
  });

  it('ignores what the client put before the address that the proxy appended', async () => {
    const first = [PROXY_ADDRESS, '203.0.113.3, 198.51.100.2'];
    const second = [PROXY_ADDRESS, '203.0.113.4, 198.51.100.2'];
    expect(await isLimitShared(server, first, second)).toBe(true);
  });

  it('ignores the header of any other peer', async () => {
    const first = ['198.51.100.3', '203.0.113.5'];
    const second = ['198.51.100.3', '203.0.113.6'];
    expect(await isLimitShared(server, first, second)).toBe(true);
  });

  it('ignores the header, even from loopback, when no proxy is configured', async () => {
    const first = ['127.0.0.1', '203.0.113.7'];
    const second = ['127.0.0.1', '203.0.113.8'];
    expect(await isLimitShared(directServer, first, second)).toBe(true);
  });

  it('is the /64 network for IPv6, where one subscriber holds all of it', async () => {
    expect(await isLimitShared(server, ['2001:db8::1'], ['2001:db8::2'])).toBe(true);
  });
});
