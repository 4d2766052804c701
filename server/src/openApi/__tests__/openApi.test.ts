import { expect, test } from 'vitest';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';

const server = setUpTestServer();

async function fetchPaths() {
  return (await (await fetch(`${server.url}/openapi.json`)).json()).paths;
}

test('describes every route except the WebSocket', async () => {
  const paths = await fetchPaths();

  const undocumentedRoutes = server.routes.filter(
    ({ method, path }) => !paths[path.replace(/:(\w+)/g, '{$1}')]?.[method.toLowerCase()],
  );

  expect(undocumentedRoutes.map(route => route.path)).toEqual(['/realtime']);
});

test('takes the limits of a field from its schema', async () => {
  const { schema } = (await fetchPaths())['/me'].patch.requestBody.content['application/json'];

  expect(schema.properties.displayName).toMatchObject({ minLength: 3, maxLength: 30 });
});
