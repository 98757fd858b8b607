import { z } from 'zod';
import type { Connection } from '../../infrastructure/realtime/connection';
import { ReplyStream } from './reply-stream';

const stopRequestSchema = z.object({ userId: z.string(), clientId: z.string().optional() });

/** The reply may be running on another instance than the one that receives the request to stop. */
export const stopRepliesTopic = { channel: 'assistant_stop', payloadSchema: stopRequestSchema };

/** The replies in progress on this server instance. */
export class ActiveReplies {
  readonly #repliesByKey = new Map<string, { stream: ReplyStream; completion: Promise<void> }>();

  /** While a reply for `clientId` is already in progress, moves its stream to `connection` instead. */
  async runReply(
    connection: Connection,
    clientId: string,
    generateReply: (stream: ReplyStream) => Promise<void>,
  ): Promise<void> {
    const key = `${connection.userId}:${clientId}`;
    const activeReply = this.#repliesByKey.get(key);
    if (activeReply) return activeReply.stream.resumeStream(connection);

    const stream = new ReplyStream(connection, clientId);
    const completion = generateReply(stream).finally(() => this.#repliesByKey.delete(key));
    this.#repliesByKey.set(key, { stream, completion });
    await completion;
  }

  stopReplies({ userId, clientId }: z.infer<typeof stopRequestSchema>): void {
    for (const { stream } of this.#repliesByKey.values()) {
      if (stream.userId === userId && (!clientId || stream.clientId === clientId))
        stream.abortReply('stopped');
    }
  }

  /** Resolves once the text so far of every reply is stored. */
  async abortAllReplies(): Promise<void> {
    const replies = [...this.#repliesByKey.values()];
    for (const { stream } of replies) stream.abortReply('failed');
    await Promise.allSettled(replies.map(reply => reply.completion));
  }
}
