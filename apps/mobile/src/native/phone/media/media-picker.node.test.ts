import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';
import { mediaPicker } from './media-picker';

jest.mock('react-native', () => ({ Platform: {} }));
jest.mock('react-native-blob-util', () => ({
  fs: { isDir: jest.fn(), stat: async () => ({ size: 2048 }) },
}));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-permissions', () => ({
  PERMISSIONS: { IOS: { CAMERA: 'ios.permission.CAMERA' } },
  RESULTS: { GRANTED: 'granted' },
  request: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {
    OPERATION_CANCELED: 'OPERATION_CANCELED',
    UNABLE_TO_OPEN_FILE_TYPE: 'UNABLE_TO_OPEN_FILE_TYPE',
  },
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  types: {},
}));

const ASSET = {
  uri: 'file:///tmp/a.jpg',
  fileName: 'a.jpg',
  type: 'image/jpg',
  fileSize: 5000,
  width: 300,
  height: 400,
};
const DOCUMENT = { uri: 'content://a/1', name: 'Plan.pdf', type: 'application/pdf', size: null };

beforeEach(() => {
  jest.resetAllMocks();
  Platform.OS = 'ios';
  request.mockResolvedValue('granted');
});

describe('captureMedia', () => {
  it('converts the asset to a PickedFile', async () => {
    launchCamera.mockResolvedValue({ assets: [ASSET] });

    expect((await mediaPicker.captureMedia('photo')).files[0]).toEqual({
      uri: 'file:///tmp/a.jpg',
      name: 'a.jpg',
      mime: 'image/jpeg',
      sizeBytes: 5000,
      width: 300,
      height: 400,
    });
  });

  it.each([
    [{ didCancel: true }, 'cancelled'],
    [{ errorCode: 'permission' }, 'denied'],
    [{ errorCode: 'camera_unavailable' }, 'unavailable'],
  ])('maps the response %j to %s', async (response, status) => {
    launchCamera.mockResolvedValue(response);

    expect(await mediaPicker.captureMedia('photo')).toEqual({ status });
  });

  it('is denied when iOS blocks the camera', async () => {
    request.mockResolvedValue('blocked');

    expect(await mediaPicker.captureMedia('photo')).toEqual({ status: 'denied' });
  });

  it('requests no permission on Android', async () => {
    Platform.OS = 'android';
    launchCamera.mockResolvedValue({ didCancel: true });

    await mediaPicker.captureMedia('photo');

    expect(request).not.toHaveBeenCalled();
  });
});

describe('pickFromLibrary', () => {
  it('rounds the duration of a video', async () => {
    launchImageLibrary.mockResolvedValue({ assets: [{ ...ASSET, duration: 12.6 }] });

    expect((await mediaPicker.pickFromLibrary('mixed')).files[0].durationSec).toBe(13);
  });

  it('rejects when the library fails', async () => {
    launchImageLibrary.mockResolvedValue({ errorCode: 'others', errorMessage: 'Activity error' });

    await expect(mediaPicker.pickFromLibrary('photo')).rejects.toThrow('Activity error');
  });
});

describe('pickDocuments', () => {
  it('returns a local copy under the original name', async () => {
    pick.mockResolvedValue([DOCUMENT]);
    keepLocalCopy.mockResolvedValue([{ status: 'success', localUri: 'file:///cache/1/document' }]);

    expect((await mediaPicker.pickDocuments('any')).files[0]).toEqual({
      uri: 'file:///cache/1/document',
      name: 'Plan.pdf',
      mime: 'application/pdf',
      sizeBytes: 2048,
    });
  });

  it('does not copy a file that is over the attachment limit', async () => {
    pick.mockResolvedValue([{ ...DOCUMENT, size: 150_000_000 }]);

    expect((await mediaPicker.pickDocuments('any')).files[0].sizeBytes).toBe(150_000_000);
    expect(keepLocalCopy).not.toHaveBeenCalled();
  });

  it.each([
    ['OPERATION_CANCELED', 'cancelled'],
    ['UNABLE_TO_OPEN_FILE_TYPE', 'unavailable'],
  ])('maps the error %s to %s', async (code, status) => {
    pick.mockRejectedValue({ code });

    expect(await mediaPicker.pickDocuments('any')).toEqual({ status });
  });

  it('marks a directory as unreadable', async () => {
    pick.mockResolvedValue([{ uri: 'file:///tmp/Notes.rtfd/' }]);
    keepLocalCopy.mockResolvedValue([{ status: 'success', localUri: 'file:///cache/1/document' }]);
    BlobUtil.fs.isDir.mockResolvedValueOnce(true);

    expect((await mediaPicker.pickDocuments('any')).files[0].isUnreadable).toBe(true);
  });

  it('marks only the file whose copy fails as unreadable', async () => {
    pick.mockResolvedValue([DOCUMENT, DOCUMENT]);
    keepLocalCopy
      .mockResolvedValueOnce([{ status: 'error', copyError: 'No connection' }])
      .mockResolvedValueOnce([{ status: 'success', localUri: 'file:///cache/1/document' }]);

    const { files } = await mediaPicker.pickDocuments('any');

    expect(files.map(file => file.isUnreadable)).toEqual([true, undefined]);
  });
});
