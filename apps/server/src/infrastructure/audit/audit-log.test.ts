import { expect, it } from 'vitest';
import { setUpTestServer } from '../../../../../test/server/test-server';

const { database } = await setUpTestServer();

it.each([
  "UPDATE audit_events SET action = 'a.b'",
  'DELETE FROM audit_events',
  'TRUNCATE audit_events',
])('rejects %s', async statement => {
  await expect(database.$client.query(statement)).rejects.toThrow('audit_events is append-only');
});
