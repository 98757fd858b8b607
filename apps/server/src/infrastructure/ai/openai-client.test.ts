import { once } from 'node:events';
import { setImmediate } from 'node:timers/promises';
import { queryObjects } from 'node:v8';
import { describe, expect, it, vi } from 'vitest';
import {
  sendChunks,
  sendCompletion,
  startModelServer,
} from '../../../../../test/fakes/model-server';
import { createConfiguredAiClient } from './openai-client';

const MESSAGES = [{ role: 'user', content: 'Hello' }];
const IMAGE_REQUEST = {
  prompt: 'Read',
  jpegs: [Buffer.from('one'), Buffer.from('two')],
  jsonSchema: { type: 'object' },
};
const FIRST_CHUNK = { delta: { content: 'Good ' } };
const LAST_CHUNK = { delta: { content: 'morning' }, finish_reason: 'stop' };

const THINKING_PART = { type: 'thinking', thinking: [{ type: 'text', text: 'Hmm' }] };

const sendReply = response =>
  sendChunks(response, [FIRST_CHUNK, LAST_CHUNK]).end('data: [DONE]\n\n');

async function setUpClient(writeResponse, configOverrides) {
  const { url, requests } = await startModelServer(writeResponse);
  const client = createConfiguredAiClient({
    AI_BASE_URL: `${url}/v1`,
    AI_MODEL: 'test-model',
    AI_ZERO_RETENTION_CONFIRMED: true,
    ...configOverrides,
  });
  return { client, requests };
}

async function collectReply(client) {
  const fragments = [];
  const { signal } = new AbortController();
  for await (const fragment of client.streamReply(MESSAGES, signal)) fragments.push(fragment);
  return fragments;
}

/** `queryObjects` runs a full collection, and finalizers run in a later task. */
async function collectGarbage() {
  queryObjects(AbortController);
  await setImmediate();
}

describe('configuration', () => {
  it.each([
    ['zero retention is not confirmed', { AI_ZERO_RETENTION_CONFIRMED: false }],
    ['no endpoint is set', { AI_BASE_URL: undefined }],
  ])('creates no client when %s', async (_description, overrides) => {
    expect((await setUpClient(sendReply, overrides)).client).toBeNull();
  });

  it.each([
    ['AI_PROVIDER_NAME', { AI_PROVIDER_NAME: 'Mistral' }, 'Mistral'],
    ["the endpoint's host by default", {}, '127.0.0.1'],
  ])('names the provider by %s', async (_description, overrides, expectedName) => {
    expect((await setUpClient(sendReply, overrides)).client.providerName).toBe(expectedName);
  });

  it('authenticates with AI_API_KEY', async () => {
    const { client, requests } = await setUpClient(sendReply, { AI_API_KEY: 'test-key' });
    await collectReply(client);
    expect(requests[0].headers.authorization).toBe('Bearer test-key');
  });

  it('sends nothing from OPENAI_* variables', async () => {
    for (const name of ['API_KEY', 'ADMIN_KEY', 'ORG_ID', 'PROJECT_ID']) {
      vi.stubEnv(`OPENAI_${name}`, 'other-vendor');
    }
    vi.stubEnv('OPENAI_CUSTOM_HEADERS', 'X-Account: other-vendor');
    const { client, requests } = await setUpClient(sendReply);

    await collectReply(client);

    expect(JSON.stringify(requests[0].headers)).not.toContain('other-vendor');
  });
});

