import { androidpublisher, auth } from '@googleapis/androidpublisher';
import { APPLICATION_ID } from '@traction/core/api/billing';
import Fastify from 'fastify';

const ACCESS_TOKEN = 'test-access-token';
const PURCHASES_PATH = `/androidpublisher/v3/applications/${APPLICATION_ID}/purchases`;

/** Serves the Play Developer API's subscription routes on loopback, for Google's own client. */
export async function startPlayServer() {
  const subscriptions = new Map();
  const failureStatuses = new Map();
  const app = Fastify();

  app.addHook('onRequest', async (request, reply) => {
    if (request.headers.authorization !== `Bearer ${ACCESS_TOKEN}`) await reply.code(401).send();
  });
  app.get(`${PURCHASES_PATH}/subscriptionsv2/tokens/:token`, ({ params: { token } }, reply) => {
    const status = failureStatuses.get(token) ?? (subscriptions.has(token) ? 200 : 400);
    reply
      .code(status)
      .send(status === 200 ? subscriptions.get(token) : { error: { code: status } });
  });
  app.post(
    `${PURCHASES_PATH}/subscriptions/:productId/tokens/:tokenAndVerb`,
    ({ params }, reply) => {
      const token = params.tokenAndVerb.replace(/:acknowledge$/, '');
      subscriptions.get(token).acknowledgementState = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
      reply.code(204).send();
    },
  );

  const rootUrl = await app.listen({ host: '127.0.0.1', port: 0 });
  const credentials = new auth.OAuth2();
  credentials.setCredentials({ access_token: ACCESS_TOKEN });
  const client = androidpublisher({ version: 'v3', auth: credentials, rootUrl });
  return { client, subscriptions, failureStatuses, stop: () => app.close() };
}
