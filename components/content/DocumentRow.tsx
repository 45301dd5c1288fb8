import { View } from 'react-native';
import type { ApiSchema } from '@/api/types';
import { IconAction } from '@/components/buttons/IconAction';
import { IconDisc } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { ProgressTrack } from '@/components/ui/ProgressTrack';
import { DOCUMENT_TYPES } from '@/constants/content';
import { useTheme } from '@/context/ThemeContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useDocumentFile } from '@/services/files';
import { describeFile } from '@/utils/files';
import { joinMetadata } from '@/utils/text';

export function DocumentIcon({ mimeType }: { mimeType: string }) {
  const type = DOCUMENT_TYPES[mimeType];
  return <IconDisc name={type?.icon ?? 'document-outline'} tone={type?.tone} />;
}

export function DocumentRow({ document }: { document: ApiSchema<'Document'> }) {
  const { tw } = useTheme();
  const isOnline = useIsOnline();
  const { isStored, isDownloading, progress, openDocument, cancelDownload } =
    useDocumentFile(document);
  const rowProps = {
    title: document.title,
    leading: <DocumentIcon mimeType={document.mimeType} />,
  };

  if (isDownloading) {
    return (
      <View>
        <ListRow
          {...rowProps}
          subtitle={`Downloading, ${Math.round(progress * 100)}%`}
          action={
            <IconAction
              icon="close"
              label={`Cancel downloading ${document.title}`}
              size={20}
              onPress={cancelDownload}
            />
          }
        />
        <View style={tw`absolute inset-x-4 bottom-1.5`}>
          <ProgressTrack label={`Downloading ${document.title}`} progress={progress} height={3} />
        </View>
      </View>
    );
  }
  const isUnavailable = !isStored && !isOnline;
  return (
    <ListRow
      {...rowProps}
      subtitle={joinMetadata(
        describeFile(document),
        isStored && 'Saved offline',
        isUnavailable && 'Connect to download',
      )}
      trailingIcon={isStored ? 'open-outline' : 'download-outline'}
      isDisabled={isUnavailable}
      onPress={openDocument}
    />
  );
}
