import pg from 'pg';
import { createConnectionOptions } from '../database/connection';
import type { Logger } from '../logger';
import type { Subscription } from './topics';

const RECONNECT_DELAY_MS = 500;
const HEALTH_CHECK_INTERVAL_MS = 15_000;

/** Cascades to their socket routes. */
const DELETE_STOPPED_LISTENERS = `
  DELETE FROM listeners WHERE backend_pid NOT IN (
    SELECT pid FROM pg_stat_activity WHERE datname = current_database()
  )`;

/** Identifies the LISTEN connection in `pg_stat_activity`. */
export const LISTENER_APPLICATION_NAME = 'wardroom_listener';

export interface TopicListenerOptions {
  databaseUrl: string;
  instanceId: string;
  logger: Logger;
  subscriptions: Subscription[];
  /** Called after a reconnection, and after a subscription's handler fails. */
  onNotificationsLost: () => void;
}

/** Holds the instance's LISTEN connection, and reopens it when it is lost. */
export async function startTopicListener({
  databaseUrl,
  instanceId,
  logger,
  subscriptions,
  onNotificationsLost,
}: TopicListenerOptions): Promise<{ stop(): Promise<void> }> {
  let client: pg.Client;
  let reconnectTimer: NodeJS.Timeout | undefined;
  let isStopped = false;

  function dropConnection(failedClient: pg.Client, error: unknown): void {
    if (!isStopped) logger.warn({ error }, 'LISTEN connection failed');
    void failedClient.end();
  }

  async function dispatchNotification({ channel, payload = '' }: pg.Notification): Promise<void> {
    try {
      for (const subscription of subscriptions) {
        if (subscription.channel === channel) await subscription.handleNotification(payload);
      }
    } catch (error) {
      // A handler in flight loses its database connections at shutdown, when no socket remains.
      if (isStopped) return;
      logger.error({ error, channel }, 'notification handler failed');
      onNotificationsLost();
    }
  }

  function createClient(): pg.Client {
    const newClient = new pg.Client({
      ...createConnectionOptions(databaseUrl),
      application_name: LISTENER_APPLICATION_NAME,
      query_timeout: HEALTH_CHECK_INTERVAL_MS,
    });
    newClient.on('notification', notification => void dispatchNotification(notification));
    newClient.on('error', error => dropConnection(newClient, error));
    newClient.once('end', () => {
      if (!isStopped) reconnectTimer = setTimeout(reconnectClient, RECONNECT_DELAY_MS);
    });
    return newClient;
  }

  async function listenToChannels(newClient: pg.Client): Promise<void> {
    await newClient.connect();
    await newClient.query(
      subscriptions.map(({ channel }) => `LISTEN ${pg.escapeIdentifier(channel)}`).join(';'),
    );
    // A new row, because another instance's concurrent cleanup would delete an updated one.
    await newClient.query(`${DELETE_STOPPED_LISTENERS} OR instance_id = $1`, [instanceId]);
    await newClient.query('INSERT INTO listeners VALUES ($1, pg_backend_pid())', [instanceId]);
  }

  function reconnectClient(): void {
    const newClient = createClient();
    client = newClient;
    listenToChannels(newClient).then(onNotificationsLost, error =>
      dropConnection(newClient, error),
    );
  }

  // Without a query, the connection would never notice a network failure that sends no reset.
  function checkConnection(checkedClient: pg.Client): void {
    checkedClient
      .query(DELETE_STOPPED_LISTENERS)
      .catch(error => dropConnection(checkedClient, error));
  }

  client = createClient();
  await listenToChannels(client);
  const healthCheckTimer = setInterval(() => checkConnection(client), HEALTH_CHECK_INTERVAL_MS);

  return {
    async stop() {
      isStopped = true;
      clearTimeout(reconnectTimer);
      clearInterval(healthCheckTimer);
      await client.end();
    },
  };
}
