import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import pg from 'pg';

function getServerAddress(databaseUrl) {
  const { host, port } = new pg.Client(databaseUrl);
  return host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
}

/** Starts a loopback TCP proxy to PostgreSQL, so that a test can break only its own connections. */
export async function startDatabaseProxy(databaseUrl) {
  const sockets = new Set();
  let mode = 'forward';

  function forwardBytes(source, destination) {
    sockets.add(source.setNoDelay());
    source.on('data', bytes => mode === 'forward' && destination.write(bytes));
    source.on('error', () => source.destroy());
    source.on('close', () => {
      sockets.delete(source);
      destination.destroy();
    });
  }

  const proxy = createServer(client => {
    if (mode === 'reset') return client.resetAndDestroy();
    const upstream = connect(getServerAddress(databaseUrl));
    forwardBytes(client, upstream);
    forwardBytes(upstream, client);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  function cutConnections() {
    for (const socket of sockets) socket.destroy();
  }

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${proxy.address().port}`;
  url.searchParams.delete('host');
  url.searchParams.delete('port');

  return {
    url: url.href,
    cutConnections,
    /** Acts as a stopped database server: every connection is closed. */
    resetConnections() {
      mode = 'reset';
      cutConnections();
    },
    /** Acts as a network partition: connections stay open and carry nothing. */
    discardTraffic() {
      mode = 'discard';
    },
    restoreTraffic() {
      // A connection that has lost bytes cannot be resumed.
      if (mode === 'discard') cutConnections();
      mode = 'forward';
    },
    async stop() {
      const closed = once(proxy.close(), 'close');
      cutConnections();
      await closed;
    },
  };
}
