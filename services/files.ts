import { queryOptions, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import type { DownloadRequest } from '@/adapters/fileStore';
import { getAdapters } from '@/adapters/registry';
import { getApiUrl, getAuthorizationHeaders } from '@/api/client';
import type { ApiSchema } from '@/api/types';
import { getCredentials } from '@/store/credentials';
import { createFileName } from '@/utils/files';
import { showToast } from '@/utils/toast';

const DOWNLOAD_FAILURE_MESSAGE = 'Check your connection and try again.';

/** `path` is relative to the API's address, and identifies the stored copy. */
function getFileLocation(path: string) {
  return {
    userId: getCredentials()?.userId ?? 'signed-out',
    key: path.replace(/\W+/g, '-').slice(1, 160),
  };
}

async function downloadFile(
  path: string,
  request: Omit<DownloadRequest, 'url' | 'headers'>,
): Promise<string> {
  const { fileStore } = getAdapters();
  const location = getFileLocation(path);
  const uri = await fileStore.downloadFile(location, {
    ...request,
    url: getApiUrl(path),
    headers: getAuthorizationHeaders(),
  });
  if (getCredentials()?.userId === location.userId) return uri;
  await fileStore.deleteAccountFiles(location.userId);
  throw new Error(`User ${location.userId} signed out during the download of ${path}`);
}

const findFile = (path: string) => getAdapters().fileStore.findFile(getFileLocation(path));

/** The local URI of an image that is downloaded once and kept. A media URL's content never changes. */
export function getOfflineImageQuery(url: string) {
  return queryOptions({
    queryKey: ['offlineImage', url],
    queryFn: async () => (await findFile(url)) ?? downloadFile(url, { fileName: 'image.webp' }),
    networkMode: 'offlineFirst',
    staleTime: Infinity,
  });
}

/** Opens a document in the system viewer, and downloads it first unless it is already stored. */
export function useDocumentFile({ title, fileUrl, mimeType, sizeBytes }: ApiSchema<'Document'>) {
  const queryClient = useQueryClient();
  const [progress, setProgress] = useState(0);
  const controllerRef = useRef<AbortController>(undefined);
  const queryKey = ['documentFile', fileUrl];
  const storedUri = useQuery({
    queryKey,
    queryFn: async () => (await findFile(fileUrl)) ?? null,
    networkMode: 'always',
  }).data;

  function openFile(uri: string) {
    getAdapters()
      .fileStore.openFile(uri, mimeType)
      .catch(() =>
        showToast('error', "This file can't be opened", 'No app on this phone handles it.'),
      );
  }

  const download = useMutation({
    mutationFn(signal: AbortSignal) {
      setProgress(0);
      const onProgress = (bytesWritten: number) => setProgress(bytesWritten / sizeBytes);
      return downloadFile(fileUrl, {
        fileName: createFileName(title, mimeType),
        signal,
        onProgress,
      });
    },
    onSuccess: (uri) => queryClient.setQueryData(queryKey, uri),
    onError: (_error, signal) =>
      signal.aborted || showToast('error', `${title} didn't download`, DOWNLOAD_FAILURE_MESSAGE),
    meta: { hasInlineError: true },
  });

  return {
    isStored: !!storedUri,
    isDownloading: download.isPending,
    progress,
    cancelDownload: () => controllerRef.current?.abort(),
    openDocument() {
      if (storedUri) return openFile(storedUri);
      controllerRef.current = new AbortController();
      // Passed here so that the viewer does not open after the member has left the screen.
      download.mutate(controllerRef.current.signal, { onSuccess: openFile });
    },
  };
}

interface SharedDownload {
  /** An API route that returns a file, with its query string. */
  path: string;
  title: string;
  mimeType: string;
}

/** Downloads a file that the server generates and opens the share sheet. */
export function useShareDownload() {
  return useMutation({
    async mutationFn({ path, title, mimeType }: SharedDownload) {
      const uri = await downloadFile(path, { fileName: createFileName(title, mimeType) });
      await getAdapters().fileStore.shareFile(uri, mimeType);
    },
    onError: (_error, { title }) =>
      showToast('error', `${title} couldn't be shared`, DOWNLOAD_FAILURE_MESSAGE),
    meta: { hasInlineError: true },
  });
}
