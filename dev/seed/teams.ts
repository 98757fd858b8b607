import type { RunningServer } from '@wardroom/server/server';

import type { SeedPeople } from './people';

export async function seedTeams(_server: RunningServer, _people: SeedPeople): Promise<void> {}
