import { useInfiniteQuery, useMutation, useQueryClient } from '@tanstack/react-query';
import { requestApi } from '@/api/client';
import type { ApiSchema } from '@/api/types';
import { PAGING_OPTIONS } from './paging';

const QUEUE_REFETCH_INTERVAL_MS = 15_000;

/** What questions and comments have in common. Only a question can be `answered`. */
export type Post = Pick<
  ApiSchema<'ModerationItem'>,
  'id' | 'kind' | 'body' | 'author' | 'status' | 'createdAt'
>;

export type ModerationFilter = 'reported' | 'recent';

/** The keys of questions, comments and the moderation queue all start with this. */
export function getPostsQueryKey(eventId: string) {
  return ['event', eventId, 'posts'];
}

export function useModerationQueue(eventId: string, filter: ModerationFilter) {
  return useInfiniteQuery({
    ...PAGING_OPTIONS,
    queryKey: [...getPostsQueryKey(eventId), 'queue', filter],
    queryFn: ({ pageParam: cursor, signal }) =>
      requestApi('get', '/events/{eventId}/moderation-queue', {
        path: { eventId },
        query: { filter, cursor },
        signal,
      }),
    select: ({ pages }) => pages.flatMap(({ items }) => items),
    staleTime: 0,
    refetchInterval: QUEUE_REFETCH_INTERVAL_MS,
  });
}

function usePostMutation<Variables>(
  eventId: string,
  mutationFn: (variables: Variables) => Promise<unknown>,
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: getPostsQueryKey(eventId) }),
  });
}

/** Sets the post's `status` to the one given. */
export function useSetPostStatus(eventId: string) {
  return usePostMutation(eventId, ({ kind, id, status }: Post) =>
    kind === 'question'
      ? requestApi('patch', '/questions/{questionId}', {
          path: { questionId: id },
          body: { status },
        })
      : requestApi('patch', '/comments/{commentId}', {
          path: { commentId: id },
          body: { hidden: status === 'hidden' },
        }),
  );
}

export function useDeletePost(eventId: string) {
  return usePostMutation(eventId, ({ kind, id }: Post) =>
    kind === 'question'
      ? requestApi('delete', '/questions/{questionId}', { path: { questionId: id } })
      : requestApi('delete', '/comments/{commentId}', { path: { commentId: id } }),
  );
}

export function useDismissReports(eventId: string) {
  return usePostMutation(eventId, ({ kind, id }: Post) =>
    kind === 'question'
      ? requestApi('delete', '/questions/{questionId}/reports', { path: { questionId: id } })
      : requestApi('delete', '/comments/{commentId}/reports', { path: { commentId: id } }),
  );
}

export function useReportPost() {
  return useMutation({
    mutationFn: ({ kind, id, reason }: Post & { reason: ApiSchema<'ReportReason'> }) =>
      kind === 'question'
        ? requestApi('post', '/questions/{questionId}/reports', {
            path: { questionId: id },
            body: { reason },
          })
        : requestApi('post', '/comments/{commentId}/reports', {
            path: { commentId: id },
            body: { reason },
          }),
  });
}
