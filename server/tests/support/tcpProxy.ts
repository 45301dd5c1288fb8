import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { onTestFinished } from 'vitest';

/** A loopback proxy in front of the test database, which a test can cut and restore. */
export async function startDatabaseProxy(databaseUrl: string) {
  const target = new URL(databaseUrl);
  const sockets = new Set();
  const server = createServer((client) => {
    const upstream = connect(Number(target.port || 5432), target.hostname);
    for (const [socket, peer] of [
      [client, upstream],
      [upstream, client],
    ]) {
      sockets.add(socket);
      socket
        .on('error', () => peer.destroy())
        .on('close', () => peer.destroy())
        .pipe(peer);
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address();

  function cutConnections() {
    server.close();
    for (const socket of sockets) socket.destroy();
  }
  onTestFinished(cutConnections);

  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${port}`;
  return {
    databaseUrl: proxyUrl.href,
    cutConnections,
    restore: () => once(server.listen(port, '127.0.0.1'), 'listening'),
  };
}
