import type { AiClient } from '@wardroom/server/assistant/ai-client';
import type { Config } from '@wardroom/server/config/config';

export function createDevAiClient(_config: Config): AiClient | null {
  return null;
}
