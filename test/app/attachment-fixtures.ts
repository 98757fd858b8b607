import { getAttachmentLinkEndpoint } from '@wardroom/contracts/attachments';

export const PHOTO_ATTACHMENT = {
  id: '00000000-0000-4000-8000-0000000000a1',
  kind: 'image',
  name: 'Sunset.jpg',
  mime: 'image/jpeg',
  sizeBytes: 400_000,
  width: 2048,
  height: 1536,
  durationSec: null,
  hasThumbnail: true,
};

export function createPickedFile(fields = {}) {
  return {
    uri: 'file:///picker/Sunset.jpg',
    name: 'Sunset.jpg',
    mime: 'image/jpeg',
    sizeBytes: 5_000_000,
    ...fields,
  };
}

/** Makes a fake server issue download links. Returns the handler's Jest mock. */
export function handleLinkRequests(server) {
  return server.handleRequest(getAttachmentLinkEndpoint, ({ params, query }) => ({
    url: `/attachments/${params.attachmentId}/content/${query.variant}`,
    expiresAt: '2027-01-01T00:15:00.000Z',
  }));
}

/** Makes the next call of a `Files` transfer mock hang until its abort. Resolves when it starts. */
export function stallNextTransfer(transferMock) {
  return new Promise(resolveStart => {
    transferMock.mockImplementationOnce((_url, _path, { signal }) => {
      resolveStart();
      return new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
    });
  });
}
