import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS } from '@wardroom/contracts/common';
import { addMilliseconds } from '@wardroom/server/infrastructure/clock';
import { setBio } from '@wardroom/server/domains/discovery/bios';
import { chatRequests, type ChatRequestRow } from '@wardroom/server/domains/discovery/tables';
import { encryptText } from '@wardroom/server/infrastructure/encryption/text-cipher';
import type { RunningServer } from '@wardroom/server/server';
import { createSignedInUser } from '../signed-in-user';
import type { SeedUsers } from './users';

interface SeedRequest extends Pick<ChatRequestRow, 'fromId' | 'toId' | 'state'> {
  ageMs: number;
  note?: string;
}

/** Discoverable users to whom every test login can send a request. An id selects an avatar's tone. */
const UNRELATED_USERS = [
  {
    id: 'a0000000-0000-4000-8000-000000000021',
    email: 'bruno@example.com',
    displayName: 'Bruno Teixeira',
    bio: 'Sound designer in Porto',
  },
  {
    id: 'a0000000-0000-4000-8000-000000000022',
    email: 'elif@example.com',
    displayName: 'Elif Demir',
    bio: 'Pipeline engineer. Ask me about render farms.',
  },
  {
    id: 'a0000000-0000-4000-8000-000000000024',
    email: 'kenji@example.com',
    displayName: 'Kenji Watanabe',
  },
  {
    id: 'a0000000-0000-4000-8000-000000000025',
    email: 'rosa@example.com',
    displayName: 'Rosa Marín',
    bio: 'Storyboards and character design',
  },
];

async function seedRequests({ context }: RunningServer, users: SeedUsers): Promise<void> {
  const { maya, jonas, amara, ingrid, lea, sam, noor } = users;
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

export async function seedDiscovery(server: RunningServer, users: SeedUsers): Promise<void> {
  for (const { bio = '', ...user } of UNRELATED_USERS) {
    await createSignedInUser(server, { ...user, discoverable: true });
    await setBio(server.context, user.id, bio);
  }
  await setBio(server.context, users.priya.id, 'Lighting and compositing');
  await setBio(server.context, users.jonas.id, 'Freelance editor, usually on a train');
  await seedRequests(server, users);
}
