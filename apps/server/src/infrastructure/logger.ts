import { pino, type DestinationStream, type Logger } from 'pino';

export type { Logger };

interface SerializedError {
  type: string;
  code?: unknown;
  /** An SMTP server's reply code. */
  responseCode?: unknown;
  stackFrames?: string[];
  cause?: SerializedError;
}

/**
 * Omits the error's message: libraries put query parameters, e-mail addresses and response bodies
 * there. The type, code and stack frames locate the failure.
 */
function serializeError(error: unknown): SerializedError {
  if (!(error instanceof Error)) return { type: typeof error };
  const stackLines = (error.stack ?? '').split('\n').slice(error.message.split('\n').length);
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    responseCode: 'responseCode' in error ? error.responseCode : undefined,
    stackFrames: stackLines.map(line => line.trim()).filter(line => line.startsWith('at ')),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Writes JSON lines. Pass an exception in the `error` field. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { error: serializeError } }, destination);
}
