import {
  createAttachmentEndpoint,
  downloadAttachmentEndpoint,
  getAttachmentLinkEndpoint,
  uploadAttachmentEndpoint,
  uploadPosterEndpoint,
} from '@wardroom/contracts/attachments';
import type { ServerContext } from '../context';
import { createRoute, createRawRoute } from '../../infrastructure/http/route';
import type { AttachmentAccessCheck, DomainModule } from '../domain-module';
import { deleteUnattachedUploads, createFileDeletionTasks } from './deletion';
import { createDownloadResponse, issueDownloadLink } from './downloads';
import { verifySignedUrl } from './signed-urls';
import { readRequestBody } from './uploads/request-body';
import { createUpload, receiveContent, receivePoster } from './uploads/uploads';
import { createAttachmentsUserDataHandler } from './user-data';
import { attachments } from './tables';

export function createAttachmentsModule(
  context: ServerContext,
  accessChecks: AttachmentAccessCheck[],
): DomainModule {
  const downloadContext = { ...context, accessChecks };
  return {
    routes: [
      createRoute(createAttachmentEndpoint, ({ caller, body }) =>
        createUpload(context, caller.userId, body),
      ),
      createRoute(uploadAttachmentEndpoint, ({ params, query, http }) => {
        verifySignedUrl(context, uploadAttachmentEndpoint, params, query);
        return receiveContent(context, params.attachmentId, readRequestBody(http.env.incoming));
      }),
      createRoute(uploadPosterEndpoint, ({ params, query, http }) => {
        verifySignedUrl(context, uploadPosterEndpoint, params, query);
        return receivePoster(context, params.attachmentId, readRequestBody(http.env.incoming));
      }),
      createRoute(getAttachmentLinkEndpoint, ({ caller, params, query }) =>
        issueDownloadLink(downloadContext, caller.userId, { ...params, ...query }),
      ),
      createRawRoute(downloadAttachmentEndpoint, ({ params, query, http }) => {
        verifySignedUrl(context, downloadAttachmentEndpoint, params, query);
        return createDownloadResponse(downloadContext, http, query.userId, params);
      }),
    ],
    encryptedColumns: [{ valueColumn: attachments.encryptedName, idColumn: attachments.id }],
    userData: createAttachmentsUserDataHandler(context),
    tasks: createFileDeletionTasks(context),
    deleteExpiredData: () => deleteUnattachedUploads(context),
  };
}
