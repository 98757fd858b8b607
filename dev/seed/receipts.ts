import type { RunningServer } from '@wardroom/server/server';

import type { SeedPeople } from './people';

export async function seedReceipts(_server: RunningServer, _people: SeedPeople): Promise<void> {}
