import { keepPreviousData } from '@tanstack/react-query';

/** Infinite-query options for a searchable list that the API pages with `nextCursor`. */
export const SEARCH_PAGING_OPTIONS = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: { nextCursor?: string }) => page.nextCursor,
  placeholderData: keepPreviousData,
};
