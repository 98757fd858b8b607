import { defineEndpoint } from '@wardroom/contracts/common';
import { eq } from 'drizzle-orm';
import { html } from 'hono/html';
import { z } from 'zod';
import type { Config } from '../../infrastructure/config/config';
import { computeKeyedHash, hashToken } from '../../infrastructure/encryption/tokens';
import { createPageRoute, type Page } from '../../infrastructure/http/page';
import type { Route } from '../../infrastructure/http/route';
import { broadcastDataChange } from '../../infrastructure/realtime/broadcast';
import type { ServerContext } from '../context';
import { users } from './tables';

const emailSwitchSchema = z.enum(['unreadEmailsEnabled', 'alertEmailsEnabled']);
type EmailSwitch = z.infer<typeof emailSwitchSchema>;

const EMAIL_TOPICS: Record<EmailSwitch, string> = {
  unreadEmailsEnabled: 'unread messages',
  alertEmailsEnabled: 'computer alerts',
};

interface EmailSubscription {
  userId: string;
  emailSwitch: EmailSwitch;
}

const getUnsubscribePageEndpoint = defineEndpoint({
  method: 'get',
  path: '/unsubscribe/{token}',
  summary: "Get the web page that an e-mail's unsubscribe link opens",
  isPublic: true,
  params: z.object({ token: z.string() }),
});

const unsubscribeEndpoint = defineEndpoint({
  ...getUnsubscribePageEndpoint,
  method: 'post',
  summary: 'Turn off one kind of e-mail, from the page or in one click as in RFC 8058',
});

const INVALID_LINK_PAGE: Page = {
  status: 404,
  heading: 'This link isn’t valid',
  content: html`<p>You can turn e-mails off in Wardroom, under Settings and Notifications.</p>`,
};

function createToken({ TOKEN_SECRET }: Config, { userId, emailSwitch }: EmailSubscription): string {
  const payload = `${userId}.${emailSwitch}`;
  return `${payload}.${computeKeyedHash(TOKEN_SECRET, 'unsubscribe', payload)}`;
}

function verifyToken(config: Config, token: string): EmailSubscription | null {
  const [userId = '', switchName] = token.split('.');
  const { data: emailSwitch } = emailSwitchSchema.safeParse(switchName);
  if (!emailSwitch) return null;
  const subscription = { userId, emailSwitch };
  // Comparing hashes keeps the comparison's duration from revealing the signature.
  return hashToken(token) === hashToken(createToken(config, subscription)) ? subscription : null;
}

export function getUnsubscribeUrl(
  config: Config,
  userId: string,
  emailSwitch: EmailSwitch,
): string {
  return `${config.PUBLIC_URL}/unsubscribe/${createToken(config, { userId, emailSwitch })}`;
}

/** Opening the link changes nothing, because mail scanners open links too. */
function renderConfirmation({ emailSwitch }: EmailSubscription): Page {
  return {
    heading: 'Unsubscribe?',
    content: html`
      <p>Wardroom will stop e-mailing you about ${EMAIL_TOPICS[emailSwitch]}.</p>
      <form method="post"><button>Unsubscribe</button></form>
    `,
  };
}

async function unsubscribeUser(
  { database }: ServerContext,
  { userId, emailSwitch }: EmailSubscription,
): Promise<Page> {
  await database
    .update(users)
    .set({ [emailSwitch]: false })
    .where(eq(users.id, userId));
  await broadcastDataChange(database, [userId], { type: 'account.updated' });
  return {
    heading: 'You’re unsubscribed',
    content: html`
      <p>Wardroom won’t e-mail you about ${EMAIL_TOPICS[emailSwitch]}.</p>
      <small>You can turn this back on in the app, under Settings and Notifications.</small>
    `,
  };
}

export function createUnsubscribeRoutes(context: ServerContext): Route[] {
  return [
    createPageRoute(getUnsubscribePageEndpoint, ({ params }) => {
      const subscription = verifyToken(context.config, params.token);
      return subscription ? renderConfirmation(subscription) : INVALID_LINK_PAGE;
    }),
    createPageRoute(unsubscribeEndpoint, ({ params }) => {
      const subscription = verifyToken(context.config, params.token);
      return subscription ? unsubscribeUser(context, subscription) : INVALID_LINK_PAGE;
    }),
  ];
}
