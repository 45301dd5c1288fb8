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
  patchQueryData,
  removeCollectionItem,
  selectById,
  storeCollectionItem,
} from './queryCache';

type Page = ApiSchema<'ContentPage'>;

function comparePages(left: Page, right: Page): number {
  return left.sortOrder - right.sortOrder || compareStrings(left.id, right.id);
}

export function storePage(queryClient: QueryClient, page: Page): void {
  storeCollectionItem(queryClient, 'pages', page, comparePages);
}

function getPagesQuery(eventId: string) {
  return queryOptions({
    ...COLLECTION_QUERY_OPTIONS,
    queryKey: getCollectionKey(eventId, 'pages'),
    queryFn: async ({ signal }) =>
      (await requestApi('get', '/events/{eventId}/pages', { path: { eventId }, signal })).items,
  });
}

export function usePages(eventId: string) {
  return useQuery(getPagesQuery(eventId));
}

export function usePage(eventId: string, pageId: string | undefined) {
  return useQuery({ ...getPagesQuery(eventId), select: selectById(pageId)<Page> });
}

/** Creates a page, or edits the one with `pageId`. */
export function useSavePage(eventId: string, pageId?: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: ApiSchema<'PageInput'> & { version?: number }) =>
      pageId
        ? requestApi('patch', '/pages/{pageId}', { path: { pageId }, body })
        : requestApi('post', '/events/{eventId}/pages', { path: { eventId }, body }),
    onSuccess: (page) => storePage(queryClient, page),
    meta: { hasInlineError: true },
  });
}

export function useDeletePage(eventId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (pageId: string) => requestApi('delete', '/pages/{pageId}', { path: { pageId } }),
    onSuccess: (_result, id) =>
      removeCollectionItem(queryClient, { collection: 'pages', eventId, id }),
    meta: { hasInlineError: true },
  });
}

/** Exchanges the positions of two pages. */
export function useSwapPages(eventId: string) {
  const queryClient = useQueryClient();
  const { queryKey } = getPagesQuery(eventId);
  return useMutation({
    async mutationFn([firstId, secondId]: [string, string]) {
      const swappedIds = { [firstId]: secondId, [secondId]: firstId };
      const pageIds = (queryClient.getQueryData(queryKey) ?? []).map(
        ({ id }) => swappedIds[id] ?? id,
      );
      await requestApi('put', '/events/{eventId}/page-order', {
        path: { eventId },
        body: { pageIds },
      });
      return pageIds;
    },
    onSuccess: (pageIds) =>
      patchQueryData<Page[]>(queryClient, queryKey, (pages) =>
        pages
          .map((page) =>
            pageIds.includes(page.id) ? { ...page, sortOrder: pageIds.indexOf(page.id) } : page,
          )
          .sort(comparePages),
      ),
  });
}
