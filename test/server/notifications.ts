import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { sql } from 'drizzle-orm';

const MARKER_PREFIX = 'marker:';

/** Wraps the subscriptions of a running instance, so that a test can wait for their handlers. */
export function trackNotifications({ context, modules }) {
  const subscriptions = modules.flatMap(module => module.subscriptions ?? []);
  const markers = new EventEmitter();
  const handlerResults = [];

  for (const subscription of subscriptions) {
    const { handleNotification } = subscription;
    subscription.handleNotification = payload => {
      if (payload.startsWith(MARKER_PREFIX)) return markers.emit(payload);
      const result = handleNotification(payload);
      handlerResults.push(result);
      return result;
    };
  }

  return {
    /** Resolves when the instance has handled every notification committed before this call. */
    async waitUntilHandled() {
      // PostgreSQL delivers in commit order across channels, so the marker arrives after them.
      const marker = MARKER_PREFIX + randomUUID();
      const markerReceived = once(markers, marker);
      await context.database.execute(sql`SELECT pg_notify(${subscriptions[0].channel}, ${marker})`);
      await markerReceived;
      await Promise.allSettled(handlerResults);
    },
  };
}
