import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { setUpTestServer } from '../support/setUpTestServer';
import { ALLOWED, findRoute, sendRawRequest } from './access/rule';
import { ACCESS_RULES } from './access/rules';
import { createScene } from './access/scene';
import { buildMutatedRequest, listMutations } from './badInput/mutations';

const server = setUpTestServer();

// Writes run first, so that the reads also meet the unusual values that were stored.
const RULES = ACCESS_RULES.filter(
  rule => rule === ACCESS_RULES.find(({ routeName }) => routeName === rule.routeName),
).sort((first, second) => first.isRead - second.isRead);

function choosePersona({ audience }) {
  return ['owner', 'moderator'].find(persona => audience[persona] === ALLOWED) ?? 'owner';
}

/** A success must match the route's schema, and a failure must be a 4xx. */
function isAcceptable(route, { status, text }) {
  if (status >= 300) return status < 500;
  return !route.response || route.response.safeParse(JSON.parse(text)).success;
}

async function findFailures(rule) {
  const route = findRoute(server, rule);
  const persona = choosePersona(rule);
  const failures = [];
  let scene = createScene(server);
  let hasAcceptedWrite = false;

  async function sendMutation(mutation) {
    const request = buildMutatedRequest(route, await rule.buildInput(scene, persona), mutation);
    const response = await sendRawRequest(server, await scene.get(persona), request);
    // An earlier write may have used up the resource, such as a pending record.
    if (hasAcceptedWrite && [404, 409].includes(response.status)) {
      scene = createScene(server);
      hasAcceptedWrite = false;
      return sendMutation(mutation);
    }
    hasAcceptedWrite ||= !rule.isRead && response.status < 300;
    return response;
  }

  for (const mutation of listMutations(route, await rule.buildInput(scene, persona))) {
    const response = await sendMutation(mutation);
    if (!isAcceptable(route, response)) {
      const value = JSON.stringify(mutation.value)?.slice(0, 60);
      failures.push(`status=${response.status} ${mutation.path.join('.')}=${value}`);
    }
  }
  return failures;
}

it.each(RULES.map(rule => [rule.routeName, rule]))(
  '%s accepts or refuses every mutated request',
  async (_routeName, rule) => {
    expect(await findFailures(rule)).toEqual([]);
  },
);

it('runs the jobs that the accepted requests enqueued without an error', async () => {
  await server.runJobs();
  const { rows } = await sql`
    select task_identifier, last_error from graphile_worker.jobs where last_error is not null
  `.execute(server.db);
  expect(rows).toEqual([]);
});

it.each([
  ['/places', 'application/json', '{"name":'],
  ['/places', 'application/json', `"${'a'.repeat(2_000_000)}"`],
  ['/places', 'application/x-www-form-urlencoded', 'name=%00&name=%ff&lat[]=1'],
  ['/places', 'multipart/form-data; boundary=x', '--x--'],
  ['/places', 'text/xml', '<place/>'],
  ['/media', 'application/json', '{}'],
  ['/media', 'multipart/form-data', 'no boundary'],
  ['/media', 'multipart/form-data; boundary=x', '--x--\r\n'],
  [
    '/media',
    'multipart/form-data; boundary=x',
    '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\ntruncated',
  ],
])('refuses a malformed body (%#) sent to %s as %s', async (path, contentType, body) => {
  const { token } = await createScene(server).get('owner');
  const response = await fetch(server.url + path, {
    method: 'POST',
    headers: { authorization: `Bearer ${token}`, 'content-type': contentType },
    body,
  });
  expect([400, 413, 415]).toContain(response.status);
});

it.each([
  ['PUT', '/sessions', { sets: Array(400_000).fill(0) }],
  ['POST', '/session-imports', { sessions: Array(200).fill({ sets: Array(2000).fill(0) }) }],
])('%s %s refuses a megabyte of invalid sets without listing each', async (method, path, body) => {
  const owner = await createScene(server).get('owner');
  const request = { method, url: `${path}/${randomUUID()}`, body: JSON.stringify(body) };
  expect(await sendRawRequest(server, owner, request)).toEqual({
    status: 400,
    text: expect.not.stringContaining('/sets/0'),
  });
});