describe('streamReply', () => {
  it('yields the fragments in order', async () => {
    const { client } = await setUpClient(sendReply);
    expect(await collectReply(client)).toEqual(['Good ', 'morning']);
  });

  it('sends only the fields that every compatible endpoint accepts', async () => {
    const { client, requests } = await setUpClient(sendReply);
    await collectReply(client);
    expect(requests[0].body).toEqual({ model: 'test-model', messages: MESSAGES, stream: true });
  });

  it.each([
    ['an array of parts', [[THINKING_PART], [{ type: 'text', text: 'Hi' }]], 'Hi'],
    ['reasoning in one fragment', ['<think>Hmm</think>\n\nHi'], 'Hi'],
    ['reasoning in split tags', ['\n<th', 'ink>Hmm</', 'think', '>\n', 'Hi', ' you'], 'Hi you'],
    ['reasoning that never ends', ['<think>Hmm'], ''],
    ['a reply about the tag', ['Use ', '`<think>`', ' here'], 'Use `<think>` here'],
    ['a reply that starts with another tag', ['<t', 'able>'], '<table>'],
  ])("yields only the reply's text from %s", async (_description, contents, expectedText) => {
    const choices = [
      ...contents.map(content => ({ delta: { content } })),
      { finish_reason: 'stop' },
    ];
    const { client } = await setUpClient(response => sendChunks(response, choices).end());
    expect((await collectReply(client)).join('')).toBe(expectedText);
  });

  it.each([429, 500])('throws on status %i without a retry', async status => {
    const { client, requests } = await setUpClient(response => response.writeHead(status).end());
    await expect(collectReply(client)).rejects.toMatchObject({ status });
    expect(requests).toHaveLength(1);
  });

  it('follows no redirect', async () => {
    const { client, requests } = await setUpClient(response =>
      response.writeHead(307, { Location: '/elsewhere' }).end(),
    );
    await expect(collectReply(client)).rejects.toThrow();
    expect(requests).toHaveLength(1);
  });

  it.each([
    ['ends halfway', [FIRST_CHUNK], 'incomplete'],
    ...['length', 'error', 'abort'].map(reason => [
      `finishes with ${reason}`,
      [FIRST_CHUNK, { finish_reason: reason }],
      'incomplete',
    ]),
    ['holds a refusal', [{ delta: { refusal: 'No.' }, finish_reason: 'stop' }], 'refused'],
    ['is filtered', [FIRST_CHUNK, { finish_reason: 'content_filter' }], 'refused'],
  ])('throws when the stream %s', async (_description, choices, code) => {
    const { client } = await setUpClient(response => sendChunks(response, choices).end());
    await expect(collectReply(client)).rejects.toMatchObject({ code });
  });

  it('throws when the connection is cut halfway', async () => {
    const { client } = await setUpClient(response =>
      sendChunks(response, [FIRST_CHUNK]).socket.end(),
    );
    await expect(collectReply(client)).rejects.toThrow();
  });

  it('closes the connection and throws on an abort after garbage collections', async () => {
    const { client, requests } = await setUpClient(response => sendChunks(response, [FIRST_CHUNK]));
    const controller = new AbortController();
    const fragments = client.streamReply(MESSAGES, controller.signal);
    await fragments.next();
    const connectionClosed = once(requests[0].response, 'close');
    await collectGarbage();
    await collectGarbage();

    controller.abort();

    await expect(fragments.next()).rejects.toMatchObject({ name: 'AbortError' });
    await connectionClosed;
  });
});

describe('readImages', () => {
  const readImages = client => client.readImages(IMAGE_REQUEST, new AbortController().signal);
  const sendOutput = response => sendCompletion(response, { message: { content: '{"a":1}' } });

  it.each([
    ['a string', '{"a":1}'],
    ['a string with reasoning', '<think>{"a":2}?</think>\n{"a":1}'],
    ['an array of parts', [THINKING_PART, { type: 'text', text: '{"a":1}' }]],
  ])("returns the model's output from %s", async (_description, content) => {
    const { client } = await setUpClient(response =>
      sendCompletion(response, { message: { content } }),
    );
    expect(await readImages(client)).toBe('{"a":1}');
  });

  it('sends no store field', async () => {
    const { client, requests } = await setUpClient(sendOutput);
    await readImages(client);
    expect(requests[0].body).not.toHaveProperty('store');
  });

  it('sends a data URL for each JPEG, and a strict schema', async () => {
    const { client, requests } = await setUpClient(sendOutput);
    await readImages(client);
    expect(requests[0].body).toMatchObject({
      messages: [
        {
          content: [
            { text: 'Read' },
            { image_url: { url: 'data:image/jpeg;base64,b25l' } },
            { image_url: { url: 'data:image/jpeg;base64,dHdv' } },
          ],
        },
      ],
      response_format: { json_schema: { strict: true, schema: IMAGE_REQUEST.jsonSchema } },
    });
  });

  it.each([
    ['refused', { message: { content: null, refusal: 'No.' } }],
    ['incomplete', { message: { content: '{"a":' }, finish_reason: 'length' }],
  ])('throws when the response is %s', async (code, choice) => {
    const { client } = await setUpClient(response => sendCompletion(response, choice));
    await expect(readImages(client)).rejects.toMatchObject({ code });
  });

  it.each([429, 500])('throws on status %i', async status => {
    const { client } = await setUpClient(response => response.writeHead(status).end());
    await expect(readImages(client)).rejects.toMatchObject({ status });
  });

  it('throws on abort', async () => {
    const controller = new AbortController();
    const { client } = await setUpClient(() => controller.abort());
    await expect(client.readImages(IMAGE_REQUEST, controller.signal)).rejects.toThrow();
  });
});
