import { randomUUID } from 'node:crypto';
import { createAttachmentEndpoint } from '@wardroom/contracts/attachments';
import { advanceTime, startDeviceWithConversation } from '../../../../../test/app/chat-device';
import { createDocument } from '../../../../../test/app/fake-chat-server';
import { getAttachmentPath } from '../../attachments/attachment-paths';
import { MAX_UPLOAD_WAIT_MS } from './outbox';
import { cancelMessage, retryMessage } from './unsent-messages';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

/** Each upload stays open, in `uploads`, until the test finishes or fails it. */
async function startUploadingDevice() {
  const { device, server, conversation } = await startDeviceWithConversation();
  const { files } = device.capabilities;
  const uploads = [];
  server.handleRequest(createAttachmentEndpoint, {
    id: randomUUID(),
    uploadUrl: '/upload',
    posterUploadUrl: null,
  });
  files.uploadFile.mockImplementation(
    (_url, path, { signal, onProgress }) =>
      new Promise((resolve, reject) => {
        const body = JSON.stringify(createDocument({ id: randomUUID() }));
        signal.addEventListener('abort', () => reject(new Error('aborted')));
        uploads.push({
          path,
          signal,
          onProgress,
          finish: () => resolve({ status: 200, body }),
          fail: () => reject(new Error('connection reset')),
        });
      }),
  );

  async function sendFile(caption = '') {
    const attachment = createDocument({ localId: randomUUID() });
    await files.writeTextFile(getAttachmentPath(attachment, 'original'), 'content');
    await device.sendMessage(conversation, caption, attachment);
    return (await device.listMessages(conversation)).at(-1);
  }

  async function finishLastUpload() {
    uploads.at(-1).finish();
    await advanceTime();
  }

  return { device, conversation, uploads, sendFile, finishLastUpload };
}

it('sends a file that was picked offline after a restart and a reconnection', async () => {
  const { device, conversation, sendFile, finishLastUpload } = await startUploadingDevice();
  await device.setOnline(false);
  await sendFile();

  await device.restartApp();
  await device.setOnline(true);
  await finishLastUpload();

  expect(conversation.messages).toMatchObject([{ attachment: { name: 'Shot list.pdf' } }]);
});

it('sends text, a file and text that were written offline in that order', async () => {
  const { device, conversation, sendFile, finishLastUpload } = await startUploadingDevice();
  await device.setOnline(false);
  await device.sendMessage(conversation, '1');
  await sendFile('2');
  await device.sendMessage(conversation, '3');
  await advanceTime(2 * MAX_UPLOAD_WAIT_MS);

  await device.setOnline(true);
  await finishLastUpload();

  expect(conversation.messages.map(({ body }) => body)).toEqual(['1', '2', '3']);
});

it('sends later text once it has waited 10 s for an upload', async () => {
  const { device, conversation, sendFile } = await startUploadingDevice();
  await sendFile();
  await device.sendMessage(conversation, 'on its way');

  await advanceTime(MAX_UPLOAD_WAIT_MS);

  expect(conversation.messages).toMatchObject([{ body: 'on its way' }]);
});

it.each([
  ['in the background', [false], [true]],
  ['just after the return from the background', [false, true], []],
])('restarts an upload that fails %s', async (_title, statesBefore, statesAfter) => {
  const { device, conversation, uploads, sendFile, finishLastUpload } =
    await startUploadingDevice();
  const { isForeground } = device.capabilities;
  await sendFile('caption');
  statesBefore.forEach(isForeground.setValue);

  uploads[0].fail();
  await advanceTime();
  statesAfter.forEach(isForeground.setValue);
  await advanceTime();
  await finishLastUpload();

  expect(conversation.messages).toMatchObject([{ body: 'caption' }]);
});

it('sends two files in the order picked', async () => {
  const { conversation, sendFile, finishLastUpload } = await startUploadingDevice();
  await sendFile('first');
  await sendFile('second');

  await finishLastUpload();
  await finishLastUpload();

  expect(conversation.messages).toMatchObject([{ body: 'first' }, { body: 'second' }]);
});

it('reports the progress of an upload', async () => {
  const { device, uploads, sendFile } = await startUploadingDevice();
  const message = await sendFile();

  uploads[0].onProgress(0.4);

  expect(device.engine.uploadProgress.getValue()).toEqual({ [message.localId]: 0.4 });
});

it('sends one message when an upload is cancelled at 40% and the file is sent again', async () => {
  const { device, conversation, uploads, sendFile, finishLastUpload } =
    await startUploadingDevice();
  const message = await sendFile();
  uploads[0].onProgress(0.4);

  await cancelMessage(device.engine, message);
  await sendFile();
  await finishLastUpload();

  expect(uploads[0].signal.aborted).toBe(true);
  expect(await device.listMessages(conversation)).toMatchObject([{ state: 'sent' }]);
});

it('marks the message failed when its upload fails', async () => {
  const { device, conversation, uploads, sendFile } = await startUploadingDevice();
  await sendFile();

  uploads[0].fail();
  await advanceTime();

  expect(await device.listMessages(conversation)).toMatchObject([{ state: 'failed' }]);
});

it('uploads again on Retry', async () => {
  const { device, conversation, uploads, sendFile, finishLastUpload } =
    await startUploadingDevice();
  const message = await sendFile();
  uploads[0].fail();
  await advanceTime();

  await retryMessage(device.engine, message);
  await advanceTime();
  await finishLastUpload();

  expect(conversation.messages).toMatchObject([{ clientId: message.clientId }]);
});

it('keeps the message pending when the phone goes offline during the upload', async () => {
  const { device, conversation, sendFile } = await startUploadingDevice();
  await sendFile();

  await device.setOnline(false);

  expect(await device.listMessages(conversation)).toMatchObject([{ state: 'pending' }]);
});

it('deletes the picked copy once the message is sent', async () => {
  const { device, uploads, sendFile, finishLastUpload } = await startUploadingDevice();
  await sendFile();

  await finishLastUpload();

  expect(await device.capabilities.files.getFileUri(uploads[0].path)).toBeNull();
});
