import type { Environment } from '../settings';

export interface AccountsAdapters {}

export function createAccountsAdapters(_environment: Environment): AccountsAdapters {
  return {};
}
