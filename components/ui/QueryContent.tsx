import type { ReactNode } from 'react';
import { getErrorMessage } from '@/api/errorMessages';
import { isRefusal } from '@/api/requestError';
import { EmptyState } from './EmptyState';
import { ListSkeleton } from './Skeleton';

/** The part of a TanStack query result that decides what to show. */
export interface QueryState<Data> {
  data: Data | null | undefined;
  error: unknown;
  fetchStatus: 'fetching' | 'paused' | 'idle';
  refetch(): unknown;
}

interface QueryContentProps<Data> {
  query: QueryState<Data>;
  skeleton?: ReactNode;
  isCompact?: boolean;
  children(data: Data): ReactNode;
}

/** Shows a query's data, or its loading, offline, error or gone (`data === null`) state. */
export function QueryContent<Data>({
  query: { data, error, fetchStatus, refetch },
  skeleton = <ListSkeleton />,
  isCompact,
  children,
}: QueryContentProps<Data>) {
  // Data comes before any error: a failed refetch must not hide what is cached.
  if (data !== undefined && data !== null) return children(data);
  if (fetchStatus === 'fetching') return skeleton;
  if (data === null || isRefusal(error)) {
    return (
      <EmptyState
        isCompact={isCompact}
        icon="eye-off-outline"
        tone="secondary"
        title="Not available"
        message={error ? getErrorMessage(error) : 'This was removed, or you no longer have access.'}
      />
    );
  }
  if (fetchStatus === 'paused') {
    return (
      <EmptyState
        isCompact={isCompact}
        icon="cloud-offline-outline"
        tone="tertiary"
        title="You're offline"
        message="This will load as soon as you're connected again."
      />
    );
  }
  if (!error) return skeleton;
  return (
    <EmptyState
      isCompact={isCompact}
      icon="alert-circle-outline"
      tone="error"
      title="That didn't load"
      message={getErrorMessage(error)}
      action={{ label: 'Try again', onPress: refetch }}
    />
  );
}

/** One query state that has data once both queries do. */
export function combineQueries<First, Second>(
  first: QueryState<First>,
  second: QueryState<Second>,
): QueryState<[First, Second]> {
  const queries = [first, second];
  const blockingQuery = queries.find(({ data }) => data === undefined || data === null);
  const { error, fetchStatus } = blockingQuery ?? first;
  return {
    data: (blockingQuery ? blockingQuery.data : [first.data, second.data]) as
      [First, Second] | null,
    error,
    fetchStatus,
    refetch: () => queries.forEach((query) => query.refetch()),
  };
}
