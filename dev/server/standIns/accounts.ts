import type { AccountsAdapters } from '../../../server/src/accounts/adapters';
import type { StandIn } from './standIn';

export function createAccountsStandIn(): StandIn<AccountsAdapters> {
  return { adapters: {} };
}
