import { readFile } from 'node:fs/promises';
import { expect, it } from 'vitest';
import { createJpeg } from '../../test/factories/attachment-files';
import { sendCompletion, startModelServer } from '../../test/fakes/model-server';
import { createDevAiClient } from './ai-client';

const standIn = createDevAiClient({ AI_ZERO_RETENTION_CONFIRMED: false });
const { signal } = new AbortController();

const readSample = fileName => readFile(new URL(`../samples/${fileName}`, import.meta.url));
const countWorkerThreads = () => process.report.getReport().workers.length;

it('says that it is a stand-in and how to connect a model', async () => {
  let reply = '';
  for await (const fragment of standIn.streamReply([], signal)) reply += fragment;
  expect(reply).toMatch(/stand-in.*AI_BASE_URL/s);
});

it.each([
  ['receipt-bistro-eur.jpg', 'Harbour Bistro', '2027-01-05', '46.20', 'EUR'],
  ['receipt-stationery-usd.jpg', 'Juniper Stationery', '2026-12-18', '31.86', 'USD'],
  ['receipt-taxi-jpy.jpg', 'Sakura Taxi', '2026-11-24', '4620', 'JPY'],
])('reads %s', async (fileName, merchant, date, total, currency) => {
  const output = await standIn.readImage({ jpeg: await readSample(fileName) }, signal);
  expect(JSON.parse(output)).toMatchObject({ merchant, date, total, currency });
});

it('finds no receipt in a blank image', async () => {
  const jpeg = await createJpeg(400, 200);
  expect(await standIn.readImage({ jpeg }, signal)).toBe('{}');
});

it('leaves no OCR worker running after an abort', async () => {
  const jpeg = await readSample('receipt-taxi-jpy.jpg');
  await expect(standIn.readImage({ jpeg }, AbortSignal.abort())).rejects.toThrow();
  await expect.poll(countWorkerThreads).toBe(0);
});

it('uses the configured model instead of the stand-in', async () => {
  const { url } = await startModelServer(response =>
    sendCompletion(response, { message: { content: 'model output' } }),
  );
  const client = createDevAiClient({
    AI_BASE_URL: url,
    AI_MODEL: 'test-model',
    AI_ZERO_RETENTION_CONFIRMED: true,
  });

  expect(await client.readImage({ jpeg: Buffer.alloc(0) }, signal)).toBe('model output');
});
