import { storeAttachment } from '@wardroom/server/attachments/attachments';
import sharp from 'sharp';

/** Resolves to the id of an upload that no profile uses yet. */
export async function uploadAvatar(server, owner) {
  const content = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'teal' } })
    .jpeg()
    .toBuffer();
  const file = { ownerId: owner.id, purpose: 'avatar', name: 'avatar.jpg', content };
  return (await storeAttachment(server.context, file)).id;
}
