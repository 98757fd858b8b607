import type { Executor } from '../../infrastructure/database/connection';
import type { ServerContext } from '../context';

/** Adds the functions of the chat domain, which discovery may not import. */
export interface DiscoveryContext extends ServerContext {
  findConversationId: (executor: Executor, memberIds: string[]) => Promise<string | undefined>;
  ensureDirectConversation: (
    executor: Executor,
    userId: string,
    peerId: string,
    now: Date,
  ) => Promise<string>;
}
