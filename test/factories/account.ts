import { storeAttachment } from '../../dev/store-attachment';
import { createJpeg } from './attachment-files';

/** Resolves to the id of an upload that no profile uses yet. */
export async function uploadAvatar(server, owner) {
  const content = await createJpeg();
  const file = { ownerId: owner.id, purpose: 'avatar', name: 'avatar.jpg', content };
  return (await storeAttachment(server.context, file)).id;
}
