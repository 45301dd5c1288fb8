import { keepPreviousData } from '@tanstack/react-query';

/** Infinite-query options for a list that the API pages with `nextCursor`. */
export const PAGING_OPTIONS = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: { nextCursor?: string }) => page.nextCursor,
};

/** Keeps the previous search's results on screen while the next ones load. */
export const SEARCH_PAGING_OPTIONS = { ...PAGING_OPTIONS, placeholderData: keepPreviousData };
