import {
  existsSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { viewDocument } from '@react-native-documents/viewer';
import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import { files } from './files';
import { shareSheet } from './share-sheet';

jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
jest.mock('@react-native-documents/viewer', () => ({
  errorCodes: { UNABLE_TO_OPEN_FILE_TYPE: 'UNABLE_TO_OPEN_FILE_TYPE' },
  viewDocument: jest.fn(),
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
// Each function fails wherever the library's does on either platform.
jest.mock('react-native-blob-util', () => {
  const fs = jest.requireActual('node:fs');
  return {
    fs: {
      dirs: {},
      exists: async path => fs.existsSync(path),
      ls: fs.promises.readdir,
      unlink: path => fs.promises.rm(path, { recursive: true }),
      cp: (source, target) => fs.promises.copyFile(source, target, fs.constants.COPYFILE_EXCL),
      mkdir: path => fs.promises.mkdir(path, { recursive: !fs.existsSync(path) }),
    },
  };
});

let container;

beforeEach(() => {
  container = mkdtempSync(path.join(tmpdir(), 'wardroom-'));
  BlobUtil.fs.dirs.DocumentDir = `${container}/Documents`;
  BlobUtil.fs.dirs.CacheDir = `${container}/Caches`;
  mkdirSync(`${container}/tmp`);
});
afterEach(() => rmSync(container, { recursive: true }));

function createPickedFile(content = 'content', name = 'picked') {
  writeFileSync(`${container}/tmp/${name}`, content);
  return pathToFileURL(`${container}/tmp/${name}`).href;
}

async function readStoredFile(storagePath) {
  return readFileSync(fileURLToPath(await files.getFileUri(storagePath)), 'utf8');
}

describe('files', () => {
  it('imports a file whose name needs percent-encoding', async () => {
    await files.importFile(createPickedFile('content', 'café #1 100%.pdf'), 'a/b/ü #?.pdf');

    expect(await readStoredFile('a/b/ü #?.pdf')).toBe('content');
  });

  it('replaces an existing file on import', async () => {
    await files.importFile(createPickedFile('first'), 'a/file');

    await files.importFile(createPickedFile('second'), 'a/file');

    expect(await readStoredFile('a/file')).toBe('second');
  });

  it('omits a file that is deleted during a listing', async () => {
    await files.importFile(createPickedFile(), 'a/file');
    const entry = { filename: 'file', type: 'file', size: '7', lastModified: '1000' };
    BlobUtil.fs.lstat = async () => [null, entry];

    expect(await files.listFiles('a')).toEqual([
      { path: 'a/file', sizeBytes: 7, modifiedAtMs: 1000 },
    ]);
  });

  it('returns no URI for a missing file', async () => {
    expect(await files.getFileUri('missing')).toBeNull();
  });

  it('succeeds in deleting a missing file', async () => {
    await expect(files.deleteFile('missing')).resolves.toBeUndefined();
  });

  it('leaves no stored, picked or shared copy after deleteAllFiles', async () => {
    await files.importFile(createPickedFile(), 'a/file');
    await shareSheet.shareFile({ path: 'a/file', name: 'a.txt', mime: 'text/plain' });

    await files.deleteAllFiles();

    expect(readdirSync(container, { recursive: true })).toEqual(['Caches', 'Documents', 'tmp']);
  });

  it('keeps the caches of the system in deleteAllFiles', async () => {
    mkdirSync(`${container}/tmp/com.apple.dyld`);

    await files.deleteAllFiles();

    expect(existsSync(`${container}/tmp/com.apple.dyld`)).toBe(true);
  });
});

describe('shareSheet', () => {
  async function shareFile(name) {
    await files.importFile(createPickedFile(), 'a/file');
    await shareSheet.shareFile({ path: 'a/file', name, mime: 'text/csv' });
    return Share.open.mock.lastCall[0];
  }

  it.each([
    ['März #2.csv', 'März #2.csv'],
    ['../../Documents/wardroom.db', '__.._Documents_wardroom.db'],
    [`${'東'.repeat(100)}.csv`, `${'東'.repeat(83)}.csv`],
  ])('shares a cached copy under a valid file name (%#)', async (name, expectedName) => {
    const sharedPath = fileURLToPath((await shareFile(name)).url);

    expect(path.relative(container, sharedPath).split('/')).toEqual([
      'Caches',
      expect.any(String),
      expectedName,
    ]);
  });

  it('does not treat a cancellation as a failure', async () => {
    expect(await shareFile('a.csv')).toMatchObject({ failOnCancel: false });
  });
});

describe('previewFile', () => {
  const file = { path: 'attachments/1/original.bin', name: 'a.csv', mime: 'text/csv' };
  beforeEach(() => files.importFile(createPickedFile(), file.path));

  it('opens the share sheet when no app can preview the file', async () => {
    viewDocument.mockRejectedValueOnce({ code: 'UNABLE_TO_OPEN_FILE_TYPE' });

    await shareSheet.previewFile(file);

    expect(Share.open.mock.lastCall[0]).toMatchObject({ url: expect.stringMatching(/a\.csv$/) });
  });

  it('leaves no copy once the attachment is deleted', async () => {
    await shareSheet.previewFile(file);

    await files.deleteFile('attachments/1');

    expect(existsSync(fileURLToPath(viewDocument.mock.lastCall[0].uri))).toBe(false);
  });
});
