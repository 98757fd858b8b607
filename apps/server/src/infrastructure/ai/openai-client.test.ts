import { once } from 'node:events';
import { describe, expect, it, vi } from 'vitest';
import {
  sendChunks,
  sendCompletion,
  startModelServer,
} from '../../../../../test/fakes/model-server';
import { createConfiguredAiClient } from './openai-client';

const MESSAGES = [{ role: 'user', content: 'Hello' }];
const IMAGE_REQUEST = { prompt: 'Read', jpeg: Buffer.from('jpeg'), jsonSchema: { type: 'object' } };
const FIRST_CHUNK = { delta: { content: 'Good ' } };
const LAST_CHUNK = { delta: { content: 'morning' }, finish_reason: 'stop' };

const sendReply = response =>
  sendChunks(response, [FIRST_CHUNK, LAST_CHUNK]).end('data: [DONE]\n\n');

async function setUpClient(respond, configOverrides) {
  const { url, requests } = await startModelServer(respond);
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

describe('configuration', () => {
  it.each([
    ['zero retention is not confirmed', { AI_ZERO_RETENTION_CONFIRMED: false }],
    ['no endpoint is set', { AI_BASE_URL: undefined }],
  ])('creates no client when %s', async (_description, overrides) => {
    expect((await setUpClient(sendReply, overrides)).client).toBeNull();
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

  it('asks the endpoint not to store the conversation', async () => {
    const { client, requests } = await setUpClient(sendReply);
    await collectReply(client);
    expect(requests[0]).toMatchObject({
      path: '/v1/chat/completions',
      body: { model: 'test-model', messages: MESSAGES, store: false, stream: true },
    });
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

  it('closes the connection and throws on abort', async () => {
    const { client, requests } = await setUpClient(response => sendChunks(response, [FIRST_CHUNK]));
    const controller = new AbortController();
    const fragments = client.streamReply(MESSAGES, controller.signal);
    await fragments.next();
    const connectionClosed = once(requests[0].response, 'close');

    controller.abort();

    await expect(fragments.next()).rejects.toMatchObject({ name: 'AbortError' });
    await connectionClosed;
  });
});

describe('readImage', () => {
  const readImage = client => client.readImage(IMAGE_REQUEST, new AbortController().signal);
  const sendOutput = response => sendCompletion(response, { message: { content: '{"a":1}' } });

  it("returns the model's output", async () => {
    const { client } = await setUpClient(sendOutput);
    expect(await readImage(client)).toBe('{"a":1}');
  });

  it('sends one JPEG data URL and a strict schema, not to be stored', async () => {
    const { client, requests } = await setUpClient(sendOutput);
    await readImage(client);
    expect(requests[0].body).toMatchObject({
      store: false,
      messages: [
        { content: [{ text: 'Read' }, { image_url: { url: 'data:image/jpeg;base64,anBlZw==' } }] },
      ],
      response_format: { json_schema: { strict: true, schema: IMAGE_REQUEST.jsonSchema } },
    });
  });

  it.each([
    ['refused', { message: { content: null, refusal: 'No.' } }],
    ['incomplete', { message: { content: '{"a":' }, finish_reason: 'length' }],
  ])('throws when the response is %s', async (code, choice) => {
    const { client } = await setUpClient(response => sendCompletion(response, choice));
    await expect(readImage(client)).rejects.toMatchObject({ code });
  });

  it.each([429, 500])('throws on status %i', async status => {
    const { client } = await setUpClient(response => response.writeHead(status).end());
    await expect(readImage(client)).rejects.toMatchObject({ status });
  });

  it('throws on abort', async () => {
    const controller = new AbortController();
    const { client } = await setUpClient(() => controller.abort());
    await expect(client.readImage(IMAGE_REQUEST, controller.signal)).rejects.toThrow();
  });
});
