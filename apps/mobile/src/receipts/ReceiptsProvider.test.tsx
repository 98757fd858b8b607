import { act, waitFor } from '@testing-library/react-native';
import { getAttachmentLinkEndpoint } from '@wardroom/contracts/attachments';
import { listReceiptChangesEndpoint } from '@wardroom/contracts/receipts';
import { handleLinkRequests } from '../../../../test/app/attachment-fixtures';
import { deferResponse } from '../../../../test/app/deferred-response';
import { createReceiptsServer } from '../../../../test/app/receipts';
import { renderApp } from '../../../../test/app/render-app';

/** Covers a sync, a prefetch and the socket's backoff. */
const BACKGROUND_WORK_MS = 5000;

jest.useFakeTimers({ advanceTimers: 1 });

const runBackgroundWork = () => act(() => jest.advanceTimersByTimeAsync(BACKGROUND_WORK_MS));

/** Fails the prefetch of the one image. No later sync finishes, so only the socket can resume it. */
async function renderAfterFailedPrefetch() {
  const server = createReceiptsServer([{}]);
  const getLink = server.rejectRequest(getAttachmentLinkEndpoint, 'internal_error');
  const { capabilities } = await renderApp({ server });
  await waitFor(() => expect(getLink).toHaveBeenCalled());
  await runBackgroundWork();
  deferResponse(server, listReceiptChangesEndpoint);
  handleLinkRequests(server);
  return { server, files: capabilities.files };
}

it('resumes the image prefetch when the socket opens', async () => {
  const { server, files } = await renderAfterFailedPrefetch();

  act(() => server.closeSockets());
  await runBackgroundWork();

  await waitFor(() => expect(files.downloadFile).toHaveBeenCalledTimes(1));
});

it('does not resume the image prefetch while the socket stays closed', async () => {
  const { server, files } = await renderAfterFailedPrefetch();
  server.handleEvent('auth', () => server.closeSockets());

  act(() => server.closeSockets());
  await runBackgroundWork();

  expect(files.downloadFile).not.toHaveBeenCalled();
});
