import type { RunningServer } from '@wardroom/server/server';
import type { FakeProvider } from '../fake-provider/server';
import type { SeedPeople } from './people';

export async function seedComputers(
  _server: RunningServer,
  _people: SeedPeople,
  _provider: FakeProvider,
): Promise<void> {}
