import type { Files } from '@wardroom/mobile/src/native/files';
import type { SharedFile, ShareSheet } from '@wardroom/mobile/src/native/share-sheet';
import axios from 'axios';
import { network } from './network';

const CACHE_NAME = 'wardroom-files';

const http = axios.create({ adapter: network.httpAdapter, validateStatus: null });

function getCacheKey(path: string): string {
  return `${location.origin}/${path.split('/').map(encodeURIComponent).join('/')}`;
}

async function writeBlob(path: string, blob: Blob): Promise<void> {
  const cache = await caches.open(CACHE_NAME);
  await cache.put(
    getCacheKey(path),
    new Response(blob, { headers: { Date: new Date().toISOString() } }),
  );
}

async function readBlob(path: string): Promise<Blob | undefined> {
  const response = await caches.match(getCacheKey(path));
  return response?.blob();
}

export async function fetchBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

/** Stores files in the browser's Cache Storage. */
export const files: Files = {
  importFile: async (sourceUri, path) => writeBlob(path, await fetchBlob(sourceUri)),
  writeTextFile: (path, text) => writeBlob(path, new Blob([text])),
  async getFileUri(path) {
    const blob = await readBlob(path);
    return blob ? URL.createObjectURL(blob) : null;
  },
  async listFiles(directory) {
    const cache = await caches.open(CACHE_NAME);
    const requests = (await cache.keys()).filter(({ url }) =>
      url.startsWith(`${getCacheKey(directory)}/`),
    );
    return Promise.all(
      requests.map(async request => {
        const response = (await cache.match(request)) ?? new Response();
        return {
          path: decodeURIComponent(new URL(request.url).pathname.slice(1)),
          sizeBytes: (await response.blob()).size,
          modifiedAtMs: new Date(response.headers.get('Date') ?? 0).getTime(),
        };
      }),
    );
  },
  async readLastBytes(path, byteCount) {
    const blob = (await readBlob(path)) ?? new Blob();
    return [...new Uint8Array(await blob.slice(-byteCount).arrayBuffer())];
  },
  async deleteFile(path) {
    const cache = await caches.open(CACHE_NAME);
    for (const request of await cache.keys()) {
      if (`${request.url}/`.startsWith(`${getCacheKey(path)}/`)) await cache.delete(request);
    }
  },
  async deleteAllFiles() {
    await caches.delete(CACHE_NAME);
  },
  async uploadFile(url, path, { headers, signal, onProgress } = {}) {
    const { status, data } = await http.put<string>(url, await readBlob(path), {
      headers,
      signal,
      responseType: 'text',
      onUploadProgress: event => onProgress?.(event.progress ?? 0),
    });
    return { status, body: data };
  },
  async downloadFile(url, path, { headers, signal, onProgress } = {}) {
    const { status, data } = await http.get<Blob>(url, {
      headers,
      signal,
      responseType: 'blob',
      onDownloadProgress: event => onProgress?.(event.progress ?? 0),
    });
    if (status === 200) await writeBlob(path, data);
    return { status };
  },
};

async function saveToDownloads({ path, name }: SharedFile): Promise<void> {
  const href = await files.getFileUri(path);
  Object.assign(document.createElement('a'), { href, download: name }).click();
}

export const shareSheet: ShareSheet = {
  shareFile: saveToDownloads,
  shareText: text => navigator.clipboard.writeText(text),
  previewFile: saveToDownloads,
};
