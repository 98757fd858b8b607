import { readFile } from 'node:fs/promises';
import { createConfiguredAiClient } from '@wardroom/server/infrastructure/ai/openai-client';
import { afterAll, expect, it } from 'vitest';
import { createJpeg } from '../../test/factories/attachment-files';
import { startStandInModel } from './model-server';

const model = await startStandInModel();
afterAll(model.stop);
const client = createConfiguredAiClient(model.aiConfig);
const { signal } = new AbortController();

const readSample = fileName => readFile(new URL(`../samples/${fileName}`, import.meta.url));
const countWorkerThreads = () => process.report.getReport().workers.length;

it('labels its reply as a stand-in and lists the settings for a model', async () => {
  let reply = '';
  for await (const fragment of client.streamReply([], signal)) reply += fragment;
  expect(reply).toMatch(/stand-in.*AI_BASE_URL/s);
});

it.each([
  ['receipt-bistro-eur.jpg', 'Harbour Bistro', '2027-01-05', '46.20', 'EUR'],
  ['receipt-stationery-usd.jpg', 'Juniper Stationery', '2026-12-18', '31.86', 'USD'],
  ['receipt-taxi-jpy.jpg', 'Sakura Taxi', '2026-11-24', '4620', 'JPY'],
])('reads %s', async (fileName, merchant, date, total, currency) => {
  const output = await client.readImages({ jpegs: [await readSample(fileName)] }, signal);
  expect(JSON.parse(output)).toMatchObject({ merchant, date, total, currency });
});

it('finds no receipt in a blank image', async () => {
  const jpeg = await createJpeg(400, 200);
  expect(await client.readImages({ jpegs: [jpeg] }, signal)).toBe('{}');
});

it('leaves no OCR worker running after an abort', async () => {
  const jpeg = await readSample('receipt-taxi-jpy.jpg');
  const controller = new AbortController();
  const output = client.readImages({ jpegs: [jpeg] }, controller.signal);
  await expect.poll(countWorkerThreads, { timeout: 10_000 }).toBe(1);

  controller.abort();

  await expect(output).rejects.toThrow();
  await expect.poll(countWorkerThreads, { timeout: 10_000 }).toBe(0);
});
