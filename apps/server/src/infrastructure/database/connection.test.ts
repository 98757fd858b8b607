import { expect, it } from 'vitest';
import { getDatabaseUrl } from '../../../../../dev/postgres';
import { createLogger } from '../logger';
import { connectDatabase } from './connection';

it("frees the pool's slot when a connection is lost before a transaction begins", async () => {
  const database = connectDatabase(getDatabaseUrl('postgres'), createLogger('silent'));
  database.$client.once('acquire', client => client.end());

  await expect(database.transaction(async () => {})).rejects.toThrow('begin');

  expect(database.$client.totalCount).toBe(0);
});
