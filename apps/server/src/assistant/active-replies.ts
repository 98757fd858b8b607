import { z } from 'zod';

/** The reply may be running on another instance than the one that receives the request to stop. */
export const stopRepliesTopic = {
  channel: 'assistant_stop',
  payloadSchema: z.object({ userId: z.string() }),
};

interface ActiveReply {
  userId: string;
  controller: AbortController;
  completion: Promise<void>;
}

/** The replies in progress on this server instance. */
export class ActiveReplies {
  readonly #repliesByKey = new Map<string, ActiveReply>();

  /** Does nothing while the same question is already being answered. */
  async runReply(
    userId: string,
    clientId: string,
    answer: (stopSignal: AbortSignal) => Promise<void>,
  ): Promise<void> {
    const key = `${userId}:${clientId}`;
    if (this.#repliesByKey.has(key)) return;
    const controller = new AbortController();
    const completion = answer(controller.signal).finally(() => this.#repliesByKey.delete(key));
    this.#repliesByKey.set(key, { userId, controller, completion });
    await completion;
  }

  stopUserReplies(userId: string): void {
    for (const reply of this.#repliesByKey.values()) {
      if (reply.userId === userId) reply.controller.abort();
    }
  }

  /** Resolves once the text so far of every reply is stored. */
  async stopAllReplies(): Promise<void> {
    const replies = [...this.#repliesByKey.values()];
    replies.forEach(reply => reply.controller.abort());
    await Promise.allSettled(replies.map(reply => reply.completion));
  }
}
