import OpenAI from 'openai';
import type { Config } from '../config/config';
import { AiResponseError, type AiClient } from './ai-client';
import { getContentText, removeReasoning, skipReasoning } from './model-text';

export type AiConfig = Pick<
  Config,
  'AI_BASE_URL' | 'AI_API_KEY' | 'AI_MODEL' | 'AI_PROVIDER_NAME' | 'AI_ZERO_RETENTION_CONFIRMED'
>;

/** OpenAI defines only `length`. Mistral adds `model_length` and `error`, and vLLM adds `abort`. */
const INCOMPLETE_FINISH_REASONS = ['length', 'model_length', 'error', 'abort'];

function createSdkClient(baseUrl: string, apiKey: string | undefined): OpenAI {
  const headers = {
    Accept: 'application/json',
    'Content-Type': 'application/json',
    ...(apiKey && { Authorization: `Bearer ${apiKey}` }),
  };
  return new OpenAI({
    baseURL: baseUrl,
    // The SDK requires a key even for an endpoint that takes none.
    apiKey: apiKey ?? 'none',
    // The SDK adds headers from OPENAI_* variables, which belong to another vendor's account. A
    // redirect would take the content to an endpoint whose retention no one has confirmed: the SDK
    // rejects its 3xx status. With `redirect: 'error'`, Node's fetch loses the abort signal at the
    // next garbage collection.
    fetch: (url, init) => fetch(url, { ...init, headers, redirect: 'manual' }),
    // The SDK's log holds request and response bodies.
    logLevel: 'off',
    // The SDK's wait between retries ignores the abort signal, and the user has a Retry button.
    maxRetries: 0,
  });
}

function requireCompleteResponse(finishReason: string | null | undefined): void {
  const message = `finish_reason is ${finishReason}`;
  if (finishReason === 'content_filter') throw new AiResponseError('refused', message);
  if (!finishReason || INCOMPLETE_FINISH_REASONS.includes(finishReason))
    throw new AiResponseError('incomplete', message);
}

async function* readFragments(
  chunks: AsyncIterable<OpenAI.ChatCompletionChunk>,
  signal: AbortSignal,
): AsyncGenerator<string> {
  let finishReason: string | undefined;
  for await (const chunk of chunks) {
    const [choice] = chunk.choices;
    if (choice?.delta?.refusal) throw new AiResponseError('refused', 'delta.refusal is set');
    const text = getContentText(choice?.delta?.content);
    if (text) yield text;
    finishReason = choice?.finish_reason ?? finishReason;
  }
  // The SDK ends an aborted stream, and one that the endpoint closes early, without an error.
  signal.throwIfAborted();
  requireCompleteResponse(finishReason);
}

function createImagePart(jpeg: Buffer): OpenAI.ChatCompletionContentPartImage {
  const url = `data:image/jpeg;base64,${jpeg.toString('base64')}`;
  return { type: 'image_url', image_url: { url } };
}

function createOpenAiClient(sdkClient: OpenAI, model: string, providerName: string): AiClient {
  const { completions } = sdkClient.chat;
  return {
    providerName,

    async *streamReply(messages, signal) {
      const chunks = await completions.create({ model, messages, stream: true }, { signal });
      yield* skipReasoning(readFragments(chunks, signal));
    },

    async readImages({ prompt, jpegs, jsonSchema }, signal) {
      const content = [{ type: 'text', text: prompt } as const, ...jpegs.map(createImagePart)];
      const completion = await completions.create(
        {
          model,
          messages: [{ role: 'user', content }],
          response_format: {
            type: 'json_schema',
            json_schema: { name: 'image_fields', strict: true, schema: jsonSchema },
          },
        },
        { signal },
      );
      const [choice] = completion.choices;
      if (choice?.message.refusal) throw new AiResponseError('refused', 'message.refusal is set');
      requireCompleteResponse(choice?.finish_reason);
      const output = removeReasoning(getContentText(choice?.message.content));
      if (!output) throw new AiResponseError('incomplete', 'message.content has no text');
      return output;
    },
  };
}

/**
 * Returns a client for an OpenAI-compatible Chat Completions endpoint, or null unless the operator
 * has named one and confirmed that it retains nothing.
 */
export function createConfiguredAiClient(config: AiConfig): AiClient | null {
  if (!config.AI_BASE_URL || !config.AI_MODEL || !config.AI_ZERO_RETENTION_CONFIRMED) return null;
  return createOpenAiClient(
    createSdkClient(config.AI_BASE_URL, config.AI_API_KEY),
    config.AI_MODEL,
    config.AI_PROVIDER_NAME ?? new URL(config.AI_BASE_URL).hostname,
  );
}
