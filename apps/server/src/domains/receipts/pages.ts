import { buffer } from 'node:stream/consumers';
import { IMAGE_MAX_EDGE_PX, IMAGE_MIME } from '@wardroom/contracts/attachments';
import sharp from 'sharp';
import { createFairQueue } from '../../infrastructure/jobs/fair-queue';
import { openAttachmentStream } from '../attachments/attachments';
import type { AttachmentRow } from '../attachments/tables';
import { enqueueImageTask } from '../attachments/uploads/image-queue';
import { JPEG_QUALITY, type EncodedImage } from '../attachments/uploads/images';
import { storeRenderedImage } from '../attachments/uploads/uploads';
import type { ServerContext } from '../context';
import { renderPdf } from './pdf';

/** Several lines of print, so that a line that one page cuts is whole on the other. */
const MIN_OVERLAP_PX = 200;

/** Apart from the image queue, so that slow PDFs delay no photo. */
const enqueuePdfTask = createFairQueue(2);

/** Splits a JPEG that is higher than `IMAGE_MAX_EDGE_PX` into overlapping pages of equal height. */
async function splitIntoPages(jpeg: Buffer): Promise<EncodedImage[]> {
  const { width, height: totalHeight } = await sharp(jpeg).metadata();
  const pageCount = Math.ceil(
    (totalHeight - MIN_OVERLAP_PX) / (IMAGE_MAX_EDGE_PX - MIN_OVERLAP_PX),
  );
  if (pageCount <= 1) return [{ bytes: jpeg, mime: IMAGE_MIME, width, height: totalHeight }];

  const stepPx = Math.ceil((totalHeight - MIN_OVERLAP_PX) / pageCount);
  const height = stepPx + MIN_OVERLAP_PX;
  const pages: EncodedImage[] = [];
  for (let index = 0; index < pageCount; index++) {
    const top = Math.min(index * stepPx, totalHeight - height);
    const bytes = await sharp(jpeg)
      .extract({ left: 0, top, width, height })
      .jpeg({ quality: JPEG_QUALITY })
      .toBuffer();
    pages.push({ bytes, mime: IMAGE_MIME, width, height });
  }
  return pages;
}

function renderPages(
  context: ServerContext,
  { id, ownerId, kind }: AttachmentRow,
): Promise<EncodedImage[]> {
  if (kind === 'image') {
    return enqueueImageTask(ownerId, async () =>
      splitIntoPages(await buffer(openAttachmentStream(context, id))),
    );
  }
  return enqueuePdfTask(ownerId, async () => {
    const jpegs = await renderPdf(openAttachmentStream(context, id));
    return (await Promise.all(jpegs.map(splitIntoPages))).flat();
  });
}

/** Resolves to the attachment ids of an upload's pages. New ones are purged unless they are claimed. */
export async function storePages(
  context: ServerContext,
  original: AttachmentRow,
): Promise<string[]> {
  if (original.height !== null && original.height <= IMAGE_MAX_EDGE_PX) return [original.id];
  const pageIds: string[] = [];
  for (const page of await renderPages(context, original)) {
    const file = { purpose: 'receipt', name: `page-${pageIds.length + 1}.jpg` } as const;
    pageIds.push(await storeRenderedImage(context, original.ownerId, file, page));
  }
  return pageIds;
}
