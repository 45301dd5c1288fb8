import { useMutation, useQueryClient } from '@tanstack/react-query';
import { requestApi } from '@/api/client';
import type { ApiSchema } from '@/api/types';
import { compareStrings } from '@/utils/collections';
import { defineEventCollection } from './eventCollection';
import { patchQueryData } from './queryCache';

type Page = ApiSchema<'ContentPage'>;

function comparePages(left: Page, right: Page): number {
  return left.sortOrder - right.sortOrder || compareStrings(left.id, right.id);
}

const pageCollection = defineEventCollection<Page, ApiSchema<'PageInput'>>({
  name: 'pages',
  compareItems: comparePages,
  listItems: (eventId, signal) =>
    requestApi('get', '/events/{eventId}/pages', { path: { eventId }, signal }),
  createItem: (eventId, body) =>
    requestApi('post', '/events/{eventId}/pages', { path: { eventId }, body }),
  updateItem: (pageId, body) => requestApi('patch', '/pages/{pageId}', { path: { pageId }, body }),
  deleteItem: (pageId) => requestApi('delete', '/pages/{pageId}', { path: { pageId } }),
});

export const {
  storeItem: storePage,
  useItems: usePages,
  useItem: usePage,
  useSaveItem: useSavePage,
  useDeleteItem: useDeletePage,
} = pageCollection;

/** Exchanges the positions of two pages. */
export function useSwapPages(eventId: string) {
  const queryClient = useQueryClient();
  const { queryKey } = pageCollection.getQuery(eventId);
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
      patchQueryData(queryClient, queryKey, (pages) =>
        pages
          .map((page) =>
            pageIds.includes(page.id) ? { ...page, sortOrder: pageIds.indexOf(page.id) } : page,
          )
          .sort(comparePages),
      ),
  });
}
