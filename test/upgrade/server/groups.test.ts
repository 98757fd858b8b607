import { conversations } from '@wardroom/server/domains/chat/tables';
import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { setUpUpgradedServer } from './upgraded-server';

const { server } = await setUpUpgradedServer('1.0.0');

it('gives each of the five groups from 1.0.0 a member version of its own', async () => {
  const groups = await server.database
    .select()
    .from(conversations)
    .where(eq(conversations.kind, 'group'));

  const versions = new Set(groups.flatMap(group => group.memberVersion ?? []));

  expect(versions.size).toBe(5);
});
