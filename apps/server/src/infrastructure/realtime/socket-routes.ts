import { sql } from 'drizzle-orm';
import { createBatchQueue } from '../database/batch-queue';
import type { Database } from '../database/connection';
import { matchAnyId } from '../database/rows';
import { socketRoutes } from './tables';

interface SocketRoute {
  id: string;
  userId: string;
}

export interface SocketRouteStore {
  /** Resolves once every message has either committed or will use the route. */
  addRoute: (route: SocketRoute) => Promise<unknown>;
  deleteRoute: (routeId: string) => Promise<unknown>;
}

/** send_messages shares this lock from its route lookup until its commit. */
async function waitForSendsInFlight(database: Database): Promise<void> {
  await database.execute(sql`SELECT pg_advisory_xact_lock(hashtext('wardroom_socket_routes'))`);
}

export function createSocketRouteStore(database: Database, instanceId: string): SocketRouteStore {
  return {
    addRoute: createBatchQueue(async (routes: SocketRoute[]) => {
      const rows = routes.map(route => ({ ...route, instanceId }));
      await database.insert(socketRoutes).values(rows).onConflictDoNothing();
      await waitForSendsInFlight(database);
      return routes;
    }),
    deleteRoute: createBatchQueue(async (routeIds: string[]) => {
      await database.delete(socketRoutes).where(matchAnyId(socketRoutes.id, routeIds));
      return routeIds;
    }),
  };
}
