import { Image } from 'expo-image';
import { type FieldValues, useController } from 'react-hook-form';
import { View } from 'react-native';
import type { LocalFile } from '@/adapters/filePicker';
import { getAdapters } from '@/adapters/registry';
import type { ApiSchema } from '@/api/types';
import { AppButton } from '@/components/buttons/AppButton';
import { Icon } from '@/components/ui/Icon';
import { ProgressTrack } from '@/components/ui/ProgressTrack';
import { RemoteImage } from '@/components/ui/RemoteImage';
import { useTheme } from '@/context/ThemeContext';
import { useMediaUpload } from '@/services/media';
import { showToast } from '@/utils/toast';
import { FieldFrame } from './FieldFrame';
import type { FormFieldProps } from './TextField';
import { UploadFailureNotice } from './UploadFailureNotice';

const SHAPES = {
  portrait: { isSquare: true, maxEdgePixels: 1024, frameClasses: 'h-24 w-24 rounded-full' },
  // Shown whole: cropping would cut off a wordmark.
  logo: { isSquare: false, maxEdgePixels: 1024, frameClasses: 'h-24 w-24 rounded-3xl' },
  wide: { isSquare: false, maxEdgePixels: 3072, frameClasses: 'h-24 w-32 rounded-2xl' },
};

interface ImageFieldProps<Values extends FieldValues> extends FormFieldProps<
  Values,
  string | null
> {
  purpose: ApiSchema<'MediaPurpose'>;
  eventId?: string;
  shape: keyof typeof SHAPES;
}

/** Picks and uploads an image. The form value is its media URL, or null. */
export function ImageField<Values extends FieldValues>({
  control,
  name,
  purpose,
  eventId,
  shape,
  ...frameProps
}: ImageFieldProps<Values>) {
  const { tw } = useTheme();
  const { field, fieldState } = useController({ control, name });
  const upload = useMediaUpload(purpose, eventId);
  const { frameClasses, ...pickOptions } = SHAPES[shape];
  const contentFit = shape === 'logo' ? 'contain' : 'cover';
  const noun = frameProps.label.toLowerCase();

  function uploadFile(file: LocalFile | undefined) {
    if (file) upload.mutate(file, { onSuccess: ({ url }) => field.onChange(url) });
  }

  function pickImage() {
    getAdapters()
      .filePicker.pickImage(pickOptions)
      .then(uploadFile, () => showToast('error', "That image couldn't be opened"));
  }

  function removeImage() {
    upload.reset();
    field.onChange(null);
  }

  return (
    <FieldFrame {...frameProps} errorMessage={fieldState.error?.message}>
      <View style={tw`flex-row items-center gap-4`}>
        <View
          style={tw.style(
            'items-center justify-center overflow-hidden bg-surfaceVariant',
            frameClasses,
          )}
        >
          {!field.value && (
            <Icon
              name={shape === 'portrait' ? 'camera-outline' : 'image-outline'}
              size={32}
              color="onSurfaceVariant"
            />
          )}
          {field.value && (
            <RemoteImage
              url={field.value}
              isThumbnail
              contentFit={contentFit}
              style={tw`absolute inset-0`}
            />
          )}
          {upload.isPending && (
            <Image
              source={upload.variables.uri}
              accessibilityLabel=""
              contentFit={contentFit}
              style={tw`absolute inset-0`}
            />
          )}
        </View>
        <View style={tw`flex-1 items-start gap-1`}>
          <AppButton
            size="small"
            variant="tonal"
            label={field.value ? 'Change' : 'Choose'}
            accessibilityLabel={`${field.value ? 'Change' : 'Choose'} ${noun}`}
            isPending={upload.isPending}
            onPress={pickImage}
          />
          {field.value && !upload.isPending && (
            <AppButton
              size="small"
              variant="text"
              label="Remove"
              accessibilityLabel={`Remove ${noun}`}
              onPress={removeImage}
            />
          )}
        </View>
      </View>
      {upload.isPending && <ProgressTrack label="Uploading" progress={upload.progress} />}
      {upload.isError && (
        <UploadFailureNotice error={upload.error} onRetry={() => uploadFile(upload.variables)} />
      )}
    </FieldFrame>
  );
}
