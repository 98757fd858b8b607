import { z } from 'zod';
import type { Connection } from '../../infrastructure/realtime/connection';
import { ReplyStream } from './reply-stream';

/** The reply may be running on another instance than the one that receives the request to stop. */
export const stopRepliesTopic = {
  channel: 'assistant_stop',
  payloadSchema: z.object({ userId: z.string() }),
};

interface ActiveReply {
  stream: ReplyStream;
  controller: AbortController;
  completion: Promise<void>;
}

/** The replies in progress on this server instance. */
export class ActiveReplies {
  readonly #repliesByKey = new Map<string, ActiveReply>();

  /** While the same question is already being answered, moves its stream to `connection` instead. */
  async runReply(
    connection: Connection,
    clientId: string,
    answer: (stream: ReplyStream, stopSignal: AbortSignal) => Promise<void>,
  ): Promise<void> {
    const key = `${connection.userId}:${clientId}`;
    const activeReply = this.#repliesByKey.get(key);
    if (activeReply) return activeReply.stream.resumeStream(connection);

    const stream = new ReplyStream(connection, clientId);
    const controller = new AbortController();
    const completion = answer(stream, controller.signal).finally(() =>
      this.#repliesByKey.delete(key),
    );
    this.#repliesByKey.set(key, { stream, controller, completion });
    await completion;
  }

  stopUserReplies(userId: string): void {
    for (const reply of this.#repliesByKey.values()) {
      if (reply.stream.userId === userId) reply.controller.abort();
    }
  }

  /** Resolves once the text so far of every reply is stored. */
  async stopAllReplies(): Promise<void> {
    const replies = [...this.#repliesByKey.values()];
    replies.forEach(reply => reply.controller.abort());
    await Promise.allSettled(replies.map(reply => reply.completion));
  }
}
