import {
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
import { answerQuestion } from './answer-question';
import { clearAssistantHistory } from './history';
import { getAssistantStatus } from './status';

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
        activeReplies.runReply(connection, event.clientId, (stream, stopSignal) =>
          answerQuestion(context, stream, event, stopSignal),
        ),
      ),
      createEventHandler(stopAssistantEvent, (_event, { userId }) =>
        publishToTopic(context.database, stopRepliesTopic, { userId }),
      ),
    ],
    subscriptions: [
      subscribeToTopic(stopRepliesTopic, ({ userId }) => activeReplies.stopUserReplies(userId)),
    ],
    startWorker: () => Promise.resolve({ stop: () => activeReplies.stopAllReplies() }),
  };
}
