import { onTestFinished } from 'vitest';

/** Runs `statement` on a connection that stays open until the current test ends. */
export async function connectClient(database, statement) {
  const client = await database.$client.connect();
  onTestFinished(() => client.release(true));
  await client.query(statement);
  return client;
}
