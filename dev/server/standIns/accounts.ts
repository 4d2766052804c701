import type { AccountsAdapters } from '../../../server/src/accounts/adapters';
import type { MailMessage } from '../../../server/src/accounts/mailer';
import type { StandIn } from './standIn';

interface AccountsStandIn extends StandIn<AccountsAdapters> {
  mailbox: MailMessage[];
  revokedAppleTokens: string[];
}

export function createAccountsStandIn(): AccountsStandIn {
  const mailbox: MailMessage[] = [];
  const revokedAppleTokens: string[] = [];
  return {
    mailbox,
    revokedAppleTokens,
    adapters: {
      mailer: { sendMail: async message => void mailbox.push(message) },
      appleTokens: {
        exchangeCode: async (_clientId, code) => `refresh-${code}`,
        revokeToken: async (_clientId, token) => void revokedAppleTokens.push(token),
      },
    },
    registerDevRoutes(app) {
      app.get('/dev/mail', () => ({ items: mailbox, nextCursor: null }));
    },
  };
}
