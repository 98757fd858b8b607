import type { AssistantDeltaEvent } from '@wardroom/contracts/assistant';
import type { MessageAckEvent } from '@wardroom/contracts/chat';
import type { MessageRow } from '../chat/tables';
import { sendEvent, type Connection } from '../../infrastructure/realtime/connection';

/** Collects one reply's text, and streams it to the socket that last sent the question. */
export class ReplyStream {
  #question: MessageRow | undefined;
  #text = '';

  constructor(
    private connection: Connection,
    private readonly clientId: string,
  ) {}

  get userId(): string {
    return this.connection.userId;
  }

  get text(): string {
    return this.#text;
  }

  acknowledgeQuestion(question: MessageRow): void {
    this.#question = question;
    sendEvent<MessageAckEvent>(this.connection, {
      type: 'message.ack',
      clientId: this.clientId,
      id: question.id,
      createdAt: question.createdAt.toISOString(),
    });
  }

  appendText(text: string): void {
    this.#text += text;
    this.#sendDelta(text);
  }

  /** Repeats the ack and the text so far on `connection`, and continues there. */
  resumeStream(connection: Connection): void {
    this.connection = connection;
    if (this.#question) this.acknowledgeQuestion(this.#question);
    if (this.#text !== '') this.#sendDelta(this.#text);
  }

  #sendDelta(text: string): void {
    const { connection, clientId } = this;
    sendEvent<AssistantDeltaEvent>(connection, { type: 'ai.delta', clientId, text });
  }
}
