import { useState } from 'react';
import { useAccount } from '../account/use-account';
import { hasErrorCode } from '../api/api-error';
import { useServices } from '../services/context';
import { useAssistantClient } from './AssistantProvider';
import { keepQuestionWhileSending } from './unsent-question';

/** Resolves to false when the user declines consent. Pass a question's `clientId` to retry it. */
export type AskAssistant = (body: string, clientId?: string) => Promise<boolean>;

interface AskAssistantResult {
  askAssistant: AskAssistant;
  isConsentRequested: boolean;
  resolveConsentRequest: (isGranted: boolean) => void;
}

export function useAskAssistant(): AskAssistantResult {
  const client = useAssistantClient();
  const { database } = useServices();
  const { hasAiConsent } = useAccount();
  const [consentRequest, setConsentRequest] = useState<{ resolve: (isGranted: boolean) => void }>();

  async function askAfterConsent(body: string, clientId?: string): Promise<boolean> {
    const isGranted = await new Promise<boolean>(resolve => setConsentRequest({ resolve }));
    if (isGranted) await client.askQuestion(body, clientId);
    return isGranted;
  }

  async function sendQuestion(body: string, clientId?: string): Promise<boolean> {
    if (!hasAiConsent) return askAfterConsent(body, clientId);
    try {
      await client.askQuestion(body, clientId);
      return true;
    } catch (error) {
      // The user has withdrawn consent on another device.
      if (hasErrorCode(error, 'ai_consent_required')) return askAfterConsent(body, clientId);
      throw error;
    }
  }

  function askAssistant(body: string, clientId?: string): Promise<boolean> {
    return keepQuestionWhileSending(database, body, () => sendQuestion(body, clientId));
  }

  function resolveConsentRequest(isGranted: boolean): void {
    consentRequest?.resolve(isGranted);
    setConsentRequest(undefined);
  }

  return { askAssistant, isConsentRequested: consentRequest !== undefined, resolveConsentRequest };
}
