import { keepPreviousData } from '@tanstack/react-query';
import { CURSOR_PAGINATION } from './posts';

/** Infinite-query options for a searchable list that the API pages with `nextCursor`. */
export const SEARCH_PAGING_OPTIONS = {
  ...CURSOR_PAGINATION,
  placeholderData: keepPreviousData,
};
