import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { LocalFile } from '@/adapters/filePicker';
import { requestApi } from '@/api/client';
import { createUploadBody, UPLOAD_TIMEOUT_MS } from './media';
import { refetchSchedule } from './sessions';

interface ImportRequest {
  file: LocalFile;
  cancelMissing?: boolean;
}

async function sendImport(
  eventId: string,
  { file, cancelMissing = false }: ImportRequest,
  dryRun: boolean,
) {
  return requestApi('post', '/events/{eventId}/schedule-imports', {
    path: { eventId },
    query: { dryRun: String(dryRun), cancelMissing: String(cancelMissing) },
    body: await createUploadBody(file),
    timeout: UPLOAD_TIMEOUT_MS,
  });
}

export function useImportPreview(eventId: string) {
  return useMutation({
    mutationFn: (file: LocalFile) => sendImport(eventId, { file }, true),
    meta: { hasInlineError: true },
  });
}

export function useImportSchedule(eventId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (request: ImportRequest) => sendImport(eventId, request, false),
    onSuccess: () => refetchSchedule(queryClient, eventId),
  });
}
