import { useState } from 'react';
import { useAccount } from '../account/use-account';
import { hasErrorCode } from '../api/api-error';
import { useAssistantClient } from './use-assistant-client';

/** Resolves to false when the user declines consent. Pass a question's `clientId` to retry it. */
export type AskAssistant = (body: string, clientId?: string) => Promise<boolean>;

interface AssistantAsking {
  askAssistant: AskAssistant;
  isConsentRequested: boolean;
  answerConsentRequest: (isGranted: boolean) => void;
}

export function useAskAssistant(): AssistantAsking {
  const client = useAssistantClient();
  const { hasAiConsent } = useAccount();
  const [consentRequest, setConsentRequest] = useState<{ resolve: (isGranted: boolean) => void }>();

  async function askAfterConsent(body: string, clientId?: string): Promise<boolean> {
    const isGranted = await new Promise<boolean>(resolve => setConsentRequest({ resolve }));
    if (isGranted) await client.askQuestion(body, clientId);
    return isGranted;
  }

  async function askAssistant(body: string, clientId?: string): Promise<boolean> {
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

  function answerConsentRequest(isGranted: boolean): void {
    consentRequest?.resolve(isGranted);
    setConsentRequest(undefined);
  }

  return { askAssistant, isConsentRequested: consentRequest !== undefined, answerConsentRequest };
}
