import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import type { LocalFile } from '@/adapters/filePicker';
import { getAdapters } from '@/adapters/registry';
import { requestApi } from '@/api/client';
import type { ApiSchema } from '@/api/types';

export const UPLOAD_TIMEOUT_MS = 120_000;
const UPLOAD_MUTATION_KEY = ['upload'];

export async function createUploadBody(
  file: LocalFile,
  fields: Record<string, string | undefined> = {},
): Promise<FormData> {
  const body = new FormData();
  for (const [name, value] of Object.entries(fields)) if (value) body.append(name, value);
  body.append('file', await getAdapters().filePicker.createUploadPart(file));
  return body;
}

/** After a failure, `variables` still holds the file, so the caller can offer a retry. */
export function useMediaUpload(purpose: ApiSchema<'MediaPurpose'>, eventId?: string) {
  const [progress, setProgress] = useState(0);
  const upload = useMutation({
    mutationKey: UPLOAD_MUTATION_KEY,
    onMutate: () => setProgress(0),
    mutationFn: async (file: LocalFile) =>
      requestApi('post', '/media', {
        body: await createUploadBody(file, { purpose, eventId }),
        timeout: UPLOAD_TIMEOUT_MS,
        onUploadProgress: (event) => setProgress(event.progress ?? 0),
      }),
    meta: { hasInlineError: true },
  });
  return { ...upload, progress };
}

export function useIsUploading(): boolean {
  return useIsMutating({ mutationKey: UPLOAD_MUTATION_KEY }) > 0;
}
