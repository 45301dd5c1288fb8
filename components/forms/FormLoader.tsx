import { type ReactNode, useState } from 'react';
import { QueryContent, type QueryState } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { FormSkeleton } from '@/components/ui/Skeleton';

interface FormLoaderProps<Data> {
  title: string;
  query: QueryState<Data>;
  children(data: Data): ReactNode;
}

/**
 * Loads the record that a form edits. It waits for a refetch in progress, since saving an outdated
 * cached version would be refused as a stale edit. The form then keeps that data, so a later
 * refetch, or the record's deletion, cannot replace what is being typed.
 */
export function FormLoader<Data>({ title, query, children }: FormLoaderProps<Data>) {
  const currentData = query.fetchStatus === 'fetching' ? undefined : query.data;
  const [initialData, setInitialData] = useState(currentData);
  if (initialData) return children(initialData);
  if (currentData) setInitialData(currentData);
  return (
    <Screen title={title}>
      <QueryContent query={{ ...query, data: currentData }} skeleton={<FormSkeleton />}>
        {() => null}
      </QueryContent>
    </Screen>
  );
}
