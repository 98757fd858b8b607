import type { PgColumn } from 'drizzle-orm/pg-core';
import { attachments } from '../../domains/attachments/tables';
import { messages } from '../../domains/chat/tables';
import { providerLinks } from '../../domains/computers/tables';
import { chatRequests, reports } from '../../domains/discovery/tables';

export interface EncryptedColumn {
  /** Holds the output of `encryptText`. */
  valueColumn: PgColumn;
  /** A unique UUID column, whose value is the `associatedData` of the encryption. */
  idColumn: PgColumn;
}

/** A test fails when the schema has a `bytea` column that is missing here. */
export const ENCRYPTED_COLUMNS: EncryptedColumn[] = [
  { valueColumn: attachments.encryptedName, idColumn: attachments.id },
  { valueColumn: chatRequests.encryptedNote, idColumn: chatRequests.id },
  { valueColumn: messages.encryptedBody, idColumn: messages.id },
  { valueColumn: providerLinks.encryptedToken, idColumn: providerLinks.id },
  { valueColumn: reports.encryptedComment, idColumn: reports.id },
];
