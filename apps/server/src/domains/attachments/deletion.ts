import { UNATTACHED_UPLOAD_LIFETIME_MS } from '@wardroom/contracts/attachments';
import { idSchema } from '@wardroom/contracts/common';
import { isNull, lte, sql, type SQL } from 'drizzle-orm';
import type { TaskList } from 'graphile-worker';
import { z } from 'zod';
import { addMilliseconds } from '../../infrastructure/clock';
import type { ServerContext } from '../context';
import type { Executor } from '../../infrastructure/database/connection';
import { enqueueJob, createTask } from '../../infrastructure/jobs/jobs';
import { deleteAttachmentFiles } from './encrypted-files';
import { attachments } from './tables';
import { deleteStaleImageSpools } from './uploads/image-queue';

const deleteFilesJob = {
  name: 'delete_attachment_files',
  payloadSchema: z.object({ attachmentIds: z.array(idSchema) }),
};

/** The job commits with the deletion, so a rollback loses no file and a crash leaves none behind. */
export function deleteMatchingAttachments(executor: Executor, condition: SQL): Promise<void> {
  return executor.transaction(async transaction => {
    const rows = await transaction
      .delete(attachments)
      .where(condition)
      .returning({ id: attachments.id });
    if (rows.length === 0) return;
    await enqueueJob(transaction, deleteFilesJob, { attachmentIds: rows.map(row => row.id) });
  });
}

export async function deleteUnattachedUploads(context: ServerContext): Promise<void> {
  const cutoff = addMilliseconds(context.clock.now(), -UNATTACHED_UPLOAD_LIFETIME_MS);
  await deleteMatchingAttachments(
    context.database,
    sql`${isNull(attachments.attachedAt)} AND ${lte(attachments.createdAt, cutoff)}`,
  );
  await context.fileStore.deletePartialFiles();
  await deleteStaleImageSpools();
}

export function createFileDeletionTasks(context: ServerContext): TaskList {
  return createTask(deleteFilesJob, ({ attachmentIds }) =>
    deleteAttachmentFiles(context, attachmentIds),
  );
}
