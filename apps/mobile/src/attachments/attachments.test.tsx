import { randomUUID } from 'node:crypto';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getAttachmentLinkEndpoint } from '@wardroom/contracts/attachments';
import { hideMessageEndpoint } from '@wardroom/contracts/chat';
import { getAnimatedStyle } from 'react-native-reanimated';
import {
  createPickedFile,
  handleLinkRequests,
  PHOTO_ATTACHMENT,
  stallNextTransfer,
} from '../../../../test/app/attachment-fixtures';
import { deferResponse } from '../../../../test/app/deferred-response';
import { createFakeChatServer, MAYA, PRIYA, TOMAS } from '../../../../test/app/fake-chat-server';
import { pressButton } from '../../../../test/app/interactions';
import { renderApp } from '../../../../test/app/render-app';
import { dismissSheet } from '../../../../test/app/sheets';

const VIDEO_ATTACHMENT = {
  ...PHOTO_ATTACHMENT,
  kind: 'video',
  name: 'Flyover.mp4',
  mime: 'video/mp4',
  durationSec: 72,
};
const DOCUMENT_ATTACHMENT = { ...PHOTO_ATTACHMENT, kind: 'document', name: 'Shot list.pdf' };
const CACHE_DIRECTORY = `attachments/${PHOTO_ATTACHMENT.id}`;

const getPhotoTiles = () => screen.getAllByRole('button', { name: 'Open photo' });
const getViewerUri = () => screen.getByLabelText(/^Photo\. Pinch/).props.source.uri;

/** The horizontal translation of the viewer's current page, which is 0 at rest. */
function getPageTranslation() {
  const page = screen.UNSAFE_root.find(
    ({ type, props }) =>
      type === 'View' && props.jestAnimatedStyle && props['aria-hidden'] === false,
  );
  return getAnimatedStyle(page).transform[0].translateX;
}

/** Opens a conversation in which Tomás has sent `attachment`. */
async function renderConversation(attachment = null, conversationFields) {
  const chatServer = createFakeChatServer();
  const conversation = chatServer.createConversation(conversationFields);
  conversation.addMessage(TOMAS, '', { attachment });
  const server = chatServer.createDeviceServer();
  handleLinkRequests(server);
  const { capabilities } = await renderApp({ server });
  await pressButton(/Tomás Ortega/);
  return { server, capabilities, conversation };
}

describe('the picker', () => {
  it('offers the photo library when camera access is denied', async () => {
    const { capabilities } = await renderConversation();
    capabilities.mediaPicker.captureMedia.mockResolvedValue({ status: 'denied' });
    capabilities.mediaPicker.pickFromLibrary.mockResolvedValue({
      status: 'picked',
      files: [createPickedFile()],
    });
    await pressButton('Attach');
    await pressButton('Take a photo');
    await screen.findByText('Camera access is off');

    await pressButton('Choose from library');

    expect(await screen.findByRole('button', { name: 'Remove attachment' })).toBeOnTheScreen();
  });

  it('shows a size above the limit for a file that is one byte too large', async () => {
    const { capabilities } = await renderConversation();
    const file = createPickedFile({ sizeBytes: 100_000_001 });
    capabilities.mediaPicker.pickDocuments.mockResolvedValue({ status: 'picked', files: [file] });
    await pressButton('Attach');

    await pressButton('Choose a file');

    expect(await screen.findByText(/100 MB limit applies/)).toBeOnTheScreen();
    expect(screen.getByText('100.1 MB · Not added')).toBeOnTheScreen();
  });

  it('names an unreadable file and keeps the other', async () => {
    const { capabilities } = await renderConversation();
    const files = [createPickedFile({ name: 'Plan.pdf', isUnreadable: true }), createPickedFile()];
    capabilities.mediaPicker.pickDocuments.mockResolvedValue({ status: 'picked', files });
    await pressButton('Attach');

    await pressButton('Choose a file');

    await screen.findByText('Can’t open this file');
    expect(screen.getByText('Plan.pdf')).toBeOnTheScreen();
    expect(screen.getByText('Sunset.jpg', { includeHiddenElements: true })).toBeOnTheScreen();
  });
});

