import { Readable } from 'node:stream';
import { HOUR_MS } from '@wardroom/contracts/common';
import {
  createReceiptsCsv,
  isConfirmed,
  RECEIPT_EXPORTS_PER_HOUR,
  type ConfirmedReceipt,
  type DateRange,
} from '@wardroom/contracts/receipts';
import { and, eq, gt } from 'drizzle-orm';
import { recordAuditEvent } from '../../infrastructure/audit/audit-log';
import { createResponseStream } from '../../infrastructure/http/response-stream';
import type { HttpContext } from '../../infrastructure/http/route';
import { enforceRateLimit } from '../../infrastructure/rate-limits/rate-limits';
import { calculateZipSize, createZipStream } from '../account/zip-archive';
import { openAttachmentStream } from '../attachments/attachments';
import { formatContentDisposition, sanitizeFileName } from '../attachments/file-names';
import { attachments } from '../attachments/tables';
import type { ServerContext } from '../context';
import { decryptReceipt } from './rows';
import { receipts, type ReceiptRow } from './tables';

const BATCH_SIZE = 500;
/** At four bytes each, a name stays within the 255 bytes that file systems allow. */
const MERCHANT_MAX_CHARACTERS = 50;

type ExportedReceipt = ConfirmedReceipt & { originalId: string; sizeBytes: number };

interface ArchiveEntry {
  path: string;
  sizeBytes: number;
  openStream: () => Readable;
}

/** Oldest first. The dates are encrypted, so it reads all of the owner's receipts, in batches. */
async function listExportedReceipts(
  { database, keyring }: ServerContext,
  ownerId: string,
  { from, to }: DateRange,
): Promise<ExportedReceipt[]> {
  // A receipt that changes meanwhile is read again, and replaces its earlier version.
  const receiptsById = new Map<string, ExportedReceipt>();
  let lastSequence: number | undefined = 0;
  while (lastSequence !== undefined) {
    const batch: { row: ReceiptRow; sizeBytes: number }[] = await database
      .select({ row: receipts, sizeBytes: attachments.sizeBytes })
      .from(receipts)
      .innerJoin(attachments, eq(attachments.id, receipts.originalId))
      .where(and(eq(receipts.ownerId, ownerId), gt(receipts.sequence, lastSequence)))
      .orderBy(receipts.sequence)
      .limit(BATCH_SIZE);
    for (const { row, sizeBytes } of batch) {
      const receipt = decryptReceipt(keyring, row);
      if (!isConfirmed(receipt) || receipt.date < from || receipt.date > to) continue;
      receiptsById.set(row.id, { ...receipt, originalId: row.originalId, sizeBytes });
    }
    lastSequence = batch[BATCH_SIZE - 1]?.row.sequence;
  }
  return [...receiptsById.values()].sort(
    (first, second) =>
      first.date.localeCompare(second.date) || first.createdAt.localeCompare(second.createdAt),
  );
}

/** Numbers a repeated name. It ignores case and Unicode composition, as macOS does. */
function reserveUniqueName(name: string, useCountsByName: Map<string, number>): string {
  const key = name.normalize().toLowerCase();
  const useCount = (useCountsByName.get(key) ?? 0) + 1;
  useCountsByName.set(key, useCount);
  return useCount === 1 ? name : reserveUniqueName(`${name} (${useCount})`, useCountsByName);
}

function createArchiveEntries(
  context: ServerContext,
  exportedReceipts: ExportedReceipt[],
): ArchiveEntry[] {
  const useCountsByName = new Map<string, number>();
  const originals = exportedReceipts.map(
    ({ date, merchant, documentId, originalId, sizeBytes }) => {
      const title = [...(merchant ?? 'Receipt')].slice(0, MERCHANT_MAX_CHARACTERS).join('');
      const name = reserveUniqueName(`${date} ${sanitizeFileName(title)}`, useCountsByName);
      return {
        path: `originals/${name}.${documentId ? 'pdf' : 'jpg'}`,
        sizeBytes,
        openStream: () => openAttachmentStream(context, originalId),
      };
    },
  );
  const filePaths = originals.map(entry => entry.path);
  const csv = Buffer.from(createReceiptsCsv(exportedReceipts, filePaths));
  return [
    { path: 'receipts.csv', sizeBytes: csv.length, openStream: () => Readable.from(csv) },
    ...originals,
  ];
}

export async function exportReceipts(
  context: ServerContext,
  http: HttpContext,
  ownerId: string,
  range: DateRange,
): Promise<Response> {
  const { database, clock, logger } = context;
  const limit = {
    key: `receipt-exports:${ownerId}`,
    maxCount: RECEIPT_EXPORTS_PER_HOUR,
    windowMs: HOUR_MS,
  };
  await enforceRateLimit(database, limit, clock.now());
  const entries = createArchiveEntries(
    context,
    await listExportedReceipts(context, ownerId, range),
  );
  await recordAuditEvent(database, {
    action: 'receipts.exported',
    actorId: ownerId,
    subjectId: ownerId,
    createdAt: clock.now(),
  });

  const archive = createResponseStream(
    http,
    () => createZipStream(entries),
    error => logger.warn({ error }, 'receipt export interrupted'),
  );
  // It gives the client its progress, and makes a truncated response an error.
  http.header('Content-Length', calculateZipSize(entries)?.toString());
  return http.body(archive, 200, {
    'Content-Type': 'application/zip',
    'Content-Disposition': formatContentDisposition(
      'attachment',
      `receipts-${range.from}-to-${range.to}.zip`,
    ),
  });
}
