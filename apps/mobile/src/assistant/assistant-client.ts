import {
  assistantDeltaEvent,
  assistantDoneEvent,
  type AskAssistantEvent,
  type StopAssistantEvent,
} from '@wardroom/contracts/assistant';
import { messageAckEvent, type Message, type MessageAckEvent } from '@wardroom/contracts/chat';
import { errorEvent, type EventSchema, type SocketEvent } from '@wardroom/contracts/common';
import { isErrorCode } from '@wardroom/contracts/errors';
import { v4 as generateUuid } from 'uuid';
import { ApiError, type ApiErrorCode } from '../api/api-error';
import { ACK_TIMEOUT_MS, type SocketClient } from '../api/socket-client';
import type { Clock } from '../native/capabilities';
import { createStore, type Unsubscribe } from '../state/store';
import type { Exchange, Question } from './exchange';

interface PendingAck {
  timer: ReturnType<typeof setTimeout>;
  resolve: () => void;
  reject: (error: ApiError) => void;
}

/** Follows the latest exchange over the socket. The chat engine stores its two messages. */
export class AssistantClient {
  readonly exchange = createStore<Exchange | null>(null);
  /** A store of its own, so that a token re-renders only the reply's row. */
  readonly replyText = createStore('');
  /** The deltas since the last ack. A resumed stream starts from the beginning. */
  private receivedText = '';
  private pendingAck: PendingAck | undefined;
  /** The server may have stored it, so resending it must reuse its `clientId`. */
  private unackedQuestion: Question | undefined;
  /** Its `ai.stop` is repeated after a reconnection, because the server may not have received it. */
  private stoppedClientId: string | undefined;

  constructor(
    private readonly socket: SocketClient,
    private readonly clock: Clock,
  ) {}

  /** Returns the function that stops the client. */
  start(): Unsubscribe {
    const subscriptions = [
      this.subscribeToExchange(messageAckEvent, ack => this.handleAck(ack)),
      this.subscribeToExchange(assistantDeltaEvent, ({ text }) => this.appendText(text)),
      this.subscribeToExchange(assistantDoneEvent, ({ outcome }) =>
        this.updateExchange({ status: outcome }),
      ),
      this.subscribeToExchange(errorEvent, ({ code }) =>
        this.failExchange(isErrorCode(code) ? code : 'internal_error'),
      ),
      this.socket.subscribeToEvent(assistantDoneEvent, ({ clientId }) => {
        if (clientId === this.stoppedClientId) this.stoppedClientId = undefined;
      }),
      this.socket.isReady.subscribe(isReady => this.handleConnectionChange(isReady)),
    ];
    return () => {
      subscriptions.forEach(unsubscribe => unsubscribe());
      this.takePendingAck();
    };
  }

  /** Resolves once the server has stored the question. Rejects with an `ApiError`. */
  askQuestion(body: string, clientId = this.chooseClientId(body)): Promise<void> {
    const question = { body, clientId };
    if (!this.sendQuestion(question))
      return Promise.reject(new ApiError('network_error', 'the socket is not ready'));
    this.unackedQuestion = question;
    this.stoppedClientId = undefined;
    this.replyText.setValue('');
    this.exchange.setValue({ question, askedAtMs: this.clock.now(), status: 'sending' });
    return new Promise((resolve, reject) => {
      const timer = setTimeout(() => this.socket.scheduleReconnect(), ACK_TIMEOUT_MS);
      this.pendingAck = { timer, resolve, reject };
    });
  }

  stopReply(clientId: string): void {
    this.stoppedClientId = clientId;
    this.socket.sendEvent<StopAssistantEvent>({ type: 'ai.stop', clientId });
  }

  /** Discards the exchange when the history is cleared, on this device or another. */
  discardClearedQuestions(changedMessages: Message[]): void {
    const isCleared = (question: Question | undefined): boolean =>
      changedMessages.some(
        ({ clientId, state }) => clientId === question?.clientId && state === 'hidden',
      );
    if (isCleared(this.exchange.getValue()?.question)) this.exchange.setValue(null);
    if (isCleared(this.unackedQuestion)) this.unackedQuestion = undefined;
  }

  private chooseClientId(body: string): string {
    return this.unackedQuestion?.body === body ? this.unackedQuestion.clientId : generateUuid();
  }

  private sendQuestion({ clientId, body }: Question): boolean {
    return this.socket.sendEvent<AskAssistantEvent>({ type: 'ai.ask', clientId, body });
  }

  /** Ignores the events of other questions, and of messages in other conversations. */
  private subscribeToExchange<Event extends SocketEvent & { clientId?: string }>(
    schema: EventSchema<Event>,
    listener: (event: Event) => void,
  ): Unsubscribe {
    return this.socket.subscribeToEvent(schema, event => {
      if (event.clientId === this.exchange.getValue()?.question.clientId) listener(event);
    });
  }

  private handleAck({ createdAt }: MessageAckEvent): void {
    this.unackedQuestion = undefined;
    this.receivedText = '';
    this.updateExchange({ status: 'streaming', askedAtMs: Date.parse(createdAt) });
    this.takePendingAck()?.resolve();
  }

  private appendText(text: string): void {
    this.receivedText += text;
    this.replyText.setValue(this.receivedText);
  }

  private failExchange(code: ApiErrorCode): void {
    this.exchange.setValue(null);
    this.takePendingAck()?.reject(new ApiError(code, `ai.ask failed with ${code}`));
  }

  private handleConnectionChange(isReady: boolean): void {
    const exchange = this.exchange.getValue();
    if (!isReady && this.pendingAck) this.failExchange('network_error');
    // The server resumes the stream, or reports the reply's outcome.
    if (isReady && exchange?.status === 'streaming') this.sendQuestion(exchange.question);
    if (isReady && this.stoppedClientId) this.stopReply(this.stoppedClientId);
  }

  private updateExchange(fields: Partial<Exchange>): void {
    const exchange = this.exchange.getValue();
    if (exchange) this.exchange.setValue({ ...exchange, ...fields });
  }

  private takePendingAck(): PendingAck | undefined {
    const { pendingAck } = this;
    clearTimeout(pendingAck?.timer);
    this.pendingAck = undefined;
    return pendingAck;
  }
}
