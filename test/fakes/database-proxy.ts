import { connect, createServer } from 'node:net';
import path from 'node:path';
import { listenOnPort } from '@wardroom/server/infrastructure/http/listen';
import pg from 'pg';
import { onTestFinished } from 'vitest';

/** A TCP proxy to PostgreSQL until the test ends. Once frozen, it holds connections open silently. */
export async function startDatabaseProxy(databaseUrl) {
  const { host, port } = new pg.Client(databaseUrl);
  const address = host.startsWith('/')
    ? { path: path.join(host, `.s.PGSQL.${port}`) }
    : { host, port };
  const sockets = [];
  let isFrozen = false;

  function forwardData(source, target) {
    sockets.push(source);
    source.on('data', data => isFrozen || target.write(data));
    source.on('error', () => target.destroy());
  }

  const proxy = createServer(client => {
    const upstream = connect(address);
    forwardData(client, upstream);
    forwardData(upstream, client);
  });
  onTestFinished(() => {
    proxy.close();
    sockets.forEach(socket => socket.destroy());
  });
  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${await listenOnPort(proxy, 0, '127.0.0.1')}`;
  url.searchParams.delete('host');
  return { url: url.href, freezeConnections: () => (isFrozen = true) };
}
