import {
  aiTaskEvent,
  askAssistantEvent,
  clearAssistantHistoryEndpoint,
  getAssistantStatusEndpoint,
  stopAssistantEvent,
} from '@wardroom/contracts/assistant';
import type { ServerContext } from '../context';
import type { DomainModule } from '../domain-module';
import { createRoute } from '../../infrastructure/http/route';
import { createEventHandler } from '../../infrastructure/realtime/event-handler';
import { publishToTopic, subscribeToTopic } from '../../infrastructure/realtime/topics';
import { ActiveReplies, stopRepliesTopic } from './active-replies';
import { generateReply } from './generate-reply';
import { clearAssistantHistory } from './history';
import { getAssistantStatus } from './status';
import { runAiTask } from './tasks/run-task';

/** The chat module deletes and exports the assistant conversation with the user's others. */
export function createAssistantModule(context: ServerContext): DomainModule {
  const activeReplies = new ActiveReplies();
  return {
    routes: [
      createRoute(getAssistantStatusEndpoint, ({ caller }) =>
        getAssistantStatus(context, caller.userId),
      ),
      createRoute(clearAssistantHistoryEndpoint, ({ caller }) =>
        clearAssistantHistory(context, caller.userId),
      ),
    ],
    eventHandlers: [
      createEventHandler(askAssistantEvent, (event, connection) =>
        activeReplies.runReply(connection, event.clientId, stream =>
          generateReply(context, stream, event),
        ),
      ),
      createEventHandler(aiTaskEvent, (event, connection) =>
        activeReplies.runReply(connection, event.clientId, stream =>
          runAiTask(context, stream, event),
        ),
      ),
      createEventHandler(stopAssistantEvent, ({ clientId }, { userId }) =>
        publishToTopic(context.database, stopRepliesTopic, { userId, clientId }),
      ),
    ],
    subscriptions: [
      subscribeToTopic(stopRepliesTopic, request => activeReplies.stopReplies(request)),
    ],
    startWorker: () => Promise.resolve({ stop: () => activeReplies.abortAllReplies() }),
  };
}
