import { users } from '@wardroom/server/account/tables';
import type { RunningServer } from '@wardroom/server/server';
import type { FakeProvider } from '../fake-provider/server';
import { seedAssistant } from './assistant';
import { seedChat } from './chat';
import { seedComputers } from './computers';
import { seedDiscovery } from './discovery';
import { seedPeople } from './people';
import { seedReceipts } from './receipts';
import { seedTeams } from './teams';

/** Does nothing when the database already has users. */
export async function seedDatabase(server: RunningServer, provider: FakeProvider): Promise<void> {
  if ((await server.context.database.$count(users)) > 0) return;
  const people = await seedPeople(server);
  await seedTeams(server, people);
  await seedComputers(server, people, provider);
  await seedDiscovery(server, people);
  await seedChat(server, people);
  await seedAssistant(server, people);
  await seedReceipts(server, people);
}
