import type { ServerContext } from '../context';
import type { DomainModule } from '../domain-module';
import { deleteAbandonedUploads, createFileDeletionTasks } from './deletion';
import { createAttachmentRoutes } from './routes';
import { createAttachmentsUserDataHandler } from './user-data';
import { attachments } from './tables';

export function createAttachmentsModule(context: ServerContext): DomainModule {
  return {
    routes: createAttachmentRoutes(context),
    encryptedColumns: [{ valueColumn: attachments.encryptedName, idColumn: attachments.id }],
    userData: createAttachmentsUserDataHandler(context),
    tasks: createFileDeletionTasks(context),
    deleteExpiredData: () => deleteAbandonedUploads(context),
  };
}
