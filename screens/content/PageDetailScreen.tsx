import { View } from 'react-native';
import { MarkdownView } from '@/components/content/MarkdownView';
import { PageImage } from '@/components/content/PageImage';
import { AppText } from '@/components/ui/AppText';
import { TouchableCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { DetailSkeleton } from '@/components/ui/Skeleton';
import { PAGE_KINDS } from '@/constants/content';
import { useTheme } from '@/context/ThemeContext';
import type { StackScreenProps } from '@/navigators/types';
import { usePage } from '@/services/pages';
import { getPageMetadata } from '@/utils/pages';
import { formatCount } from '@/utils/text';

export function PageDetailScreen({
  navigation,
  route: { params },
}: StackScreenProps<'PageDetail'>) {
  const { tw } = useTheme();
  const query = usePage(params.eventId, params.pageId);

  function openComments() {
    navigation.navigate('PageComments', params);
    // The count may have changed by the time the member comes back.
    const unsubscribe = navigation.addListener('focus', () => {
      unsubscribe();
      void query.refetch();
    });
  }

  return (
    <Screen title={PAGE_KINDS[query.data?.kind ?? 'page'].title}>
      <QueryContent query={query} skeleton={<DetailSkeleton />}>
        {(page) => (
          <ScrollContent>
            {page.imageUrl && (
              <TouchableCard
                label="Enlarge the image"
                onPress={() => navigation.navigate('PageImage', params)}
                style={tw`overflow-hidden rounded-3xl p-0`}
              >
                <PageImage url={page.imageUrl} />
              </TouchableCard>
            )}
            <View style={tw`gap-1`}>
              {getPageMetadata(page) !== '' && (
                <AppText variant="overline" color="primary">
                  {getPageMetadata(page)}
                </AppText>
              )}
              <AppText variant="title" role="heading">
                {page.title}
              </AppText>
            </View>
            <MarkdownView markdown={page.body} />
            <View style={tw`mt-3`}>
              <ListRow
                icon="chatbubbles-outline"
                tone="secondary"
                title="Comments"
                subtitle={
                  page.commentCount > 0
                    ? formatCount(page.commentCount, 'comment')
                    : 'Start the conversation'
                }
                onPress={openComments}
              />
            </View>
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
