import { ActivityIndicator } from 'react-native-paper';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useShareDownload } from '@/services/files';

const MIME_TYPES = { pdf: 'application/pdf', csv: 'text/csv' };

interface DownloadRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'tone' | 'isDisabled'
> {
  /** The API route that generates the file. */
  path: string;
  format: keyof typeof MIME_TYPES;
  /** Defaults to `title`. */
  fileTitle?: string;
}

/** Downloads a generated file and opens the share sheet, from which it can be printed or sent. */
export function DownloadRow({
  path,
  format,
  fileTitle,
  isDisabled,
  ...rowProps
}: DownloadRowProps) {
  const isOnline = useIsOnline();
  const share = useShareDownload();
  return (
    <ListRow
      {...rowProps}
      isDisabled={isDisabled || !isOnline || share.isPending}
      trailing={share.isPending && <ActivityIndicator size={18} aria-label="Preparing the file" />}
      trailingIcon={share.isPending ? null : 'share-outline'}
      onPress={() =>
        share.mutate({ path, title: fileTitle ?? rowProps.title, mimeType: MIME_TYPES[format] })
      }
    />
  );
}
