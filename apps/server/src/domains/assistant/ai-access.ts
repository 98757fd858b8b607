import { getAccount } from '../account/profile';
import { AppError } from '../../infrastructure/app-error';
import type { ServerContext } from '../context';
import type { AiClient } from '../../infrastructure/ai/ai-client';

/** Call it before any of the user's content goes to the model. */
export async function requireAiClient(
  { aiClient, database }: ServerContext,
  userId: string,
): Promise<AiClient> {
  // Checked first, so that the app does not request consent to a model that does not exist.
  if (!aiClient) throw new AppError('ai_unavailable', 'no AI model is configured');
  const { hasAiConsent } = await getAccount(database, userId);
  if (!hasAiConsent) throw new AppError('ai_consent_required', 'account.hasAiConsent is false');
  return aiClient;
}
