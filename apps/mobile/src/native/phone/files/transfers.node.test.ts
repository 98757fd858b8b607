import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { downloadFile, TRANSFER_IDLE_TIMEOUT_MS, uploadFile } from './transfers';

jest.mock('react-native', () => ({ Platform: {} }));
jest.mock('react-native-blob-util', () => {
  const fetch = jest.fn();
  return {
    fetch,
    config: jest.fn(() => ({ fetch })),
    wrap: path => `wrapped:${path}`,
    fs: { dirs: { CacheDir: '/cache' }, mkdir: jest.fn(), mv: jest.fn(), unlink: jest.fn() },
  };
});

const URL = 'https://example.com/file';

let transfer;

/** Makes `fetch` return a task, and returns the controls of its native side. */
function mockTransfer() {
  const controls = {};
  const task = new Promise((resolve, reject) => {
    controls.respond = (status, body) => resolve({ info: () => ({ status }), text: () => body });
    controls.fail = message => reject(new Error(message));
  });
  task.cancel = () => controls.fail('canceled');
  task.progress = task.uploadProgress = listener => {
    controls.reportBytes = listener;
    return task;
  };
  BlobUtil.fetch.mockReturnValue(task);
  return controls;
}

function getTemporaryPath() {
  return BlobUtil.config.mock.lastCall[0].path;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  transfer = mockTransfer();
});

describe('uploadFile', () => {
  it('resolves to the status and body of an error response', async () => {
    transfer.respond(413, '{"code":"too_large"}');

    expect(await uploadFile(URL, '/files/a')).toEqual({
      status: 413,
      body: '{"code":"too_large"}',
    });
  });

  it.each([
    ['ios', 'wrapped:/files/a%20b'],
    ['android', 'wrapped:/files/a b'],
  ])('sends the path in the form that %s expects', async (platform, expectedBody) => {
    Platform.OS = platform;
    transfer.respond(200, '');

    await uploadFile(URL, '/files/a b');

    expect(BlobUtil.fetch).toHaveBeenCalledWith('PUT', URL, undefined, expectedBody);
  });

  it('reports progress as a fraction', () => {
    const onProgress = jest.fn();
    uploadFile(URL, '/files/a', { onProgress });

    transfer.reportBytes(40, 100);

    expect(onProgress).toHaveBeenCalledWith(0.4);
  });

  it('rejects when aborted', async () => {
    const controller = new AbortController();
    const upload = uploadFile(URL, '/files/a', { signal: controller.signal });

    controller.abort();

    await expect(upload).rejects.toThrow('canceled');
  });

  it('sends nothing when already aborted', async () => {
    await expect(uploadFile(URL, '/files/a', { signal: AbortSignal.abort() })).rejects.toThrow();

    expect(BlobUtil.fetch).not.toHaveBeenCalled();
  });

  it('outlasts the idle timeout while bytes are sent', async () => {
    const upload = uploadFile(URL, '/files/a');

    jest.advanceTimersByTime(TRANSFER_IDLE_TIMEOUT_MS - 1);
    transfer.reportBytes(1, 100);
    jest.advanceTimersByTime(TRANSFER_IDLE_TIMEOUT_MS - 1);
    transfer.respond(200, '');

    expect(await upload).toMatchObject({ status: 200 });
  });
});

describe('downloadFile', () => {
  it('moves a complete response to its path', async () => {
    transfer.respond(200);

    await downloadFile(URL, '/files/a');

    expect(BlobUtil.fs.mv).toHaveBeenCalledWith(getTemporaryPath(), '/files/a');
  });

  it('does not store an error response', async () => {
    transfer.respond(403);

    expect(await downloadFile(URL, '/files/a')).toEqual({ status: 403 });
    expect(BlobUtil.fs.mv).not.toHaveBeenCalled();
  });

  it('deletes an interrupted download', async () => {
    transfer.fail('Download interrupted.');

    await expect(downloadFile(URL, '/files/a')).rejects.toThrow('interrupted');

    expect(BlobUtil.fs.unlink).toHaveBeenCalledWith(getTemporaryPath());
  });

  it('rejects when the connection stalls', async () => {
    const download = downloadFile(URL, '/files/a');

    jest.advanceTimersByTime(TRANSFER_IDLE_TIMEOUT_MS);

    await expect(download).rejects.toThrow('canceled');
  });

  it('reports no progress when the length is unknown', () => {
    const onProgress = jest.fn();
    downloadFile(URL, '/files/a', { onProgress });

    transfer.reportBytes(0, -1);

    expect(onProgress).not.toHaveBeenCalled();
  });
});
