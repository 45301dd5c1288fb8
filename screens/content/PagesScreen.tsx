import { useState } from 'react';
import { DocumentRow } from '@/components/content/DocumentRow';
import { PageRow } from '@/components/content/PageRow';
import { CardList } from '@/components/ui/CardList';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { SectionTabs } from '@/components/ui/SectionTabs';
import type { EventParams, StackScreenProps } from '@/navigators/types';
import { useDocuments } from '@/services/documents';
import { usePages } from '@/services/pages';

const TABS = [
  { value: 'pages', label: 'Pages' },
  { value: 'documents', label: 'Documents' },
];

function PageList({ eventId }: EventParams) {
  return (
    <QueryContent query={usePages(eventId)}>
      {(pages) => (
        <CardList
          data={pages.filter(({ kind }) => kind === 'page')}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <PageRow page={item} />}
          ListEmptyComponent={
            <EmptyState
              icon="document-text-outline"
              title="No pages yet"
              message="Check back for information from the organizers."
            />
          }
        />
      )}
    </QueryContent>
  );
}

function DocumentList({ eventId }: EventParams) {
  return (
    <QueryContent query={useDocuments(eventId)}>
      {(documents) => (
        <CardList
          data={documents}
          keyExtractor={({ id }) => id}
          // The key stops a recycled row from showing another document's download.
          renderItem={({ item }) => <DocumentRow key={item.fileUrl} document={item} />}
          ListEmptyComponent={
            <EmptyState
              icon="folder-open-outline"
              tone="secondary"
              title="No documents yet"
              message="Check back for handbooks, reports and other files."
            />
          }
        />
      )}
    </QueryContent>
  );
}

export function PagesScreen({ route }: StackScreenProps<'Pages'>) {
  const { eventId } = route.params;
  const [tab, setTab] = useState('pages');
  return (
    <Screen title="Pages and documents">
      <SectionTabs options={TABS} value={tab} onChange={setTab} />
      {tab === 'pages' ? <PageList eventId={eventId} /> : <DocumentList eventId={eventId} />}
    </Screen>
  );
}