describe('video compression', () => {
  /** Picks a video whose compression never ends. */
  async function startCompression() {
    const { capabilities } = await renderConversation();
    const file = createPickedFile({ mime: 'video/mp4' });
    capabilities.mediaPicker.pickFromLibrary.mockResolvedValue({ status: 'picked', files: [file] });
    capabilities.mediaCompressor.compressVideo.mockReturnValue(new Promise(jest.fn()));
    await pressButton('Attach');
    await pressButton('Photo library');
    await screen.findByText('Preparing your video…');
    const [, signal, reportProgress] = capabilities.mediaCompressor.compressVideo.mock.lastCall;
    return { signal, reportProgress };
  }

  it('shows its progress', async () => {
    const { reportProgress } = await startCompression();

    act(() => reportProgress(0.42));

    expect(screen.getByText('42%')).toBeOnTheScreen();
  });

  it('stops on Cancel', async () => {
    const { signal } = await startCompression();

    await pressButton('Cancel');

    expect(signal.aborted).toBe(true);
  });

  it('continues when the user tries to dismiss its sheet', async () => {
    const { signal } = await startCompression();
    const [sheet] = screen.getAllByLabelText('Preparing your video…');

    act(() => sheet.props.onAccessibilityEscape());

    expect(signal.aborted).toBe(false);
  });

  it('ignores progress that is reported after Cancel', async () => {
    const { reportProgress } = await startCompression();
    await pressButton('Cancel');

    act(() => reportProgress(0.42));

    expect(screen.queryByText('42%')).not.toBeOnTheScreen();
  });
});

describe('a message', () => {
  it('shows the duration and size of a video', async () => {
    await renderConversation(VIDEO_ATTACHMENT);

    expect(await screen.findByText('1:12 · 400 KB')).toBeOnTheScreen();
  });

  it('includes the time in a document’s accessible name', async () => {
    await renderConversation(DOCUMENT_ATTACHMENT);

    const button = await screen.findByRole('button', { name: 'Shot list.pdf' });

    expect(button).toHaveAccessibleName(/\d:\d\d/);
  });

  it('opens a document in the system preview', async () => {
    const { capabilities } = await renderConversation(DOCUMENT_ATTACHMENT);

    await pressButton(/^Shot list\.pdf/);

    await waitFor(() => expect(capabilities.shareSheet.previewFile).toHaveBeenCalledTimes(1));
  });

  it('aborts the download of a document on Cancel', async () => {
    const { capabilities } = await renderConversation(DOCUMENT_ATTACHMENT);
    const downloadStart = stallNextTransfer(capabilities.files.downloadFile);
    await pressButton(/^Shot list\.pdf/);
    await act(() => downloadStart);

    await pressButton('Cancel download');

    const [, , { signal }] = capabilities.files.downloadFile.mock.lastCall;
    expect(signal.aborted).toBe(true);
  });

  it('shows an error when a document cannot be downloaded', async () => {
    const { capabilities } = await renderConversation(DOCUMENT_ATTACHMENT);
    capabilities.files.downloadFile.mockRejectedValue(new Error('connection reset'));

    await pressButton(/^Shot list\.pdf/);

    expect(await screen.findByText(/^Can’t reach Wardroom/)).toBeOnTheScreen();
  });
});

describe('an album', () => {
  /** Opens a conversation in which Tomás has sent three photos together. */
  async function renderAlbum() {
    const { server, capabilities, conversation } = await renderConversation();
    const albumId = randomUUID();
    for (const id of [randomUUID(), randomUUID(), randomUUID()])
      conversation.addMessage(TOMAS, '', { albumId, attachment: { ...PHOTO_ATTACHMENT, id } });
    await waitFor(() => expect(getPhotoTiles()).toHaveLength(3));
    return { server, capabilities, conversation };
  }

  async function deleteLastPhotoInViewer() {
    fireEvent.press(getPhotoTiles().at(-1));
    await pressButton('Delete');
    await pressButton('Delete for me');
    await waitFor(() => expect(screen.queryByText('Delete this photo')).toBeNull());
    await pressButton('Delete for me');
  }

  it('has its item count in the deletion label of its menu', async () => {
    await renderAlbum();

    fireEvent(getPhotoTiles()[0], 'longPress');

    expect(await screen.findByText('Delete 3 items for me')).toBeOnTheScreen();
  });

  it('keeps its other photos when one is deleted in the viewer', async () => {
    await renderAlbum();

    await deleteLastPhotoInViewer();

    await waitFor(() => expect(getPhotoTiles()).toHaveLength(2));
  });

  it('closes the viewer when only the socket confirms a deletion', async () => {
    const { server, conversation } = await renderAlbum();
    const response = deferResponse(server, hideMessageEndpoint);
    await deleteLastPhotoInViewer();
    conversation.hideMessage(conversation.messages.at(-1).id, MAYA);
    await screen.findByText('No longer available', { includeHiddenElements: true });

    response.reject(new Error('connection reset'));

    await waitFor(() => expect(getPhotoTiles()).toHaveLength(2));
  });

  it('keeps the viewer open when a deletion finishes after its sheet was dismissed', async () => {
    const { server, conversation, capabilities } = await renderAlbum();
    const response = deferResponse(server, hideMessageEndpoint);
    await deleteLastPhotoInViewer();
    dismissSheet('Delete this message for you?');
    await pressButton('Previous');

    response.resolve(conversation.hideMessage(conversation.messages.at(-1).id, MAYA));

    await waitFor(() => expect(capabilities.playHaptic).toHaveBeenCalledWith('success'));
    expect(await screen.findByText('2 of 2')).toBeOnTheScreen();
  });

  it('keeps the viewer’s page still when the photo that was opened first is deleted', async () => {
    const { conversation } = await renderAlbum();
    fireEvent.press(getPhotoTiles().at(-1));
    await pressButton('Previous');
    await waitFor(() => expect(getPageTranslation()).toBe(0));

    conversation.deleteMessage(conversation.messages.at(-1).id);

    await screen.findByText('2 of 2');
    await act(() => new Promise(requestAnimationFrame));
    expect(getPageTranslation()).toBe(0);
  });
});

