import { setTimeout as delay } from 'node:timers/promises';
import type { AiClient } from '@wardroom/server/infrastructure/ai/ai-client';
import {
  createConfiguredAiClient,
  type AiConfig,
} from '@wardroom/server/infrastructure/ai/openai-client';
import { extractReceiptFields } from './receipt-reader/extract-fields';
import { recognizeLines } from './receipt-reader/ocr';

const WORD_INTERVAL_MS = 25;

const STAND_IN_REPLY = `I’m a **stand-in**, not an AI model, so I give this answer to every message.

To connect a model with an OpenAI-compatible endpoint, set these in \`.env\` and restart \`npm run dev\`:

- \`AI_BASE_URL\`
- \`AI_MODEL\`
- \`AI_API_KEY\`, if it needs one
- \`AI_ZERO_RETENTION_CONFIRMED=true\`, once you know that it keeps nothing

Until then, receipts are read on this computer with OCR.`;

const standInClient: AiClient = {
  async *streamReply(_messages, signal) {
    for (const word of STAND_IN_REPLY.split(/(?<= )/)) {
      yield await delay(WORD_INTERVAL_MS, word, { signal });
    }
  },
  async readImage({ jpeg }, signal) {
    return JSON.stringify(extractReceiptFields(await recognizeLines(jpeg, signal)));
  },
};

/** Returns the real client when a model is configured, and the stand-in otherwise. */
export function createDevAiClient(config: AiConfig): AiClient {
  return createConfiguredAiClient(config) ?? standInClient;
}
