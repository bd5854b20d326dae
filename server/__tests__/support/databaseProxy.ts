import { once } from 'node:events';
import net from 'node:net';

/** A TCP proxy that simulates outages without touching the database server. */
export async function startDatabaseProxy(databaseUrl) {
  const target = new URL(databaseUrl);
  const sockets = new Set();
  let mode = 'forward';

  function forwardData(source, destination) {
    sockets.add(source);
    source.on('data', data => mode === 'forward' && destination.write(data));
    source.on('error', () => {});
    source.on('close', () => {
      sockets.delete(source);
      destination.destroy();
    });
  }

  function resetConnections() {
    sockets.forEach(socket => socket.destroy());
  }

  const server = net.createServer(client => {
    if (mode === 'reset') {
      client.destroy();
      return;
    }
    const upstream = net.connect(Number(target.port || 5432), target.hostname);
    forwardData(client, upstream);
    forwardData(upstream, client);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${server.address().port}`;
  return {
    url: url.href,

    /** 'reset' closes every connection, and 'discard' drops all data silently. */
    setMode(nextMode) {
      mode = nextMode;
      if (mode === 'reset') {
        resetConnections();
      }
    },

    async close() {
      resetConnections();
      await once(server.close(), 'close');
    },
  };
}
