import { getErrorMessage } from '@/api/errorMessages';
import { isRefusal } from '@/api/requestError';
import { AppButton } from '@/components/buttons/AppButton';
import { Notice } from '@/components/ui/Notice';

interface UploadFailureNoticeProps {
  error: unknown;
  title?: string;
  onRetry(): void;
}

/** Offers a retry unless the server refused the file, which it would do again. */
export function UploadFailureNotice({
  error,
  title = 'Upload failed',
  onRetry,
}: UploadFailureNoticeProps) {
  const rowNumber = isRefusal(error) ? error.problem?.rowNumber : undefined;
  const message = getErrorMessage(error);
  return (
    <Notice
      tone="error"
      title={title}
      message={rowNumber ? `Row ${rowNumber}: ${message}` : message}
    >
      {!isRefusal(error) && (
        <AppButton size="small" variant="neutral" label="Retry upload" onPress={onRetry} />
      )}
    </Notice>
  );
}
