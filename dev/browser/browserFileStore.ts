import type { FileStore } from '@/adapters/fileStore';

const FILE_NAME_HEADER = 'X-File-Name';

const fileNameByUri = new Map<string, string>();

const getCacheName = (userId: string) => `conclave-files-${userId}`;

async function createObjectUri(response: Response): Promise<string> {
  const uri = URL.createObjectURL(await response.blob());
  fileNameByUri.set(uri, decodeURIComponent(response.headers.get(FILE_NAME_HEADER) ?? ''));
  return uri;
}

async function saveFile(uri: string): Promise<void> {
  Object.assign(document.createElement('a'), {
    href: uri,
    download: fileNameByUri.get(uri),
  }).click();
}

/** Keeps files in the Cache API. Opening or sharing one saves it as a browser download. */
export const browserFileStore: FileStore = {
  async findFile({ userId, key }) {
    const response = await caches.match(`/${key}`, { cacheName: getCacheName(userId) });
    return response && createObjectUri(response);
  },

  async downloadFile({ userId, key }, { url, fileName, headers, signal, onProgress }) {
    const response = await fetch(url, { headers, signal });
    if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}`);
    const blob = await response.blob();
    onProgress?.(blob.size);
    const storedResponse = new Response(blob, {
      headers: { [FILE_NAME_HEADER]: encodeURIComponent(fileName) },
    });
    await (await caches.open(getCacheName(userId))).put(`/${key}`, storedResponse.clone());
    return createObjectUri(storedResponse);
  },

  openFile: saveFile,
  shareFile: saveFile,
  prefetchImages: (urls, headers) =>
    Promise.allSettled(urls.map(async (url) => (await fetch(url, { headers })).blob())),
  deleteAccountFiles: async (userId) => void (await caches.delete(getCacheName(userId))),
};
