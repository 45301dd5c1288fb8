import {
  type QueryClient,
  queryOptions,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { requestApi } from '@/api/client';
import type { ApiSchema } from '@/api/types';
import { compareStrings } from '@/utils/collections';
import {
  COLLECTION_QUERY_OPTIONS,
  getCollectionKey,
  removeCollectionItem,
  selectById,
  storeCollectionItem,
} from './queryCache';

type Document = ApiSchema<'Document'>;

function compareDocuments(left: Document, right: Document): number {
  return compareStrings(left.title.toLowerCase(), right.title.toLowerCase());
}

export function storeDocument(queryClient: QueryClient, document: Document): void {
  storeCollectionItem(queryClient, 'documents', document, compareDocuments);
}

function getDocumentsQuery(eventId: string) {
  return queryOptions({
    ...COLLECTION_QUERY_OPTIONS,
    queryKey: getCollectionKey(eventId, 'documents'),
    queryFn: async ({ signal }) =>
      (await requestApi('get', '/events/{eventId}/documents', { path: { eventId }, signal })).items,
  });
}

export function useDocuments(eventId: string) {
  return useQuery(getDocumentsQuery(eventId));
}

export function useDocument(eventId: string, documentId: string | undefined) {
  return useQuery({ ...getDocumentsQuery(eventId), select: selectById(documentId)<Document> });
}

/** Creates a document, or edits the one with `documentId`. */
export function useSaveDocument(eventId: string, documentId?: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: ApiSchema<'DocumentInput'> & { version?: number }) =>
      documentId
        ? requestApi('patch', '/documents/{documentId}', { path: { documentId }, body })
        : requestApi('post', '/events/{eventId}/documents', { path: { eventId }, body }),
    onSuccess: (document) => storeDocument(queryClient, document),
    meta: { hasInlineError: true },
  });
}

export function useDeleteDocument(eventId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (documentId: string) =>
      requestApi('delete', '/documents/{documentId}', { path: { documentId } }),
    onSuccess: (_result, id) =>
      removeCollectionItem(queryClient, { collection: 'documents', eventId, id }),
    meta: { hasInlineError: true },
  });
}
