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
 * Loads the record that a form edits. The form keeps the first data it got, so a refetch, or the
 * record's deletion, cannot replace what is being typed.
 */
export function FormLoader<Data>({ title, query, children }: FormLoaderProps<Data>) {
  const [initialData, setInitialData] = useState(query.data);
  if (initialData) return children(initialData);
  if (query.data) setInitialData(query.data);
  return (
    <Screen title={title}>
      <QueryContent query={query} skeleton={<FormSkeleton />}>
        {() => null}
      </QueryContent>
    </Screen>
  );
}
