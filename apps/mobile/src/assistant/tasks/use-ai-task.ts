import {
  aiTaskAckEvent,
  assistantDeltaEvent,
  assistantDoneEvent,
  type AiTask,
  type AiTaskEvent,
  type ReplyOutcome,
  type StopAssistantEvent,
} from '@wardroom/contracts/assistant';
import { errorEvent } from '@wardroom/contracts/common';
import { isErrorCode } from '@wardroom/contracts/errors';
import { useEffect, useState } from 'react';
import { v4 as generateUuid } from 'uuid';
import type { ApiErrorCode } from '../../api/api-error';
import { ACK_TIMEOUT_MS } from '../../api/socket-client';
import { useServices } from '../../services/context';
import type { Services } from '../../services/services';

export interface AiTaskState {
  text: string;
  /** Set by the server's ack. */
  messageCount?: number;
  outcome?: ReplyOutcome;
  errorCode?: ApiErrorCode;
}

const INITIAL_STATE: AiTaskState = { text: '' };

/** Returns the function that stops the task. */
export function startAiTask(
  { socket, capabilities }: Services,
  task: AiTask,
  onChange: (state: AiTaskState) => void,
): () => void {
  const clientId = generateUuid();
  let state = INITIAL_STATE;

  function updateState(event: { clientId?: string }, fields: Partial<AiTaskState>): void {
    if (event.clientId !== clientId || state.outcome) return;
    clearTimeout(ackTimer);
    state = { ...state, ...fields };
    onChange(state);
  }
  const handleNetworkFailure = (): void =>
    updateState({ clientId }, { outcome: 'failed', errorCode: 'network_error' });

  const ackTimer = setTimeout(handleNetworkFailure, ACK_TIMEOUT_MS);
  const subscriptions = [
    socket.subscribeToEvent(aiTaskAckEvent, event =>
      updateState(event, { messageCount: event.messageCount }),
    ),
    socket.subscribeToEvent(assistantDeltaEvent, event =>
      updateState(event, { text: state.text + event.text }),
    ),
    socket.subscribeToEvent(assistantDoneEvent, event =>
      updateState(event, { outcome: event.outcome }),
    ),
    socket.subscribeToEvent(errorEvent, event => {
      const errorCode = isErrorCode(event.code) ? event.code : 'internal_error';
      updateState(event, { outcome: 'failed', errorCode });
    }),
    socket.isReady.subscribe(handleNetworkFailure),
  ];
  const language = capabilities.getLanguage();
  if (!socket.sendEvent<AiTaskEvent>({ type: 'ai.task', clientId, task, language }))
    handleNetworkFailure();

  return () => {
    clearTimeout(ackTimer);
    subscriptions.forEach(unsubscribe => unsubscribe());
    if (state.outcome !== 'completed')
      socket.sendEvent<StopAssistantEvent>({ type: 'ai.stop', clientId });
  };
}

/** Runs each new `task` object once, and stops it when it is replaced. */
export function useAiTask(task: AiTask | null): AiTaskState {
  const services = useServices();
  const [progress, setProgress] = useState<{ task: AiTask; state: AiTaskState }>();
  useEffect(() => {
    if (task) return startAiTask(services, task, state => setProgress({ task, state }));
  }, [services, task]);
  return progress?.task === task ? progress.state : INITIAL_STATE;
}
