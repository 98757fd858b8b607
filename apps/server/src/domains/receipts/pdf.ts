import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { constants, getPriority, setPriority } from 'node:os';
import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { fileURLToPath } from 'node:url';
import { deserialize } from 'node:v8';
import {
  IMAGE_MAX_EDGE_PX,
  LONG_IMAGE_MAX_SIZE_PX,
  LONG_IMAGE_MIN_ASPECT_RATIO,
} from '@wardroom/contracts/attachments';
import { PDF_MAX_PAGE_COUNT, PDF_RENDER_TIMEOUT_MS } from '@wardroom/contracts/receipts';
import { z } from 'zod';
import { AppError } from '../../infrastructure/app-error';
import { JPEG_QUALITY } from '../attachments/uploads/images';

const MEMORY_LIMIT_BYTES = 512 * 1024 * 1024;
const WASM_PAGE_BYTES = 64 * 1024;

const RENDER_OPTIONS = {
  maxPageCount: PDF_MAX_PAGE_COUNT,
  maxEdgePx: IMAGE_MAX_EDGE_PX,
  longPageSizePx: {
    ...LONG_IMAGE_MAX_SIZE_PX,
    width: IMAGE_MAX_EDGE_PX / LONG_IMAGE_MIN_ASPECT_RATIO,
  },
  jpegQuality: JPEG_QUALITY,
};
export type RenderOptions = typeof RENDER_OPTIONS;

const RENDERER_ARGUMENTS = [
  `--wasm-max-mem-pages=${MEMORY_LIMIT_BYTES / WASM_PAGE_BYTES}`,
  fileURLToPath(new URL('./pdf-renderer.js', import.meta.url)),
  JSON.stringify(RENDER_OPTIONS),
];

const ERROR_MESSAGES = {
  pdf_password_protected: 'the PDF is protected by a password',
  pdf_unreadable: 'the document is damaged or is not a PDF',
  pdf_too_many_pages: `the PDF has more than ${PDF_MAX_PAGE_COUNT} pages`,
  pdf_too_complex: `rendering the PDF exceeded ${PDF_RENDER_TIMEOUT_MS} ms or ${MEMORY_LIMIT_BYTES} bytes`,
};

const renderResultSchema = z.union([
  z.object({ jpegs: z.array(z.instanceof(Buffer)) }),
  z.object({
    errorCode: z.enum([
      'pdf_password_protected',
      'pdf_unreadable',
      'pdf_too_many_pages',
      'pdf_too_complex',
    ]),
    pageCount: z.int().optional(),
  }),
]);
export type RenderResult = z.infer<typeof renderResultSchema>;

/** A process, because a worker thread's `resourceLimits` do not cover WebAssembly memory. */
async function runRenderer(pdf: Readable, signal: AbortSignal): Promise<RenderResult> {
  const renderer = spawn(process.execPath, RENDERER_ARGUMENTS, {
    // It parses untrusted input, so it gets none of the server's secrets.
    env: {},
    stdio: ['pipe', 'pipe', 'ignore'],
    signal,
    killSignal: 'SIGKILL',
  });
  // Requests get the CPU first. An unprivileged process cannot raise a priority.
  const priority = Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL);
  if (renderer.pid) setPriority(renderer.pid, priority);
  const [output] = await Promise.all([
    buffer(renderer.stdout),
    pipeline(pdf, renderer.stdin),
    once(renderer, 'close'),
  ]);
  // The kernel sends SIGKILL when the machine runs out of memory.
  if (renderer.signalCode === 'SIGKILL') return { errorCode: 'pdf_too_complex' };
  if (renderer.exitCode !== 0) {
    throw new Error(`PDF renderer exited with ${renderer.exitCode ?? renderer.signalCode}`);
  }
  return renderResultSchema.parse(deserialize(output));
}

/** Resolves to a JPEG of each page. */
export async function renderPdf(pdf: Readable): Promise<Buffer[]> {
  const signal = AbortSignal.timeout(PDF_RENDER_TIMEOUT_MS);
  const result = await runRenderer(pdf, signal).catch((error: unknown): RenderResult => {
    if (signal.aborted) return { errorCode: 'pdf_too_complex' };
    throw error;
  });
  if ('jpegs' in result) return result.jpegs;
  const { errorCode, pageCount } = result;
  const details = pageCount ? { pageCount, maxPageCount: PDF_MAX_PAGE_COUNT } : undefined;
  throw new AppError(errorCode, ERROR_MESSAGES[errorCode], details);
}
