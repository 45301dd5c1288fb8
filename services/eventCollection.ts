import {
  type QueryClient,
  queryOptions,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import type { SocketMessages } from '@/api/types';
import { findById, removeById, upsertById } from '@/utils/collections';
import { MINUTE_MS } from '@/utils/time';
import { patchQueryData, PERSISTED_QUERY_OPTIONS } from './queryCache';

/** Socket messages keep these lists current, so a return to the foreground rarely needs a request. */
const STALE_TIME_MS = 5 * MINUTE_MS;

type Deletion = SocketMessages['content.delete'];

interface CollectionDefinition<Item, Input> {
  name: Deletion['collection'];
  compareItems(left: Item, right: Item): number;
  listItems(eventId: string, signal: AbortSignal): Promise<{ items: Item[] }>;
  createItem(eventId: string, body: Input): Promise<Item>;
  updateItem(id: string, body: Input): Promise<Item>;
  deleteItem(id: string): Promise<unknown>;
}

const getCollectionKey = (eventId: string, name: Deletion['collection']) => [
  'event',
  eventId,
  name,
];

export function removeCollectionItem(
  queryClient: QueryClient,
  { eventId, collection, id }: Deletion,
): void {
  patchQueryData<{ id: string }[]>(queryClient, getCollectionKey(eventId, collection), (items) =>
    removeById(items, [id]),
  );
}

/** The hooks of a list that is loaded whole, kept offline, and patched by writes and the socket. */
export function defineEventCollection<Item extends { id: string; eventId: string }, Input>({
  name,
  compareItems,
  listItems,
  createItem,
  updateItem,
  deleteItem,
}: CollectionDefinition<Item, Input>) {
  const getQuery = (eventId: string) =>
    queryOptions({
      queryKey: getCollectionKey(eventId, name),
      queryFn: async ({ signal }) => (await listItems(eventId, signal)).items,
      staleTime: STALE_TIME_MS,
      ...PERSISTED_QUERY_OPTIONS,
    });

  /** Merges `item` into its cached copy, since a socket message lacks the fields that only staff get. */
  function storeItem(queryClient: QueryClient, item: Item): void {
    patchQueryData<Item[]>(queryClient, getCollectionKey(item.eventId, name), (items) => {
      const cachedItem = items.find(({ id }) => id === item.id);
      return upsertById(items, [{ ...cachedItem, ...item }]).sort(compareItems);
    });
  }

  function useItems(eventId: string) {
    return useQuery(getQuery(eventId));
  }

  /** The data is null when the event has no item with `itemId`. */
  function useItem(eventId: string, itemId: string | undefined) {
    return useQuery({
      ...getQuery(eventId),
      select: (items) => findById(items, itemId),
    });
  }

  /** Creates an item, or edits the one with `itemId`. */
  function useSaveItem(eventId: string, itemId?: string) {
    const queryClient = useQueryClient();
    return useMutation({
      mutationFn: (body: Input & { version?: number }) =>
        itemId ? updateItem(itemId, body) : createItem(eventId, body),
      onSuccess: (item) => storeItem(queryClient, item),
      meta: { hasInlineError: true },
    });
  }

  function useDeleteItem(eventId: string) {
    const queryClient = useQueryClient();
    return useMutation({
      mutationFn: (id: string) => deleteItem(id),
      onSuccess: (_result, id) =>
        removeCollectionItem(queryClient, { collection: name, eventId, id }),
      meta: { hasInlineError: true },
    });
  }

  return { getQuery, storeItem, useItems, useItem, useSaveItem, useDeleteItem };
}
