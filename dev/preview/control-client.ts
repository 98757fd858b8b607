import { z } from 'zod';

export const controlStatusSchema = z.object({
  mails: z.array(z.object({ to: z.string(), subject: z.string(), text: z.string() })),
  provider: z.object({ url: z.string(), token: z.string(), isDown: z.boolean() }),
});
export type ControlStatus = z.infer<typeof controlStatusSchema>;

/** Calls `dev/control-app.ts`: a POST when `body` is given, else a GET. */
export async function callControlApi(path: string, body?: unknown): Promise<unknown> {
  const response = await fetch(`/control${path}`, {
    method: body ? 'POST' : 'GET',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`control API ${path} answered ${response.status}`);
  return response.json();
}
