import { eq, or } from 'drizzle-orm';
import type { ServerContext } from '../context';
import type { Executor } from '../../infrastructure/database/connection';
import type { ExportEntry, UserDataHandler } from '../domain-module';
import { findBio } from './bios';
import { listBlockedUsers } from './blocks';
import { listContacts, notifyContactsUpdated } from './contacts';
import { decryptReportTexts } from './reports';
import { selectChatRequests } from './requests/list-requests';
import { bios, blocks, chatRequests, contactLinks, reports } from './tables';

async function notifyProfileChanged(transaction: Executor, userId: string): Promise<void> {
  const contactIds = (await listContacts(transaction, userId)).map(contact => contact.id);
  await notifyContactsUpdated(transaction, contactIds);
}

async function detachUser(transaction: Executor, userId: string): Promise<void> {
  await transaction.delete(bios).where(eq(bios.userId, userId));
  await transaction.delete(contactLinks).where(eq(contactLinks.userId, userId));
  const deletedRequests = await transaction
    .delete(chatRequests)
    .where(or(eq(chatRequests.fromId, userId), eq(chatRequests.toId, userId)))
    .returning();
  const deletedBlocks = await transaction
    .delete(blocks)
    .where(or(eq(blocks.blockerId, userId), eq(blocks.blockedId, userId)))
    .returning();
  await transaction
    .delete(reports)
    .where(or(eq(reports.reporterId, userId), eq(reports.reportedId, userId)));
  const affectedUserIds = new Set([
    ...deletedRequests.flatMap(request => [request.fromId, request.toId]),
    ...deletedBlocks.map(block => block.blockerId),
  ]);
  await notifyContactsUpdated(transaction, [...affectedUserIds]);
}

/** Holds no request state, and nothing about who blocked or reported the user. */
async function exportUser(context: ServerContext, userId: string): Promise<ExportEntry[]> {
  const { database, keyring } = context;
  const sentReports = await database.select().from(reports).where(eq(reports.reporterId, userId));
  const json = {
    bio: (await findBio(context, userId)) ?? null,
    hasContactLink: (await database.$count(contactLinks, eq(contactLinks.userId, userId))) > 0,
    contacts: await listContacts(database, userId),
    incomingRequests: await selectChatRequests(context, userId, 'incoming'),
    outgoingRequests: await selectChatRequests(context, userId, 'outgoing'),
    blockedPeople: await listBlockedUsers(database, userId),
    reports: sentReports.map(report => ({
      reportedId: report.reportedId,
      reason: report.reason,
      ...decryptReportTexts(keyring, report),
      createdAt: report.createdAt,
    })),
  };
  return [{ path: 'contacts.json', json }];
}

export function createDiscoveryUserDataHandler(context: ServerContext): UserDataHandler {
  return { notifyProfileChanged, detachUser, exportUser: userId => exportUser(context, userId) };
}
