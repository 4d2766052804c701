import { randomUUID } from 'node:crypto';
import { accountRoutes } from '@traction/core/api/accounts';

export function readLastEmailCode(server) {
  return server.standIns.accounts.mailbox.at(-1).text.match(/\d{6}/)[0];
}

export async function requestEmailCode(server, email = `${randomUUID()}@example.org`) {
  await server.anonymous.call(accountRoutes.sendEmailCode, { body: { email } });
  return { email, code: readLastEmailCode(server) };
}
