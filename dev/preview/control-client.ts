import { z } from 'zod';

export const controlStatusSchema = z.object({
  mails: z.array(z.object({ to: z.string(), subject: z.string(), text: z.string() })),
  provider: z.object({
    isDown: z.boolean(),
    linkInputs: z.array(z.record(z.string(), z.string())),
    computers: z.array(
      z.object({
        accountName: z.string(),
        computerName: z.string(),
        isRunning: z.boolean(),
        ignoresShutdown: z.boolean(),
        isBackingUp: z.boolean(),
      }),
    ),
  }),
});
export type ControlStatus = z.infer<typeof controlStatusSchema>;

/** Calls `dev/control-app.ts`: a POST when `body` is given, else a GET. */
export async function callControlApi(path: string, body?: unknown): Promise<unknown> {
  const response = await fetch(`/control${path}`, {
    method: body ? 'POST' : 'GET',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`control API ${path} returned status ${response.status}`);
  return response.json();
}
