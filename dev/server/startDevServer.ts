import { createServer, type Server } from '../../server/src/createServer';
import type { Adapters } from '../../server/src/adapters';
import type { Logger } from '../../server/src/logger';
import type { Settings } from '../../server/src/settings';
import { collectAdapters, createStandIns, type StandIns } from './standIns';

export interface DevServerOptions {
  databaseUrl: string;
  mediaDirectory: string;
  settings?: Partial<Settings>;
  adapters?: Partial<Adapters>;
  logger?: Logger;
}

export interface DevServer extends Server {
  url: string;
  standIns: StandIns;
}

/** Starts the real server on loopback, with stand-ins for every outside service. */
export async function startDevServer(options: DevServerOptions): Promise<DevServer> {
  const settings: Settings = {
    operator: {
      name: 'Demo Operator (made up)',
      address: 'Made-up address',
      email: 'contact@example.org',
    },
    databaseUrl: options.databaseUrl,
    databasePoolSize: 10,
    host: '127.0.0.1',
    port: 0,
    publicUrl: '',
    signingSecret: 'dev-only-signing-secret-for-loopback',
    trustedProxies: [],
    rateLimitMultiplier: 10_000,
    logLevel: 'error',
    ...options.settings,
  };
  const standIns = createStandIns(options.mediaDirectory);
  const adapters = { ...collectAdapters(standIns), ...options.adapters };
  const server = await createServer({ settings, adapters, logger: options.logger });
  for (const standIn of Object.values(standIns)) {
    standIn.registerDevRoutes?.(server.app, server.context);
  }

  const url = await server.app.listen({ host: settings.host, port: settings.port });
  // With port 0, the address is known only after listen.
  settings.publicUrl ||= url;
  return { ...server, url, standIns };
}
