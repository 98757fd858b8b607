import { once } from 'node:events';
import type { Server } from 'node:net';

/** Resolves to the bound port, which the system chooses when `port` is 0. */
export async function listenOnPort(server: Server, port: number, host: string): Promise<number> {
  await once(server.listen(port, host), 'listening');
  const address = server.address();
  if (!address || typeof address === 'string') throw new Error('server has no TCP address');
  return address.port;
}
