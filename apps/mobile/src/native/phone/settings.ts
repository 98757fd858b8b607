import { z } from 'zod';

/** The content of `settings.json`, which `docs/phone-builds.md` describes. */
const settingsSchema = z.strictObject({
  serverUrl: z.string().regex(/^https:\/\/[^\s/]+$/, 'must be an https:// URL without a path'),
  debugServerUrl: z
    .string()
    .regex(/^https?:\/\/[^\s/]+$/, 'must be an http:// or https:// URL without a path')
    .nullable(),
  sentryDsn: z.string().startsWith('https://').nullable(),
  isAppleSignInEnabled: z.boolean(),
  googleWebClientId: z.string().min(1).nullable(),
});

export type Settings = z.infer<typeof settingsSchema>;

export function parseSettings(json: unknown): Settings {
  const result = settingsSchema.safeParse(json);
  if (!result.success) throw new Error(`Invalid settings.json:\n${z.prettifyError(result.error)}`);
  return result.data;
}
