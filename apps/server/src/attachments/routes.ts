import {
  createAttachmentEndpoint,
  downloadAttachmentEndpoint,
  getAttachmentLinkEndpoint,
  uploadAttachmentEndpoint,
  uploadPosterEndpoint,
} from '@wardroom/contracts/attachments';
import type { ServerContext } from '../context';
import { handleEndpoint, handleRawEndpoint, type Route } from '../http/route';
import { createDownloadResponse, issueDownloadLink } from './downloads';
import { verifySignedUrl } from './signed-urls';
import { readRequestBody } from './uploads/request-body';
import { createUpload, receiveContent, receivePoster } from './uploads/uploads';

export function createAttachmentRoutes(context: ServerContext): Route[] {
  return [
    handleEndpoint(createAttachmentEndpoint, ({ caller, body }) =>
      createUpload(context, caller.userId, body),
    ),
    handleEndpoint(uploadAttachmentEndpoint, ({ params, query, http }) => {
      verifySignedUrl(context, uploadAttachmentEndpoint, params, query);
      return receiveContent(context, params.attachmentId, readRequestBody(http.env.incoming));
    }),
    handleEndpoint(uploadPosterEndpoint, ({ params, query, http }) => {
      verifySignedUrl(context, uploadPosterEndpoint, params, query);
      return receivePoster(context, params.attachmentId, readRequestBody(http.env.incoming));
    }),
    handleEndpoint(getAttachmentLinkEndpoint, ({ caller, params, query }) =>
      issueDownloadLink(context, caller.userId, { ...params, ...query }),
    ),
    handleRawEndpoint(downloadAttachmentEndpoint, ({ params, query, http }) => {
      verifySignedUrl(context, downloadAttachmentEndpoint, params, query);
      return createDownloadResponse(context, http, params);
    }),
  ];
}
