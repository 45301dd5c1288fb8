import { useController, type UseFormReturn } from 'react-hook-form';
import type { LocalFile } from '@/adapters/filePicker';
import { getAdapters } from '@/adapters/registry';
import { getErrorMessage } from '@/api/errorMessages';
import { isRefusal } from '@/api/requestError';
import type { ApiSchema } from '@/api/types';
import { AppButton } from '@/components/buttons/AppButton';
import { DocumentIcon } from '@/components/content/DocumentRow';
import { FieldFrame } from '@/components/inputs/FieldFrame';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { ProgressTrack } from '@/components/ui/ProgressTrack';
import { DOCUMENT_TYPES } from '@/constants/content';
import type { DocumentFormValues } from '@/schemas/content';
import { useMediaUpload } from '@/services/media';
import { describeFile, MEGABYTE } from '@/utils/files';
import { showToast } from '@/utils/toast';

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

  function uploadFile(file: LocalFile | undefined) {
    if (!file) return;
    // Checked here too: a phone reports a refusal in mid-upload as a network error.
    if ((file.sizeBytes ?? 0) > MAX_DOCUMENT_MEGABYTES * MEGABYTE) {
      form.setError('file', {
        message: `${file.name} is larger than ${MAX_DOCUMENT_MEGABYTES} MB.`,
      });
      return;
    }
    form.clearErrors('file');
    upload.mutate(file, { onSuccess: storeUpload });
  }

  function pickFile() {
    getAdapters()
      .filePicker.pickDocument(Object.keys(DOCUMENT_TYPES))
      .then(uploadFile, () => showToast('error', "That file couldn't be opened"));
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
        <Notice tone="error" title="Upload failed" message={getErrorMessage(upload.error)}>
          {!isRefusal(upload.error) && (
            <AppButton
              size="small"
              variant="neutral"
              label="Retry upload"
              onPress={() => uploadFile(upload.variables)}
            />
          )}
        </Notice>
      )}
    </FieldFrame>
  );
}