describe('the viewer', () => {
  /** Opens a photo of which only the thumbnail is cached. */
  async function openPhotoOffline() {
    const { capabilities } = await renderConversation(PHOTO_ATTACHMENT);
    await waitFor(() => expect(capabilities.files.downloadFile).toHaveBeenCalled());
    act(() => capabilities.network.isOnline.setValue(false));
    await pressButton('Open photo');
    return { capabilities };
  }

  it('has the sender as its title', async () => {
    await renderConversation(PHOTO_ATTACHMENT);

    await pressButton('Open photo');

    await screen.findByRole('button', { name: 'Share' });
    expect(screen.getByRole('heading')).toHaveTextContent('Tomás Ortega');
  });

  it('skips the photos of a blocked user', async () => {
    const { conversation } = await renderConversation(PHOTO_ATTACHMENT, {
      blockedUserIds: [PRIYA.id],
    });
    conversation.addMessage(PRIYA, '', { attachment: { ...PHOTO_ATTACHMENT, id: randomUUID() } });
    conversation.addMessage(TOMAS, '', { attachment: { ...VIDEO_ATTACHMENT, id: randomUUID() } });

    await pressButton('Play video');

    expect(await screen.findByText('2 of 2')).toBeOnTheScreen();
  });

  it('loads photos beyond the neighbours of the opened one', async () => {
    const { conversation } = await renderConversation(PHOTO_ATTACHMENT);
    await pressButton('Open photo');
    const laterIds = Array.from({ length: 4 }, () => randomUUID());
    for (const id of laterIds)
      conversation.addMessage(TOMAS, '', { attachment: { ...PHOTO_ATTACHMENT, id } });
    await screen.findByText('1 of 5');

    for (let count = 0; count < laterIds.length; count++) await pressButton('Next');

    await waitFor(() => expect(getViewerUri()).toContain(laterIds.at(-1)));
  });

  it('shares the downloaded photo under its name', async () => {
    const { capabilities } = await renderConversation(PHOTO_ATTACHMENT);
    await pressButton('Open photo');

    await pressButton('Share');

    const expectedFile = {
      path: `${CACHE_DIRECTORY}/original.jpg`,
      name: 'Sunset.jpg',
      mime: 'image/jpeg',
    };
    await waitFor(() =>
      expect(capabilities.shareSheet.shareFile).toHaveBeenCalledWith(expectedFile),
    );
  });

  it('plays a video from its downloaded file', async () => {
    const { capabilities } = await renderConversation(VIDEO_ATTACHMENT);

    await pressButton('Play video');

    await waitFor(() => expect(capabilities.VideoPlayer).toHaveBeenCalled());
    const [{ uri }] = capabilities.VideoPlayer.mock.lastCall;
    expect(uri).toBe(`file:///${CACHE_DIRECTORY}/original.mp4`);
  });

  it('shows the cached thumbnail while offline', async () => {
    await openPhotoOffline();

    await screen.findByText('Offline. Showing a preview.');
    expect(getViewerUri()).toBe(`file:///${CACHE_DIRECTORY}/thumbnail.jpg`);
  });

  it('loads the original when the connection returns', async () => {
    const { capabilities } = await openPhotoOffline();
    await screen.findByText('Offline. Showing a preview.');

    act(() => capabilities.network.isOnline.setValue(true));

    await waitFor(() => expect(getViewerUri()).toBe(`file:///${CACHE_DIRECTORY}/original.jpg`));
  });

  it('shows a notice for a deleted photo', async () => {
    const { server } = await renderConversation(PHOTO_ATTACHMENT);
    server.rejectRequest(getAttachmentLinkEndpoint, 'not_found');

    await pressButton('Open photo');

    expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  });
});
