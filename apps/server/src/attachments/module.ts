import type { ServerContext } from '../context';
import type { DomainModule } from '../domain-module';
import { deleteAbandonedUploads, startFileDeletionWorker } from './deletion';
import { createAttachmentRoutes } from './routes';
import { createAttachmentsUserData } from './user-data';

export function createAttachmentsModule(context: ServerContext): DomainModule {
  return {
    routes: createAttachmentRoutes(context),
    userData: createAttachmentsUserData(context),
    startWorker: () => startFileDeletionWorker(context),
    deleteExpiredData: () => deleteAbandonedUploads(context),
  };
}
