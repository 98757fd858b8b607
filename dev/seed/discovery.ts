import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS } from '@wardroom/contracts/common';
import { addMilliseconds } from '@wardroom/server/clock';
import { chatRequests, type ChatRequestRow } from '@wardroom/server/discovery/tables';
import { encryptText } from '@wardroom/server/encryption/text-cipher';
import type { RunningServer } from '@wardroom/server/server';
import type { SeedPeople } from './people';

interface SeedRequest extends Pick<ChatRequestRow, 'fromId' | 'toId' | 'state'> {
  ageMs: number;
  note?: string;
}

export async function seedDiscovery({ context }: RunningServer, people: SeedPeople): Promise<void> {
  const { maya, jonas, amara, ingrid, lea, sam, noor } = people;
  const requests: SeedRequest[] = [
    { fromId: maya.id, toId: jonas.id, state: 'accepted', ageMs: 90 * DAY_MS },
    { fromId: amara.id, toId: maya.id, state: 'accepted', ageMs: 60 * DAY_MS },
    { fromId: maya.id, toId: ingrid.id, state: 'accepted', ageMs: 100 * DAY_MS },
    { fromId: sam.id, toId: maya.id, state: 'pending', ageMs: 11 * DAY_MS },
    {
      fromId: lea.id,
      toId: maya.id,
      state: 'pending',
      ageMs: 2 * HOUR_MS,
      note: 'We met at the animation meetup. I’d love to hear how you set up your render farm.',
    },
    {
      fromId: maya.id,
      toId: noor.id,
      state: 'pending',
      ageMs: 2 * DAY_MS,
      note: 'Loved your talk on colour pipelines. Could I ask you about it?',
    },
  ];
  for (const { ageMs, note, ...request } of requests) {
    const id = randomUUID();
    await context.database.insert(chatRequests).values({
      ...request,
      id,
      encryptedNote: note ? encryptText(context.keyring, note, id) : null,
      createdAt: addMilliseconds(context.clock.now(), -ageMs),
    });
  }
}
