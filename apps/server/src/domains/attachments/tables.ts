import { ATTACHMENT_KINDS, ATTACHMENT_PURPOSES } from '@wardroom/contracts/attachments';
import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../account/tables';
import { bytea, timestamptz } from '../../infrastructure/database/columns';

export const attachments = pgTable(
  'attachments',
  {
    id: uuid().primaryKey(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id),
    purpose: text({ enum: ATTACHMENT_PURPOSES }).notNull(),
    // Until `uploadedAt` is set, the columns that describe the file hold what the client declared.
    kind: text({ enum: ATTACHMENT_KINDS }).notNull(),
    encryptedName: bytea().notNull(),
    mime: text().notNull(),
    sizeBytes: integer().notNull(),
    width: integer(),
    height: integer(),
    durationSec: integer(),
    hasThumbnail: boolean().notNull().default(false),
    createdAt: timestamptz().notNull(),
    /** Set by the first request to the upload URL, which makes that URL single-use. */
    uploadStartedAt: timestamptz(),
    uploadedAt: timestamptz(),
    /** Null until a message, a profile or a receipt refers to the attachment. */
    attachedAt: timestamptz(),
  },
  table => [
    index().on(table.ownerId),
    index('attachments_unattached_index')
      .on(table.createdAt)
      .where(sql`attached_at IS NULL`),
  ],
);

export type AttachmentRow = typeof attachments.$inferSelect;
