import type { AiConfig } from '@wardroom/server/infrastructure/ai/openai-client';
import { Hono, type Context } from 'hono';
import { streamSSE } from 'hono/streaming';
import { z } from 'zod';
import { serveApp, type LoopbackServer } from '../serve-app';
import { createStandInReply } from './model-replies';
import { extractReceiptFields } from './receipt-reader/extract-fields';
import { recognizeLines } from './receipt-reader/ocr';

const WORD_INTERVAL_MS = 25;

const partsSchema = z.array(z.object({ image_url: z.object({ url: z.string() }).optional() }));

/** Strict, because some compatible endpoints reject a field that they do not know. */
const requestSchema = z.strictObject({
  model: z.string(),
  messages: z.array(z.object({ content: z.union([z.string(), partsSchema]) })),
  stream: z.boolean().optional(),
  response_format: z.unknown().optional(),
});

function streamText(http: Context, text: string): Response {
  return streamSSE(http, async stream => {
    const sendChoice = (choice: object): Promise<void> =>
      stream.writeSSE({ data: JSON.stringify({ choices: [choice] }) });
    for (const content of text.split(/(?<= )/)) {
      if (stream.aborted) return;
      await stream.sleep(WORD_INTERVAL_MS);
      await sendChoice({ delta: { content } });
    }
    await sendChoice({ delta: {}, finish_reason: 'stop' });
    await stream.writeSSE({ data: '[DONE]' });
  });
}

async function readReceipt(http: Context, dataUrls: string[]): Promise<Response> {
  const lines: string[] = [];
  for (const dataUrl of dataUrls) {
    const jpeg = Buffer.from(dataUrl.slice(dataUrl.indexOf(',') + 1), 'base64');
    lines.push(...(await recognizeLines(jpeg, http.req.raw.signal)));
  }
  const message = { content: JSON.stringify(extractReceiptFields(lines)) };
  return http.json({ choices: [{ message, finish_reason: 'stop' }] });
}

/** A Chat Completions endpoint without a model. `aiConfig` points the real client at it. */
export async function startStandInModel(): Promise<LoopbackServer & { aiConfig: AiConfig }> {
  const app = new Hono().post('/chat/completions', async http => {
    const content = requestSchema.parse(await http.req.json()).messages.at(-1)?.content ?? '';
    if (typeof content === 'string') return streamText(http, createStandInReply(content));
    const dataUrls = content.flatMap(part => part.image_url?.url ?? []);
    return readReceipt(http, dataUrls);
  });
  const server = await serveApp(app);
  const aiConfig = {
    AI_BASE_URL: server.url,
    AI_MODEL: 'stand-in',
    AI_PROVIDER_NAME: 'Local stand-in',
    AI_ZERO_RETENTION_CONFIRMED: true,
  };
  return { ...server, aiConfig };
}
