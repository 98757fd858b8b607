import {
  askAssistantEvent,
  clearAssistantHistoryEndpoint,
  getAssistantStatusEndpoint,
  stopAssistantEvent,
} from '@wardroom/contracts/assistant';
import type { ServerContext } from '../context';
import type { DomainModule } from '../domain-module';
import { handleEndpoint } from '../http/route';
import { handleEvent } from '../realtime/event-handler';
import { publishToTopic, subscribeToTopic } from '../realtime/topics';
import { ActiveReplies, stopRepliesTopic } from './active-replies';
import { answerQuestion } from './answer-question';
import { clearAssistantHistory } from './history';
import { getAssistantStatus } from './status';

/** The chat module deletes and exports the assistant conversation with the user's others. */
export function createAssistantModule(context: ServerContext): DomainModule {
  const activeReplies = new ActiveReplies();
  return {
    routes: [
      handleEndpoint(getAssistantStatusEndpoint, ({ caller }) =>
        getAssistantStatus(context, caller.userId),
      ),
      handleEndpoint(clearAssistantHistoryEndpoint, ({ caller }) =>
        clearAssistantHistory(context, caller.userId),
      ),
    ],
    eventHandlers: [
      handleEvent(askAssistantEvent, (event, connection) =>
        activeReplies.runReply(connection, event.clientId, (stream, stopSignal) =>
          answerQuestion(context, stream, event, stopSignal),
        ),
      ),
      handleEvent(stopAssistantEvent, (_event, { userId }) =>
        publishToTopic(context.database, stopRepliesTopic, { userId }),
      ),
    ],
    subscriptions: [
      subscribeToTopic(stopRepliesTopic, ({ userId }) => activeReplies.stopUserReplies(userId)),
    ],
    startWorker: () => Promise.resolve({ stop: () => activeReplies.stopAllReplies() }),
  };
}
