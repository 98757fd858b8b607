import { hash } from 'node:crypto';
import { emailSchema } from '@wardroom/contracts/common';
import { users } from '@wardroom/server/domains/account/tables';
import { createAuthSession } from '@wardroom/server/domains/auth/sessions';
import type { RunningServer } from '@wardroom/server/server';
import { eq } from 'drizzle-orm';
import { Hono } from 'hono';
import { csrf } from 'hono/csrf';
import { z } from 'zod';
import { DEV_APPLE_CLIENT_ID } from './dev-config';
import { createProviderControlApi, getProviderStatus } from './fake-provider/control-api';
import type { FakeProvider } from './fake-provider/server';
import { createSignedInUser } from './signed-in-user';
import type { IdentityIssuer } from './stand-ins/identity-issuer';
import type { Mailbox } from './stand-ins/mailbox';

interface ControlDependencies {
  server: RunningServer;
  provider: FakeProvider;
  mailbox: Mailbox;
  identityIssuer: IdentityIssuer;
}

const RECENT_MAIL_COUNT = 4;
const IDENTITY_TOKEN_LIFETIME_SECONDS = 600;

const loginSchema = z.object({
  email: emailSchema,
  displayName: z.string().default(''),
  discoverable: z.boolean().default(false),
});

/** The API behind the preview's panel and the browser tests. It is separate from the product's server. */
export function createControlApp({
  server,
  provider,
  mailbox,
  identityIssuer,
}: ControlDependencies): Hono {
  const { context } = server;
  const app = new Hono();
  app.use(csrf());
  app.route('/provider', createProviderControlApi(provider));

  app.get('/status', http =>
    http.json({
      mails: mailbox.mails.slice(-RECENT_MAIL_COUNT).reverse(),
      provider: getProviderStatus(provider),
    }),
  );

  app.get('/mails/:recipient', http =>
    http.json(mailbox.getLastMail(http.req.param('recipient')) ?? null),
  );

  app.post('/logins', async http => {
    const fields = loginSchema.parse(await http.req.json());
    const [user] = await context.database.select().from(users).where(eq(users.email, fields.email));
    if (!user) return http.json((await createSignedInUser(server, fields)).signInResult);
    return http.json(
      await createAuthSession(context, user.id, { name: 'Browser preview', platform: 'ios' }),
    );
  });

  app.post('/identity-tokens', async http => {
    const { nonce } = z.object({ nonce: z.string() }).parse(await http.req.json());
    const issuedAtSeconds = Math.floor(Date.now() / 1000);
    const identityToken = await identityIssuer.signIdentityToken({
      iss: 'https://appleid.apple.com',
      aud: DEV_APPLE_CLIENT_ID,
      sub: 'preview-user',
      email: 'apple-user@example.com',
      email_verified: true,
      nonce: hash('sha256', nonce),
      iat: issuedAtSeconds,
      exp: issuedAtSeconds + IDENTITY_TOKEN_LIFETIME_SECONDS,
    });
    return http.json(identityToken);
  });

  return app;
}
