import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { onTestFinished } from 'vitest';

/** A loopback TCP proxy to a test database. Stopping it looks like a stopped PostgreSQL server. */
export async function startDatabaseProxy(database) {
  const target = new URL(database.url);
  const sockets = new Set();
  const server = createServer((socket) => {
    sockets.add(socket);
    const upstream = connect(Number(target.port || 5432), target.hostname);
    pipeline(socket, upstream, socket, () => sockets.delete(socket));
  });

  function stop() {
    server.close();
    for (const socket of sockets) socket.destroy();
  }
  const listen = (port) => once(server.listen(port, '127.0.0.1'), 'listening');

  await listen(0);
  onTestFinished(stop);
  const { port } = server.address();
  const url = new URL(database.url);
  url.host = `127.0.0.1:${port}`;
  return { url: url.href, stop, restart: () => listen(port) };
}
