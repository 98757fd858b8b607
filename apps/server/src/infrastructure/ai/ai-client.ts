export interface AiMessage {
  role: 'system' | 'user' | 'assistant';
  content: string;
}

interface ImageReadRequest {
  prompt: string;
  jpegs: Buffer[];
  /** A strict JSON Schema for the reply. */
  jsonSchema: Record<string, unknown>;
}

/**
 * Both methods omit the model's reasoning, and throw on a transport error, an incomplete response,
 * a refusal or an abort.
 */
export interface AiClient {
  /** The recipient of users' content, as the consent names it. */
  providerName: string;
  /** Yields the reply's text fragments in order. */
  streamReply(messages: AiMessage[], signal: AbortSignal): AsyncIterable<string>;
  /** Resolves to the model's unvalidated output. */
  readImages(request: ImageReadRequest, signal: AbortSignal): Promise<string>;
}

/** The endpoint responded, but not with a usable reply. The log records `code`. */
export class AiResponseError extends Error {
  readonly code: 'refused' | 'incomplete';

  constructor(code: AiResponseError['code'], message: string) {
    super(message);
    this.name = 'AiResponseError';
    this.code = code;
  }
}
