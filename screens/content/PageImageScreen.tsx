import { useQuery } from '@tanstack/react-query';
import { ZoomableImage } from '@/components/content/ZoomableImage';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { SkeletonBlock, SkeletonGroup } from '@/components/ui/Skeleton';
import type { StackScreenProps } from '@/navigators/types';
import { getOfflineImageQuery } from '@/services/files';
import { usePage } from '@/services/pages';

const SKELETON = (
  <SkeletonGroup>
    <SkeletonBlock classes="h-96 rounded-3xl" />
  </SkeletonGroup>
);

function StoredImage({ url, label }: { url: string; label: string }) {
  return (
    <QueryContent query={useQuery(getOfflineImageQuery(url))} skeleton={SKELETON}>
      {(uri) => <ZoomableImage uri={uri} label={label} />}
    </QueryContent>
  );
}

/** A map, or another page's image, filling the screen. */
export function PageImageScreen({ route: { params } }: StackScreenProps<'PageImage'>) {
  const query = usePage(params.eventId, params.pageId);
  const title = query.data?.title ?? 'Map';
  return (
    <Screen title={title}>
      <QueryContent
        query={{ ...query, data: query.data && query.data.imageUrl }}
        skeleton={SKELETON}
      >
        {(url) => <StoredImage url={url} label={title} />}
      </QueryContent>
    </Screen>
  );
}
