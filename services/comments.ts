import { useInfiniteQuery, useMutation, useQueryClient } from '@tanstack/react-query';
import { requestApi } from '@/api/client';
import type { ApiSchema } from '@/api/types';
import { PAGING_OPTIONS } from './paging';
import { getPostsQueryKey, type Post } from './posts';

function getCommentsQueryKey(eventId: string, pageId: string) {
  return [...getPostsQueryKey(eventId), 'comments', pageId];
}

function convertToPost(comment: ApiSchema<'Comment'>): Post {
  return { ...comment, kind: 'comment', status: comment.hidden ? 'hidden' : 'open' };
}

export function useComments(eventId: string, pageId: string) {
  return useInfiniteQuery({
    ...PAGING_OPTIONS,
    queryKey: getCommentsQueryKey(eventId, pageId),
    queryFn: ({ pageParam: cursor, signal }) =>
      requestApi('get', '/pages/{pageId}/comments', {
        path: { pageId },
        query: { cursor },
        signal,
      }),
    select: ({ pages }) => pages.flatMap(({ items }) => items.map(convertToPost)),
    staleTime: 0,
  });
}

export function useCreateComment(eventId: string, pageId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: ApiSchema<'CommentInput'>) =>
      requestApi('post', '/pages/{pageId}/comments', { path: { pageId }, body }),
    onSuccess: () =>
      queryClient.invalidateQueries({ queryKey: getCommentsQueryKey(eventId, pageId) }),
    meta: { hasInlineError: true },
  });
}
