import { users } from '@wardroom/server/domains/account/tables';
import type { RunningServer } from '@wardroom/server/server';
import type { FakeProvider } from '../fake-provider/server';
import { seedAssistant } from './assistant';
import { seedChat } from './chat';
import { seedComputers } from './computers';
import { seedDiscovery } from './discovery';
import { seedGroups } from './groups';
import { seedReceipts } from './receipts';
import { seedReservations } from './reservations';
import { seedTeams } from './teams';
import { seedUsers } from './users';

/** Does nothing when the database already has users. */
export async function seedDatabase(server: RunningServer, provider: FakeProvider): Promise<void> {
  if ((await server.context.database.$count(users)) > 0) return;
  const seededUsers = await seedUsers(server);
  await seedTeams(server, seededUsers);
  await seedComputers(server, seededUsers, provider);
  await seedReservations(server, seededUsers);
  await seedDiscovery(server, seededUsers);
  await seedChat(server, seededUsers);
  await seedGroups(server, seededUsers);
  await seedAssistant(server, seededUsers);
  await seedReceipts(server, seededUsers);
}
