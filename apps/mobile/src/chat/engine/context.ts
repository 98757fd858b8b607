import type { Message } from '@wardroom/contracts/chat';
import { ApiError } from '../../api/api-error';
import type { Services } from '../../services/services';
import type { Emitter } from '../../state/store';

/** Changes to one conversation that have just been stored. */
export interface ReceivedChanges {
  messages: Message[];
  /** Those of `messages` that have just arrived, without the edited and deleted ones. */
  newMessages: Message[];
  /** True for a socket event, false for changes that a sync fetched. */
  isLive: boolean;
}

export interface ChatContext {
  services: Services;
  userId: string;
  isStopped: boolean;
  receivedChanges: Emitter<ReceivedChanges>;
}

/** Skips `operation` once the engine has stopped, so that nothing is written after sign-out. */
export async function runWriter<Result>(
  context: ChatContext,
  operation: () => Promise<Result>,
): Promise<Result | undefined> {
  if (context.isStopped) return undefined;
  // The engine can also stop while the writer is queued.
  return context.services.database.write(async () => (context.isStopped ? undefined : operation()));
}

/** A failed request is expected, and so is any failure that sign-out causes. */
export function reportUnexpectedError(context: ChatContext, error: unknown): void {
  if (context.isStopped || error instanceof ApiError) return;
  context.services.capabilities.reportError(error);
}

export function runInBackground(context: ChatContext, task: Promise<unknown>): void {
  task.catch((error: unknown) => reportUnexpectedError(context, error));
}

/** The same request can succeed later, so the outbox keeps it. */
export function isTransientErrorCode(code: string): boolean {
  return ['network_error', 'internal_error', 'rate_limited', 'unauthenticated'].includes(code);
}
