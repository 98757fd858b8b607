import type {
  AskAssistantEvent,
  AssistantStatus,
  ReplyOutcome,
} from '@wardroom/contracts/assistant';

export type Question = Omit<AskAssistantEvent, 'type'>;

/** A question that was asked on this device, and the progress of its reply. */
export interface Exchange {
  question: Question;
  askedAtMs: number;
  status: 'sending' | 'streaming' | ReplyOutcome;
}

export function isInProgress(exchange: Exchange | null): boolean {
  return exchange?.status === 'sending' || exchange?.status === 'streaming';
}

/** The question whose reply is in progress, on this device or another. */
export function findActiveClientId(
  exchange: Exchange | null,
  status: AssistantStatus | undefined,
): string | undefined {
  const ownClientId = exchange?.question.clientId;
  if (isInProgress(exchange)) return ownClientId;
  return status?.activeClientIds.find(clientId => clientId !== ownClientId);
}
