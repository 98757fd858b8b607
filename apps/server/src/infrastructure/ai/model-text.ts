import { z } from 'zod';

const REASONING_START_TAG = '<think>';
const LEADING_REASONING = /^(\s*<think>.*?<\/think>)*\s*/s;

/** Mistral's reasoning models send an array of parts, in which those of type `text` are the reply. */
const contentSchema = z
  .union([z.string(), z.array(z.object({ type: z.string(), text: z.string().optional() }))])
  .nullish();

export function getContentText(content: unknown): string {
  const parsedContent = contentSchema.parse(content) ?? '';
  if (typeof parsedContent === 'string') return parsedContent;
  return parsedContent.map(part => (part.type === 'text' ? part.text : '')).join('');
}

/** Reasoning precedes the reply, so a later `<think>` is part of the reply and stays. */
export function removeReasoning(text: string): string {
  return text.replace(LEADING_REASONING, '');
}

/** Buffers `fragments` until the reply starts, because a tag can span several of them. */
export async function* skipReasoning(fragments: AsyncIterable<string>): AsyncGenerator<string> {
  let bufferedText = '';
  let hasReplyStarted = false;
  for await (const fragment of fragments) {
    if (hasReplyStarted) {
      yield fragment;
      continue;
    }
    bufferedText = removeReasoning(bufferedText + fragment);
    const prefix = bufferedText.slice(0, REASONING_START_TAG.length);
    hasReplyStarted = !REASONING_START_TAG.startsWith(prefix);
    if (hasReplyStarted) yield bufferedText;
  }
}
