import {
  AI_TASK_MAX_MESSAGE_COUNTS,
  ASSISTANT_HISTORY_MAX_LENGTH,
  type AiTask,
} from '@wardroom/contracts/assistant';
import { and, desc, eq, gt, gte, isNull, notInArray, type SQL } from 'drizzle-orm';
import { AppError } from '../../../infrastructure/app-error';
import { getFirstRow } from '../../../infrastructure/database/rows';
import { users } from '../../account/tables';
import { requireMembership } from '../../chat/membership';
import { matchVisibleMessages } from '../../chat/message-visibility';
import { decodeMessages } from '../../chat/messages/message-rows';
import { conversations, messages } from '../../chat/tables';
import type { ServerContext } from '../../context';
import { blocks } from '../../discovery/tables';

type ConversationTask = Extract<AiTask, { conversationId: string }>;

/** Everything that the model receives about one message. */
export interface TaskMessage {
  author: string;
  isFromReader: boolean;
  text: string;
  /** The model receives neither the file nor its name. */
  attachmentKind?: string;
}

/** Matches the messages after `aiEnabledAt` that are visible to `userId`, from unblocked senders. */
async function matchPermittedMessages(
  { database, clock }: ServerContext,
  userId: string,
  conversationId: string,
): Promise<SQL | undefined> {
  const membership = await requireMembership(database, conversationId, userId);
  const { aiEnabledAt } = await database
    .select()
    .from(conversations)
    .where(eq(conversations.id, conversationId))
    .then(getFirstRow);
  if (!aiEnabledAt)
    throw new AppError('ai_disabled', `AI is off in conversation ${conversationId}`);
  const blockedIds = database
    .select({ id: blocks.blockedId })
    .from(blocks)
    .where(eq(blocks.blockerId, userId));
  return and(
    matchVisibleMessages(membership, clock.now()),
    gt(messages.createdAt, aiEnabledAt),
    eq(messages.state, 'sent'),
    isNull(messages.systemEvent),
    notInArray(messages.senderId, blockedIds),
  );
}

function matchTaskRange(task: ConversationTask): SQL | undefined {
  if (task.kind === 'translate') return eq(messages.id, task.messageId);
  if (task.kind === 'summarize' && task.since) return gte(messages.createdAt, new Date(task.since));
  return undefined;
}

/** Returns the newest permitted messages that fit the limits, oldest first. Throws without one. */
export async function selectTaskMessages(
  context: ServerContext,
  userId: string,
  task: ConversationTask,
): Promise<TaskMessage[]> {
  const isPermitted = await matchPermittedMessages(context, userId, task.conversationId);
  const rows = await context.database
    .select({ message: messages, author: users.displayName })
    .from(messages)
    .innerJoin(users, eq(users.id, messages.senderId))
    .where(and(isPermitted, matchTaskRange(task)))
    .orderBy(desc(messages.createdAt))
    .limit(AI_TASK_MAX_MESSAGE_COUNTS[task.kind]);
  if (rows.length === 0)
    throw new AppError('ai_no_messages', `no message is permitted for the task ${task.kind}`);

  const decodedMessages = await decodeMessages(
    context,
    rows.map(row => row.message),
  );
  const taskMessages: TaskMessage[] = [];
  let totalLength = 0;
  for (const [index, { senderId, body, attachment }] of decodedMessages.entries()) {
    totalLength += body.length;
    if (totalLength > ASSISTANT_HISTORY_MAX_LENGTH) break;
    taskMessages.unshift({
      author: rows[index]?.author ?? '',
      isFromReader: senderId === userId,
      text: body,
      attachmentKind: attachment?.kind,
    });
  }
  return taskMessages;
}
