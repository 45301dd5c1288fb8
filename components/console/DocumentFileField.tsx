import { useController, type UseFormReturn } from 'react-hook-form';
import type { LocalFile } from '@/adapters/filePicker';
import type { ApiSchema } from '@/api/types';
import { AppButton } from '@/components/buttons/AppButton';
import { DocumentIcon } from '@/components/content/DocumentRow';
import { FieldFrame } from '@/components/inputs/FieldFrame';
import { UploadFailureNotice } from '@/components/inputs/UploadFailureNotice';
import { ListRow } from '@/components/ui/ListRow';
import { ProgressTrack } from '@/components/ui/ProgressTrack';
import { DOCUMENT_TYPES } from '@/constants/content';
import type { DocumentFormValues } from '@/schemas/content';
import { useMediaUpload } from '@/services/media';
import { describeFile } from '@/utils/files';
import { pickDocument } from './pickDocument';

const MAX_DOCUMENT_MEGABYTES = 50;

interface DocumentFileFieldProps {
  form: UseFormReturn<DocumentFormValues>;
  eventId: string;
}

export function DocumentFileField({ form, eventId }: DocumentFileFieldProps) {
  const { field, fieldState } = useController({ control: form.control, name: 'file' });
  const upload = useMediaUpload('document', eventId);

  function storeUpload(result: ApiSchema<'Upload'>, { name }: LocalFile) {
    field.onChange({ ...result, name });
    if (form.getValues('title') === '')
      form.setValue('title', name.replace(/\.\w+$/, ''), { shouldValidate: true });
  }

  function uploadFile(file: LocalFile) {
    upload.mutate(file, { onSuccess: storeUpload });
  }

  async function pickFile() {
    const file = await pickDocument(Object.keys(DOCUMENT_TYPES), MAX_DOCUMENT_MEGABYTES);
    if (file) uploadFile(file);
  }

  return (
    <FieldFrame
      label="File"
      hint={`PDF, Word, Excel or PowerPoint up to ${MAX_DOCUMENT_MEGABYTES} MB, or an image.`}
      errorMessage={fieldState.error?.message}
    >
      {field.value && (
        <ListRow
          leading={<DocumentIcon mimeType={field.value.mimeType} />}
          title={field.value.name}
          subtitle={describeFile(field.value)}
        />
      )}
      <AppButton
        variant="tonal"
        icon="cloud-upload-outline"
        label={field.value ? 'Replace file' : 'Choose file'}
        isPending={upload.isPending}
        onPress={pickFile}
      />
      {upload.isPending && <ProgressTrack label="Uploading" progress={upload.progress} />}
      {upload.isError && (
        <UploadFailureNotice error={upload.error} onRetry={() => uploadFile(upload.variables)} />
      )}
    </FieldFrame>
  );
}
