import { isProxmoxToken } from '@wardroom/contracts/computers';
import { and, eq } from 'drizzle-orm';
import { z } from 'zod';
import { recordAuditEvent } from '../../../infrastructure/audit/audit-log';
import type { Executor } from '../../../infrastructure/database/connection';
import { matchAnyId, getFirstRow } from '../../../infrastructure/database/rows';
import { enqueueJob } from '../../../infrastructure/jobs/jobs';
import { renderMail } from '../../../infrastructure/mail/layout';
import { users } from '../../account/tables';
import type { ServerContext } from '../../context';
import { teams } from '../../teams/tables';
import { raiseAlert } from '../alerts/raise-alert';
import { resolveLinkAlerts } from '../alerts/resolve-alerts';
import { notifyComputersChanged } from '../events';
import { markLinkFailing, updateLink } from '../link-rows';
import { providerLinks, type ProviderLinkRow } from '../tables';
import { dropCredentials, readCredentials } from './provider-cache';

const mailSchema = z.object({
  to: z.string(),
  isOwner: z.boolean(),
  teamName: z.string(),
  linkNames: z.array(z.string()),
});

export const secretDestroyedMailJob = {
  name: 'send_secret_destroyed_mail',
  payloadSchema: mailSchema,
};

/** A failure is not retried, so that no job keeps the address of a deleted account. */
export async function sendSecretDestroyedMail(
  { mailer, logger }: ServerContext,
  { to, isOwner, teamName, linkNames }: z.infer<typeof mailSchema>,
): Promise<void> {
  const names = new Intl.ListFormat('en').format(linkNames);
  const content = isOwner
    ? {
        heading: 'Enter new provider credentials',
        paragraphs: [
          `The person who linked ${names} is no longer in ${teamName}, so Wardroom deleted their credentials.`,
          'The computers keep their history, but no one can monitor or control them until you enter new credentials under Computers, Provider accounts.',
        ],
      }
    : {
        heading: 'Your provider credentials were deleted',
        paragraphs: [
          `You are no longer in ${teamName}, so Wardroom deleted the credentials that you entered for ${names}.`,
          'They still work at the provider until you revoke them there.',
        ],
      };
  const mail = await renderMail({ to, subject: `${teamName}: ${content.heading}`, ...content });
  await mailer
    .sendMail(mail)
    .catch((error: unknown) => logger.error({ error }, 'mail delivery failed'));
}

/** Raises an alert for each link, and e-mails the former member and the owner. */
export async function reportDestroyedSecrets(
  context: ServerContext,
  transaction: Executor,
  { teamId, userId }: { teamId: string; userId: string },
  links: ProviderLinkRow[],
): Promise<void> {
  for (const { id: linkId } of links) {
    // This failure cannot pass by itself, so its alert does not wait, and replaces an earlier one.
    await resolveLinkAlerts(transaction, linkId, context.clock.now());
    await raiseAlert(context, transaction, { teamId, linkId, kind: 'link_failing' });
  }
  await notifyComputersChanged(transaction, teamId);

  const team = await transaction.select().from(teams).where(eq(teams.id, teamId)).then(getFirstRow);
  const recipients = await transaction
    .select({ id: users.id, email: users.email })
    .from(users)
    .where(matchAnyId(users.id, [userId, team.ownerId]));
  for (const { id, email } of recipients) {
    if (!email) continue;
    await enqueueJob(transaction, secretDestroyedMailJob, {
      to: email,
      isOwner: id === team.ownerId,
      teamName: team.name,
      linkNames: links.map(link => link.name),
    });
  }
}

/** Fails the links whose secret a former member entered, and resolves to them. */
export async function destroyMemberSecrets(
  context: ServerContext,
  transaction: Executor,
  { teamId, userId, actorId }: { teamId: string; userId: string; actorId: string },
): Promise<ProviderLinkRow[]> {
  const links = await transaction
    .select()
    .from(providerLinks)
    .where(and(eq(providerLinks.teamId, teamId), eq(providerLinks.tokenOwnerId, userId)))
    .for('no key update');
  const now = context.clock.now();
  for (const link of links) {
    await markLinkFailing(transaction, link, { reason: 'token_rejected' }, now);
    await updateLink(transaction, link.id, {
      accessKeyId: null,
      encryptedToken: null,
      tokenOwnerId: null,
      credentialsVersion: link.credentialsVersion + 1,
      failureAlertAt: null,
      isRefreshRequested: false,
      nextPollAt: null,
      nextReadAt: null,
    });
    await dropCredentials(transaction, link);
    await recordAuditEvent(transaction, {
      action: 'provider_link.secret_destroyed',
      actorId,
      subjectId: link.id,
      teamId,
      createdAt: now,
    });
  }
  return links;
}

/** In 1.0.0 the token's form selected the adapter, and a migration cannot decrypt the token. */
export async function assignUpgradedLinkKinds({ database, keyring }: ServerContext): Promise<void> {
  const isUpgraded = eq(providerLinks.credentialsVersion, 0);
  for (const link of await database.select().from(providerLinks).where(isUpgraded)) {
    const token = readCredentials(keyring, link)?.token ?? '';
    await database
      .update(providerLinks)
      .set({ kind: isProxmoxToken(token) ? 'proxmox' : 'wardroom', credentialsVersion: 1 })
      .where(and(eq(providerLinks.id, link.id), isUpgraded));
  }
}
