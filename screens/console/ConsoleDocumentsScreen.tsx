import { ConsoleListScreen } from '@/components/console/ConsoleListScreen';
import { DocumentIcon } from '@/components/content/DocumentRow';
import { ListRow } from '@/components/ui/ListRow';
import type { StackScreenProps } from '@/navigators/types';
import { useDocuments } from '@/services/documents';
import { describeFile } from '@/utils/files';

export function ConsoleDocumentsScreen({
  navigation,
  route,
}: StackScreenProps<'ConsoleDocuments'>) {
  const { eventId } = route.params;
  return (
    <ConsoleListScreen
      title="Documents"
      query={useDocuments(eventId)}
      getSearchText={({ title }) => title}
      renderItem={(document) => (
        <ListRow
          leading={<DocumentIcon mimeType={document.mimeType} />}
          title={document.title}
          subtitle={describeFile(document)}
          onPress={() => navigation.navigate('DocumentForm', { eventId, documentId: document.id })}
        />
      )}
      emptyState={{
        icon: 'folder-open-outline',
        tone: 'secondary',
        title: 'No documents yet',
        message: 'Add handbooks, reports and slides for members to download.',
      }}
      addLabel="Add document"
      onAdd={() => navigation.navigate('DocumentForm', { eventId })}
    />
  );
}
