import OpenAI from 'openai';
import type { Config } from '../config/config';
import { AiResponseError, type AiClient } from './ai-client';

export type AiConfig = Pick<
  Config,
  'AI_BASE_URL' | 'AI_API_KEY' | 'AI_MODEL' | 'AI_ZERO_RETENTION_CONFIRMED'
>;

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
    // redirect would take the content to an endpoint whose retention no one has confirmed.
    fetch: (url, init) => fetch(url, { ...init, headers, redirect: 'error' }),
    // The SDK's log holds request and response bodies.
    logLevel: 'off',
    // The SDK's wait between retries ignores the abort signal, and the user has a Retry button.
    maxRetries: 0,
  });
}

function createOpenAiClient(sdkClient: OpenAI, model: string): AiClient {
  const { completions } = sdkClient.chat;
  return {
    async *streamReply(messages, signal) {
      const stream = await completions.create(
        { model, messages, store: false, stream: true },
        { signal },
      );
      let finishReason: string | null = null;
      for await (const chunk of stream) {
        const [choice] = chunk.choices;
        if (choice?.delta?.refusal) throw new AiResponseError('refused');
        if (choice?.delta?.content) yield choice.delta.content;
        finishReason = choice?.finish_reason ?? finishReason;
      }
      // The SDK ends an aborted stream, and one that the endpoint closes early, without an error.
      signal.throwIfAborted();
      if (!finishReason) throw new AiResponseError('incomplete');
      if (finishReason === 'content_filter') throw new AiResponseError('refused');
    },

    async readImage({ prompt, jpeg, jsonSchema }, signal) {
      const url = `data:image/jpeg;base64,${jpeg.toString('base64')}`;
      const completion = await completions.create(
        {
          model,
          store: false,
          messages: [
            {
              role: 'user',
              content: [
                { type: 'text', text: prompt },
                { type: 'image_url', image_url: { url } },
              ],
            },
          ],
          response_format: {
            type: 'json_schema',
            json_schema: { name: 'image_fields', strict: true, schema: jsonSchema },
          },
        },
        { signal },
      );
      const [choice] = completion.choices;
      if (choice?.message.refusal || choice?.finish_reason === 'content_filter') {
        throw new AiResponseError('refused');
      }
      if (!choice?.message.content || choice.finish_reason === 'length') {
        throw new AiResponseError('incomplete');
      }
      return choice.message.content;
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
  );
}
