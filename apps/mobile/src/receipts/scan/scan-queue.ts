import type { Attachment } from '@wardroom/contracts/attachments';
import { SECOND_MS } from '@wardroom/contracts/common';
import {
  createReceiptEndpoint,
  PDF_RENDER_TIMEOUT_MS,
  readReceiptEndpoint,
  RECEIPT_READ_TIMEOUT_MS,
} from '@wardroom/contracts/receipts';
import pLimit from 'p-limit';
import { v4 as generateUuid } from 'uuid';
import { z } from 'zod';
import { hasErrorCode, type ApiErrorCode } from '../../api/api-error';
import { deleteLocalAttachment } from '../../attachments/attachment-cache';
import { uploadAttachment } from '../../attachments/upload-attachment';
import { readPreference, writePreference, type Preference } from '../../database/preferences';
import {
  localAttachmentSchema,
  storedAttachmentSchema,
  type LocalAttachment,
} from '../../database/stored-attachment';
import type { Services } from '../../services/services';
import { createStore } from '../../state/store';
import { deleteReceipt, findStoredReceipt, storeReceipt } from '../sync/receipt-store';
import { copyAttachment } from './copy-attachment';

/** A file on the phone, or a message's attachment that has not been copied yet. */
export type ScanFile = LocalAttachment | Attachment;

const storedScanSchema = z.object({
  receiptId: z.string(),
  /** Null when an existing receipt is read again. */
  file: z.union([localAttachmentSchema, storedAttachmentSchema]).nullable(),
  step: z.enum(['uploading', 'reading']),
});

/** The upload of a file, the creation of its receipt, and the model's read. */
export type Scan = z.infer<typeof storedScanSchema> & {
  /** Kept so that a retry does not upload the file again. */
  attachmentId?: string;
  /** From 0 to 1. */
  uploadProgress?: number;
  /** Why the scan stopped. Errors are not stored, so each launch tries every scan again. */
  error?: unknown;
};

export const STORED_SCANS: Preference<Scan[]> = {
  key: 'receipts.scans',
  schema: z.array(storedScanSchema),
  defaultValue: [],
};

const CONCURRENCY = 2;
const TIMEOUT_MARGIN_MS = 10 * SECOND_MS;

/** Uploads and reads receipts for as long as the user is signed in, whichever screen is open. */
export class ScanQueue {
  readonly scans = createStore<Scan[]>([]);
  private readonly limitUploads = pLimit(CONCURRENCY);
  private readonly limitReads = pLimit(CONCURRENCY);
  private readonly controllersById = new Map<string, AbortController>();
  private isConsentDeclined = false;

  constructor(private readonly services: Services) {}

  async resumeStoredScans(): Promise<void> {
    this.enqueueScans(await readPreference(this.services.database, STORED_SCANS));
  }

  /** The scans stay stored. */
  abortScans(): void {
    this.controllersById.forEach(controller => controller.abort());
  }

  /** Takes over a local `file` or copies a message's, and returns the id of its future receipt. */
  scanFile(file: ScanFile): string {
    const receiptId = generateUuid();
    this.enqueueScans([{ receiptId, file, step: 'uploading' }]);
    return receiptId;
  }

  /** Continues a stopped scan, or has the model read a receipt that has none. */
  retryScan(receiptId: string): void {
    const scan = this.findScan(receiptId);
    if (!scan) this.enqueueScans([{ receiptId, file: null, step: 'reading' }]);
    else if (scan.error) void this.runScan(scan);
  }

  retryScansWithError(...codes: ApiErrorCode[]): void {
    for (const scan of this.scans.getValue()) {
      if (hasErrorCode(scan.error, ...codes)) void this.runScan(scan);
    }
  }

  /** Leaves the receipts of the current scans unread, including those that are still uploading. */
  declineConsent(): void {
    this.isConsentDeclined = true;
    for (const { receiptId, error } of this.scans.getValue()) {
      if (hasErrorCode(error, 'ai_consent_required')) this.removeScan(receiptId);
    }
  }

  /** Aborts the scan and deletes its file. A receipt that it has already created stays. */
  removeScan(receiptId: string): void {
    const { services } = this;
    const file = this.findScan(receiptId)?.file;
    this.controllersById.get(receiptId)?.abort();
    this.controllersById.delete(receiptId);
    this.scans.setValue(this.scans.getValue().filter(scan => scan.receiptId !== receiptId));
    this.storeScans();
    if (file && 'localId' in file)
      deleteLocalAttachment(services, file).catch(services.capabilities.reportError);
  }

