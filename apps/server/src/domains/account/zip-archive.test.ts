import { once } from 'node:events';
import { PassThrough, Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { strFromU8, unzipSync } from 'fflate';
import { expect, it } from 'vitest';
import { calculateZipSize, createZipStream } from './zip-archive';

it('writes a streamed file under its Unicode path', async () => {
  const openStream = () => Readable.from([Buffer.from('one '), Buffer.from('two')]);

  const files = unzipSync(await buffer(createZipStream([{ path: 'files/café.txt', openStream }])));

  expect(strFromU8(files['files/café.txt'])).toBe('one two');
});

it('writes more files than it reads ahead, empty ones included', async () => {
  const contents = Array.from({ length: 30 }, (_, index) => 'x'.repeat((index % 3) * 50_000));
  const entries = contents.map((content, index) => ({
    path: `${index}.txt`,
    openStream: () => Readable.from([content], { objectMode: false }),
  }));

  const files = unzipSync(await buffer(createZipStream(entries)));

  expect(Object.values(files).map(bytes => strFromU8(bytes))).toEqual(contents);
});

it('fails when a file cannot be read', async () => {
  const openStream = () => new PassThrough().destroy(new Error('disk failure'));

  const archive = createZipStream([{ path: 'a.txt', openStream }]);

  await expect(buffer(archive)).rejects.toThrow('disk failure');
});

it('closes the open file when the reader disconnects', async () => {
  const file = new PassThrough();
  const archive = createZipStream([{ path: 'a.txt', openStream: () => file }]);

  await once(archive.destroy(), 'close');

  expect(file.destroyed).toBe(true);
});

it('calculates the exact size of an archive of 1,000 files', async () => {
  const files = Array.from({ length: 1000 }, (_, index) => ({
    path: `originals/2024-09-01 Café Marlow (${index}).jpg`,
    sizeBytes: 10,
    openStream: () => Readable.from(Buffer.alloc(10)),
  }));

  expect(await buffer(createZipStream(files))).toHaveLength(calculateZipSize(files));
});
