import { and, eq, isNotNull } from 'drizzle-orm';
import type { ServerContext } from '../context';
import type { UserDataHandler } from '../domain-module';
import { claimAttachment, deleteAttachments, openAttachmentStream } from './attachments';
import { deleteMatchingAttachments } from './deletion';
import { deleteAttachmentFiles } from './encrypted-files';
import { decryptAttachment } from './rows';
import { attachments } from './tables';

export function createAttachmentsUserDataHandler(context: ServerContext): UserDataHandler {
  const { database, keyring } = context;
  return {
    async replaceAvatar(transaction, account, avatarId) {
      if (avatarId) {
        const claim = { attachmentId: avatarId, ownerId: account.id, purpose: 'avatar' } as const;
        await claimAttachment(transaction, claim, context.clock.now());
      }
      if (account.avatarId) await deleteAttachments(transaction, [account.avatarId]);
    },

    // Only the owner can see an unattached avatar. Other files disappear with their messages.
    async detachUser(transaction, userId) {
      await transaction
        .update(attachments)
        .set({ attachedAt: null })
        .where(and(eq(attachments.ownerId, userId), eq(attachments.purpose, 'avatar')));
    },

    // Deletes the files without the deletion job, so that a finished purge is complete.
    async purgeUser(userId) {
      const isOwned = eq(attachments.ownerId, userId);
      const rows = await database.select({ id: attachments.id }).from(attachments).where(isOwned);
      const attachmentIds = rows.map(row => row.id);
      await deleteAttachmentFiles(context, attachmentIds);
      await deleteMatchingAttachments(database, isOwned);
    },

    async exportUser(userId) {
      const rows = await database
        .select()
        .from(attachments)
        .where(and(eq(attachments.ownerId, userId), isNotNull(attachments.attachedAt)));
      return rows.map(row => ({
        path: `files/${row.id}/${decryptAttachment(keyring, row).name}`,
        openStream: () => openAttachmentStream(context, row.id),
      }));
    },
  };
}
