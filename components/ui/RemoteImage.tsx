import { Image, type ImageProps } from 'expo-image';
import { useMemo } from 'react';
import { getApiUrl, getAuthorizationHeaders } from '@/api/client';
import { getThumbnailUrl } from '@/utils/files';

const FADE_DURATION_MS = 200;

interface RemoteImageProps extends Omit<ImageProps, 'source'> {
  /** A media URL from the API. */
  url: string;
  isThumbnail?: boolean;
}

export function RemoteImage({ url, isThumbnail = false, ...props }: RemoteImageProps) {
  const source = useMemo(() => {
    const uri = getApiUrl(isThumbnail ? getThumbnailUrl(url) : url);
    // An explicit cache key keeps cached images valid after the token is renewed.
    return { uri, cacheKey: uri, headers: getAuthorizationHeaders() };
  }, [url, isThumbnail]);
  return (
    <Image
      source={source}
      recyclingKey={url}
      cachePolicy="memory-disk"
      transition={FADE_DURATION_MS}
      accessibilityLabel=""
      {...props}
    />
  );
}
