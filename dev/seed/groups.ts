import { MUTED_FOREVER, type PreferenceUpdate } from '@wardroom/contracts/chat';
import { DAY_MS } from '@wardroom/contracts/common';
import { listConversations } from '@wardroom/server/domains/chat/conversations';
import { addGroupMembers, removeGroupMember } from '@wardroom/server/domains/chat/group-members';
import { createGroup, renameGroup, setGroupPhoto } from '@wardroom/server/domains/chat/groups';
import { updateConversationPreferences } from '@wardroom/server/domains/chat/preferences';
import type { ServerContext } from '@wardroom/server/domains/context';
import type { RunningServer } from '@wardroom/server/server';
import { storeAttachment } from '../store-attachment';
import { backdateContext } from './chat';
import { SEED_FILES } from './chat-files';
import type { SeedUsers } from './users';

/** Maya's choices, by group name. */
const PREFERENCES: Record<string, PreferenceUpdate> = {
  'Launch crew': { isPinned: true },
  'Hiking club': { mutedUntil: MUTED_FOREVER },
  'Studio move': { isArchived: true },
};

/** A group with a photo, whose history is system messages. */
async function seedHikingClub(
  context: ServerContext,
  { maya, jonas, hana, amara }: SeedUsers,
): Promise<void> {
  const group = { name: 'Saturday walk', memberIds: [jonas.id] };
  const { id: conversationId } = await createGroup(context, maya.id, group);
  const photo = await storeAttachment(context, {
    ownerId: maya.id,
    purpose: 'avatar',
    name: SEED_FILES.mountainView.name,
    content: await SEED_FILES.mountainView.createContent(),
  });
  await addGroupMembers(context, maya.id, conversationId, [hana.id, amara.id]);
  await renameGroup(context, maya.id, conversationId, 'Hiking club');
  await setGroupPhoto(context, maya.id, conversationId, photo.id);
  await removeGroupMember(context, hana.id, { conversationId, userId: hana.id });
}

export async function seedGroups({ context }: RunningServer, users: SeedUsers): Promise<void> {
  const { maya, priya } = users;
  await seedHikingClub(backdateContext(context, 3 * DAY_MS), users);
  await createGroup(backdateContext(context, 20 * DAY_MS), maya.id, {
    name: 'Studio move',
    memberIds: [priya.id],
  });
  const { conversations } = await listConversations(context, maya.id, undefined);
  for (const { id, name } of conversations) {
    const update = PREFERENCES[name ?? ''];
    if (update) await updateConversationPreferences(context, maya.id, id, update);
  }
}
