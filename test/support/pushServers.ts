import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { createSecureServer } from 'node:http2';
import { json } from 'node:stream/consumers';
import { jwtVerify } from 'jose';
import jsrsasign from 'jsrsasign';

const MAX_PAYLOAD_BYTES = 4096;

/** Returns a private key and its self-signed certificate for 127.0.0.1. */
function createTlsCredentials() {
  const { publicKey, privateKey } = generateKeyPairSync('ec', {
    namedCurve: 'P-256',
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
  const certificate = new jsrsasign.KJUR.asn1.x509.Certificate({
    serial: { int: 1 },
    issuer: { str: '/CN=loopback' },
    subject: { str: '/CN=loopback' },
    notbefore: '200101000000Z',
    notafter: '491231000000Z',
    sbjpubkey: publicKey,
    ext: [{ extname: 'subjectAltName', array: [{ ip: '127.0.0.1' }] }],
    sigalg: 'SHA256withECDSA',
    cakey: privateKey,
  });
  return { key: privateKey, cert: certificate.getPEM() };
}

/** Makes `server` answer JSON on loopback. `handleRequest` returns `[status, body]`. */
async function serveJson(server, handleRequest) {
  const requests = [];
  const sockets = new Set();
  server.on('connection', socket => sockets.add(socket));
  server.on('request', async (incoming, response) => {
    const request = { path: incoming.url, headers: incoming.headers, body: await json(incoming) };
    requests.push(request);
    const [status, body] = await handleRequest(request);
    response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    port: server.address().port,
    requests,
    close() {
      server.close();
      for (const socket of sockets) socket.destroy();
    },
  };
}

const APNS_FAILURES = {
  unregistered: [410, { reason: 'Unregistered', timestamp: 1_798_761_600_000 }],
  malformed: [400, { reason: 'BadDeviceToken' }],
  unavailable: [503, { reason: 'ServiceUnavailable' }],
};

/**
 * The APNs provider API: HTTP/2 over TLS with an ES256 provider token. The device tokens
 * `unregistered`, `malformed` and `unavailable` produce those failures.
 */
export async function startApnsServer({ publicKey, teamId, keyId }) {
  async function isAuthorized(authorization = '') {
    const token = authorization.replace('bearer ', '');
    const result = await jwtVerify(token, publicKey, { issuer: teamId, maxTokenAge: '1h' }).catch(
      () => null,
    );
    return result?.protectedHeader.kid === keyId;
  }

  const credentials = createTlsCredentials();
  const server = await serveJson(
    createSecureServer(credentials),
    async ({ path, headers, body }) => {
      const deviceToken = /^\/3\/device\/(\w+)$/.exec(path)?.[1];
      if (!deviceToken) return [404, { reason: 'BadPath' }];
      if (!(await isAuthorized(headers.authorization)))
        return [403, { reason: 'InvalidProviderToken' }];
      if (!headers['apns-topic']) return [400, { reason: 'MissingTopic' }];
      if (Buffer.byteLength(JSON.stringify(body)) > MAX_PAYLOAD_BYTES)
        return [413, { reason: 'PayloadTooLarge' }];
      return APNS_FAILURES[deviceToken] ?? [200];
    },
  );
  return { ...server, certificate: credentials.cert };
}

function buildFcmError(code, status, errorCode, ...otherDetails) {
  const detail = { '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode };
  return [code, { error: { code, status, message: status, details: [detail, ...otherDetails] } }];
}

function buildFieldError(field) {
  return buildFcmError(400, 'INVALID_ARGUMENT', 'INVALID_ARGUMENT', {
    '@type': 'type.googleapis.com/google.rpc.BadRequest',
    fieldViolations: [{ field }],
  });
}

const FCM_FAILURES = {
  unregistered: buildFcmError(404, 'NOT_FOUND', 'UNREGISTERED'),
  malformed: buildFieldError('message.token'),
  unavailable: buildFcmError(503, 'UNAVAILABLE', 'UNAVAILABLE'),
};

/** The FCM HTTP v1 API, with the same failing device tokens as `startApnsServer`. */
export function startFcmServer({ projectId, accessToken }) {
  return serveJson(createServer(), ({ path, headers, body: { message } }) => {
    if (path !== `/v1/projects/${projectId}/messages:send`) return buildFcmError(404, 'NOT_FOUND');
    if (headers.authorization !== `Bearer ${accessToken}`)
      return buildFcmError(401, 'UNAUTHENTICATED');
    if (!/^\d+s$/.test(message.android.ttl)) return buildFieldError('message.android.ttl');
    return FCM_FAILURES[message.token] ?? [200, { name: `projects/${projectId}/messages/1` }];
  });
}

export function buildOutgoingPush(overrides = {}) {
  return {
    id: '11111111-1111-4111-8111-111111111111',
    token: 'abc123',
    title: 'Record validé',
    body: 'Front lever · 12 s',
    link: 'traction://inbox',
    expiresAtMs: Date.now() + 60_000,
    ...overrides,
  };
}
