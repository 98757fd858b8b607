import { PassThrough, addAbortSignal } from 'node:stream';

export const CANNED_REPLY_FRAGMENTS = ['This is ', 'a canned ', 'reply.'];

/** A model response whose text, end and failure the test supplies, before or after it is requested. */
function createControlledResponse() {
  const steps = new PassThrough({ objectMode: true });
  let resolveRequest;
  const receivedRequest = new Promise(resolve => (resolveRequest = resolve));
  return {
    sendText: text => void steps.write({ text }),
    finish: () => void steps.end(),
    fail: (error = new Error('fake model failure')) => void steps.end({ error }),
    /** Resolves to the entry of `requests` that took this response. */
    waitForRequest: () => receivedRequest,
    async *readFragments(request) {
      resolveRequest(request);
      for await (const { text, error } of addAbortSignal(request.signal, steps)) {
        if (error) throw error;
        yield text;
      }
    },
  };
}

/** Each request takes the next queued response, or `CANNED_REPLY_FRAGMENTS` when none is queued. */
export function createFakeAiClient() {
  const responses = [];
  const requests = [];

  async function* streamResponse(request) {
    requests.push(request);
    yield* responses.shift()?.readFragments(request) ?? CANNED_REPLY_FRAGMENTS;
  }

  function queueControlledResponse() {
    const response = createControlledResponse();
    responses.push(response);
    return response;
  }

  return {
    providerName: 'Test AI',
    /** `{ messages, signal }` for a reply, and `{ prompt, jpegs, jsonSchema, signal }` for images. */
    requests,
    queueControlledResponse,
    queueResponse(...fragments) {
      const response = queueControlledResponse();
      fragments.forEach(response.sendText);
      response.finish();
    },
    queueFailure: () => queueControlledResponse().fail(),

    streamReply: (messages, signal) => streamResponse({ messages, signal }),
    async readImages(request, signal) {
      let output = '';
      for await (const fragment of streamResponse({ ...request, signal })) output += fragment;
      return output;
    },
  };
}
