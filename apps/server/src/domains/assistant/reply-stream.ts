import {
  ASSISTANT_REPLY_MAX_LENGTH,
  ASSISTANT_REPLY_TIMEOUT_MS,
  type AiTaskAckEvent,
  type AssistantDeltaEvent,
  type ReplyOutcome,
} from '@wardroom/contracts/assistant';
import type { MessageAckEvent } from '@wardroom/contracts/chat';
import { isBlankText } from '@wardroom/contracts/common';
import type { AiClient, AiMessage } from '../../infrastructure/ai/ai-client';
import type { Logger } from '../../infrastructure/logger';
import { sendEvent, type Connection } from '../../infrastructure/realtime/connection';

type Ack = MessageAckEvent | AiTaskAckEvent;

/** Collects one reply's text, and streams it to the socket that last requested it. */
export class ReplyStream {
  readonly #controller = new AbortController();
  #ack: Ack | undefined;
  #text = '';
  #incompleteOutcome: ReplyOutcome = 'failed';

  constructor(
    public connection: Connection,
    readonly clientId: string,
  ) {}

  get userId(): string {
    return this.connection.userId;
  }

  /** Null while the reply has no visible character. */
  get text(): string | null {
    return isBlankText(this.#text) ? null : this.#text;
  }

  get abortSignal(): AbortSignal {
    return this.#controller.signal;
  }

  abortReply(outcome: 'stopped' | 'failed'): void {
    this.#incompleteOutcome = outcome;
    this.#controller.abort();
  }

  sendAck(ack: Ack): void {
    this.#ack = ack;
    sendEvent(this.connection, ack);
  }

  /** Repeats the ack and the text so far on `connection`, and continues there. */
  resumeStream(connection: Connection): void {
    this.connection = connection;
    if (this.#ack) this.sendAck(this.#ack);
    if (this.#text !== '') this.#sendDelta(this.#text);
  }

  /** Continues when the socket closes. */
  async relayModelReply(
    aiClient: AiClient,
    prompt: AiMessage[],
    logger: Logger,
  ): Promise<ReplyOutcome> {
    const timeoutSignal = AbortSignal.timeout(ASSISTANT_REPLY_TIMEOUT_MS);
    const signal = AbortSignal.any([this.abortSignal, timeoutSignal]);
    try {
      for await (const fragment of aiClient.streamReply(prompt, signal)) {
        const text = fragment.slice(0, ASSISTANT_REPLY_MAX_LENGTH - this.#text.length);
        this.#text += text;
        this.#sendDelta(text);
        if (text !== fragment) return 'failed';
      }
      return this.text ? 'completed' : 'failed';
    } catch (error) {
      if (!this.abortSignal.aborted)
        logger.warn({ error, isTimeout: timeoutSignal.aborted }, 'model reply failed');
      return this.#incompleteOutcome;
    }
  }

  #sendDelta(text: string): void {
    const { connection, clientId } = this;
    sendEvent<AssistantDeltaEvent>(connection, { type: 'ai.delta', clientId, text });
  }
}
