import { ATTACHMENT_MAX_BYTES, type Attachment } from '@wardroom/contracts/attachments';
import { Duration } from 'luxon';
import { formatClockTime, formatDay } from '../i18n/format-time';
import { i18n } from '../i18n/i18n';
import { getFileExtension, shortenFileName } from './file-name';

const SIZE_UNITS = ['bytes', 'kilobytes', 'megabytes'] as const;
const MEGABYTE_PRECISION_BYTES = 100_000;

/** Decimal units, like the limit and the phones' own file managers. */
export function formatFileSize(sizeBytes: number): string {
  let size = sizeBytes;
  for (const unit of SIZE_UNITS) {
    const value = Number(size.toFixed(unit === 'megabytes' ? 1 : 0));
    if (value < 1000) return i18n.t(`attachments.size.${unit}`, { value });
    size /= 1000;
  }
  return i18n.t('attachments.size.gigabytes', { value: Number(size.toFixed(1)) });
}

/** Rounds a size over the limit up, so that it never reads as the limit itself. */
export function formatRejectedFileSize(sizeBytes: number): string {
  if (sizeBytes <= ATTACHMENT_MAX_BYTES) return formatFileSize(sizeBytes);
  return formatFileSize(Math.ceil(sizeBytes / MEGABYTE_PRECISION_BYTES) * MEGABYTE_PRECISION_BYTES);
}

/** A document's name. A photo or a video has only a generated one. */
export function getAttachmentLabel({ kind, name }: Pick<Attachment, 'kind' | 'name'>): string {
  return kind === 'document' ? shortenFileName(name) : i18n.t(`attachments.kinds.${kind}`);
}

export function formatDocumentDetails(name: string, sizeBytes: number): string {
  const extension = getFileExtension(name);
  const size = formatFileSize(sizeBytes);
  return extension ? `${size} · ${extension.toUpperCase()}` : size;
}

export function formatTransferredSize(fraction: number, sizeBytes: number): string {
  return i18n.t('attachments.transferred', {
    transferredSize: formatFileSize(fraction * sizeBytes),
    totalSize: formatFileSize(sizeBytes),
  });
}

export function formatProgress(fraction: number): string {
  return i18n.t('attachments.percent', { value: Math.round(fraction * 100) });
}

export function formatVideoDuration(durationSec: number): string {
  const duration = Duration.fromObject({ seconds: durationSec });
  return duration.toFormat(duration.as('hours') >= 1 ? 'h:mm:ss' : 'm:ss');
}

export function formatSentTime(timeMs: number, nowMs: number): string {
  return i18n.t('attachments.viewer.sentTime', {
    day: formatDay(timeMs, nowMs),
    time: formatClockTime(timeMs),
  });
}
