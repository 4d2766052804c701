import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { fileURLToPath } from 'node:url';
import { expect, onTestFinished, test } from 'vitest';
import { createS3Store } from '../s3Store';

const TIMEOUT_MS = 500;

async function putFileInLoopbackStore(handleRequest) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  onTestFinished(() => server.close().closeAllConnections());
  await once(server, 'listening');
  const settings = {
    endpoint: `http://127.0.0.1:${server.address().port}`,
    region: 'us-east-1',
    bucket: 'traction-test',
    accessKeyId: 'test-key',
    secretAccessKey: 'test-secret',
  };
  return createS3Store(settings, TIMEOUT_MS).putFile(
    randomUUID(),
    'file',
    fileURLToPath(import.meta.url),
  );
}

test.each([
  ['is full', (_request, response) => response.writeHead(507).end()],
  ['never answers', () => {}],
])('a write is refused as unavailable when the S3 store %s', async (_state, handleRequest) => {
  await expect(putFileInLoopbackStore(handleRequest)).rejects.toMatchObject({
    refusal: { status: 503 },
  });
});
