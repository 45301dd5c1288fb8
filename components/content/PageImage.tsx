import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { useTheme } from '@/context/ThemeContext';
import { getOfflineImageQuery } from '@/services/files';

const DEFAULT_ASPECT_RATIO = 4 / 3;
const MIN_ASPECT_RATIO = 3 / 4;

/** A page's image at the full width, from a file that stays on the phone. */
export function PageImage({ url }: { url: string }) {
  const { tw } = useTheme();
  const { data: uri, fetchStatus } = useQuery(getOfflineImageQuery(url));
  const [aspectRatio, setAspectRatio] = useState(DEFAULT_ASPECT_RATIO);
  return (
    <View style={[tw`items-center justify-center gap-2 bg-surfaceVariant`, { aspectRatio }]}>
      {uri ? (
        <Image
          source={uri}
          contentFit="contain"
          transition={200}
          accessibilityLabel=""
          onLoad={({ source }) =>
            setAspectRatio(Math.max(MIN_ASPECT_RATIO, source.width / source.height))
          }
          style={tw`absolute inset-0`}
        />
      ) : (
        <>
          <Icon name="image-outline" size={32} color="onSurfaceVariant" />
          {fetchStatus !== 'fetching' && (
            <AppText variant="metadata">Connect to load this image.</AppText>
          )}
        </>
      )}
    </View>
  );
}