  private findScan(receiptId: string): Scan | undefined {
    return this.scans.getValue().find(scan => scan.receiptId === receiptId);
  }

  private enqueueScans(scans: Scan[]): void {
    this.isConsentDeclined = false;
    this.scans.setValue([...this.scans.getValue(), ...scans]);
    this.storeScans();
    for (const scan of scans) void this.runScan(scan);
  }

  private updateScan(receiptId: string, update: Partial<Scan>): void {
    this.scans.setValue(
      this.scans
        .getValue()
        .map(scan => (scan.receiptId === receiptId ? { ...scan, ...update } : scan)),
    );
  }

  private storeScans(): void {
    const { database, capabilities } = this.services;
    const storedScans = STORED_SCANS.schema.parse(this.scans.getValue());
    writePreference(database, STORED_SCANS, storedScans).catch(capabilities.reportError);
  }

  private async runScan(scan: Scan): Promise<void> {
    const { receiptId, file } = scan;
    const controller = new AbortController();
    const { signal } = controller;
    this.controllersById.set(receiptId, controller);
    this.updateScan(receiptId, { error: undefined });
    try {
      if (file && scan.step === 'uploading') {
        await this.limitUploads(() => this.createReceipt(scan, file, signal));
      }
      await this.limitReads(() => this.readReceipt(receiptId, signal));
      if (!signal.aborted) this.removeScan(receiptId);
    } catch (error) {
      const isDeclined = this.isConsentDeclined && hasErrorCode(error, 'ai_consent_required');
      if (isDeclined) return this.removeScan(receiptId);
      // The server purges an upload that has had no receipt for a day.
      if (hasErrorCode(error, 'not_found')) this.updateScan(receiptId, { attachmentId: undefined });
      this.updateScan(receiptId, { error });
    }
  }

  private async ensureLocalFile(
    receiptId: string,
    file: ScanFile,
    signal: AbortSignal,
  ): Promise<LocalAttachment> {
    if ('localId' in file) return file;
    const copy = await copyAttachment(this.services, file, signal);
    this.updateScan(receiptId, { file: copy });
    this.storeScans();
    return copy;
  }

  private async uploadFile(
    receiptId: string,
    file: ScanFile,
    signal: AbortSignal,
  ): Promise<string> {
    const localFile = await this.ensureLocalFile(receiptId, file, signal);
    const { id: attachmentId } = await uploadAttachment(this.services, localFile, {
      purpose: 'receipt',
      signal,
      onProgress: uploadProgress => this.updateScan(receiptId, { uploadProgress }),
    });
    this.updateScan(receiptId, { attachmentId, uploadProgress: 1 });
    return attachmentId;
  }

  private async createReceipt(scan: Scan, file: ScanFile, signal: AbortSignal): Promise<void> {
    const { services } = this;
    const { receiptId: id } = scan;
    const attachmentId = scan.attachmentId ?? (await this.uploadFile(id, file, signal));
    const body =
      file.kind === 'image' ? { id, imageId: attachmentId } : { id, documentId: attachmentId };
    // The server renders one of a user's PDFs at a time. An abort could not recall the request.
    const timeoutMs = CONCURRENCY * PDF_RENDER_TIMEOUT_MS + TIMEOUT_MARGIN_MS;
    const receipt = await services.api.request(createReceiptEndpoint, { body }, { timeoutMs });
    const isDiscarded = !this.findScan(id);
    if (isDiscarded) await deleteReceipt(services, id);
    if (signal.aborted) return;
    await storeReceipt(services, receipt);
    this.updateScan(id, { step: 'reading' });
    this.storeScans();
  }

  private async readReceipt(receiptId: string, signal: AbortSignal): Promise<void> {
    const { services } = this;
    const state = (await findStoredReceipt(services, receiptId))?.state;
    if (state !== 'uploading' && state !== 'failed') return;
    const options = { signal, timeoutMs: RECEIPT_READ_TIMEOUT_MS + TIMEOUT_MARGIN_MS };
    const receipt = await services.api.request(
      readReceiptEndpoint,
      { params: { receiptId } },
      options,
    );
    await storeReceipt(services, receipt);
  }
}
