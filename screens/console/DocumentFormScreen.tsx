import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import type { ApiSchema } from '@/api/types';
import { DocumentFileField } from '@/components/console/DocumentFileField';
import { FormLoader } from '@/components/forms/FormLoader';
import { FormScreen } from '@/components/forms/FormScreen';
import { TextField } from '@/components/inputs/TextField';
import type { StackScreenProps } from '@/navigators/types';
import { documentFormSchema } from '@/schemas/content';
import { useDeleteDocument, useDocument, useSaveDocument } from '@/services/documents';

function DocumentForm({
  eventId,
  document,
}: {
  eventId: string;
  document?: ApiSchema<'Document'>;
}) {
  const saveDocument = useSaveDocument(eventId, document?.id);
  const deleteDocument = useDeleteDocument(eventId);
  const form = useForm({
    resolver: zodResolver(documentFormSchema),
    defaultValues: {
      title: document?.title ?? '',
      file: document ? { ...document, url: document.fileUrl, name: 'Current file' } : null,
    },
  });
  return (
    <FormScreen
      form={form}
      title={document ? 'Edit document' : 'New document'}
      version={document?.version}
      onSubmit={({ title, file }, version) =>
        saveDocument.mutateAsync({ title, fileUrl: file?.url ?? '', version })
      }
      deletion={
        document && {
          label: 'Delete document',
          title: `Delete ${document.title}?`,
          message: 'The file goes too, and members can no longer open it from the app.',
          onDelete: () => deleteDocument.mutateAsync(document.id),
        }
      }
    >
      <DocumentFileField form={form} eventId={eventId} />
      <TextField control={form.control} name="title" label="Title" />
    </FormScreen>
  );
}

export function DocumentFormScreen({ route }: StackScreenProps<'DocumentForm'>) {
  const { eventId, documentId } = route.params;
  const query = useDocument(eventId, documentId);
  if (!documentId) return <DocumentForm eventId={eventId} />;
  return (
    <FormLoader title="Edit document" query={query}>
      {(document) => <DocumentForm eventId={eventId} document={document} />}
    </FormLoader>
  );
}
