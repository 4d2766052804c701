import type { Identity } from '../../src/services/identity';
import type { Network } from '../../src/services/network';

export interface TestLogin {
  subject: string;
  name?: string;
}

/** Signs in through the dev server's identity issuer. A null login cancels the flow. */
export function createIdentityStandIn(
  network: Network,
  chooseLogin: () => Promise<TestLogin | null>,
): Identity {
  return {
    async requestCredential(provider) {
      const login = await chooseLogin();
      if (!login) return null;
      const response = await network.fetch(`${network.apiUrl}/dev/identity`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ provider, ...login }),
      });
      if (!response.ok) throw new Error(`POST /dev/identity failed: status=${response.status}`);
      return (await response.json()) as { idToken: string };
    },
  };
}
