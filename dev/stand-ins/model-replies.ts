import { z } from 'zod';

const ASSISTANT_REPLY = `I’m a **stand-in**, not an AI model, so I give this answer to every message.

To connect a model with an OpenAI-compatible endpoint, set these in \`.env\` and restart \`npm run dev\`:

- \`AI_BASE_URL\`
- \`AI_MODEL\`
- \`AI_API_KEY\`, if it needs one
- \`AI_ZERO_RETENTION_CONFIRMED=true\`, once you know that it keeps nothing

Until then, receipts are read on this computer with OCR.`;

const QUOTED_MESSAGE_COUNT = 3;

const taskInputSchema = z.object({
  task: z.enum(['summarize', 'draft_reply', 'translate', 'improve_draft']),
  draft: z.string().default(''),
  messages: z
    .array(z.object({ author: z.string(), isFromReader: z.boolean(), text: z.string() }))
    .default([]),
});
type TaskInput = z.infer<typeof taskInputSchema>;

/** Quotes the last statements, and the last question to the reader. */
function createSummary(messages: TaskInput['messages']): string {
  const question = messages.findLast(
    ({ isFromReader, text }) => !isFromReader && text.endsWith('?'),
  );
  const lines = messages
    .filter(message => message.text && message !== question)
    .slice(-QUOTED_MESSAGE_COUNT)
    .map(({ author, text }) => `- **${author}**: ${text}`);
  if (question) lines.push('', `> ${question.author} asks: ${question.text}`);
  return lines.join('\n');
}

function createTaskResult({ task, draft, messages }: TaskInput): string {
  switch (task) {
    case 'summarize':
      return createSummary(messages);
    case 'draft_reply':
      return 'Thanks, I’ll take a look and get back to you.';
    case 'translate':
      return `${messages[0]?.text}\n\n(The stand-in can’t translate.)`;
    case 'improve_draft':
      return draft.replace(/^./u, first => first.toUpperCase()).replace(/\p{L}$/u, '$&.');
  }
}

/** `content` is a question for the assistant, or the JSON input of a task in a conversation. */
export function createStandInReply(content: string): string {
  if (!content.startsWith('{"task":')) return ASSISTANT_REPLY;
  return createTaskResult(taskInputSchema.parse(JSON.parse(content)));
}
