const ASSISTANT_REPLY = `I’m a **stand-in**, not an AI model, so I give this answer to every message.

To connect a model with an OpenAI-compatible endpoint, set these in \`.env\` and restart \`npm run dev\`:

- \`AI_BASE_URL\`
- \`AI_MODEL\`
- \`AI_API_KEY\`, if it needs one
- \`AI_ZERO_RETENTION_CONFIRMED=true\`, once you know that it keeps nothing

Until then, receipts are read on this computer with OCR.`;

export function createStandInReply(_content: string): string {
  return ASSISTANT_REPLY;
}
