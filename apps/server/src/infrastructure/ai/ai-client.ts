export interface AiMessage {
  role: 'system' | 'user' | 'assistant';
  content: string;
}

interface ImageReadRequest {
  prompt: string;
  jpeg: Buffer;
  /** A strict JSON Schema for the reply. */
  jsonSchema: Record<string, unknown>;
}

/** Both methods throw on a transport error, an incomplete response, a refusal or an abort. */
export interface AiClient {
  /** Yields the reply's text fragments in order. */
  streamReply(messages: AiMessage[], signal: AbortSignal): AsyncIterable<string>;
  /** Resolves to the model's unvalidated output. */
  readImage(request: ImageReadRequest, signal: AbortSignal): Promise<string>;
}

/** The endpoint answered, but not with a usable reply. The log records `code`. */
export class AiResponseError extends Error {
  readonly code: 'refused' | 'incomplete';

  constructor(code: AiResponseError['code']) {
    super(`model response is ${code}`);
    this.name = 'AiResponseError';
    this.code = code;
  }
}
