import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import type { ApiSchema } from '@/api/types';
import { Touchable } from '@/components/buttons/Touchable';
import { PageImage } from '@/components/content/PageImage';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { CardList } from '@/components/ui/CardList';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ImageCardsSkeleton } from '@/components/ui/Skeleton';
import { useTheme } from '@/context/ThemeContext';
import type { StackScreenProps } from '@/navigators/types';
import { usePages } from '@/services/pages';
import { getExcerpt } from '@/utils/pages';

function MapCard({
  page: { id, eventId, title, body, imageUrl },
}: {
  page: ApiSchema<'ContentPage'>;
}) {
  const { tw } = useTheme();
  const navigation = useNavigation();
  const params = { eventId, pageId: id };
  const excerpt = getExcerpt(body);
  return (
    <Card style={tw`overflow-hidden rounded-3xl p-0`}>
      {imageUrl && (
        <Touchable
          label={`Enlarge ${title}`}
          onPress={() => navigation.navigate('PageImage', params)}
          style={tw`border-b border-outlineVariant`}
        >
          <PageImage url={imageUrl} />
        </Touchable>
      )}
      <Touchable
        label={`About ${title}`}
        onPress={() => navigation.navigate('PageDetail', params)}
        style={tw`flex-row items-center gap-3 p-4`}
      >
        <View style={tw`flex-1 gap-0.5`}>
          <AppText variant="subheading">{title}</AppText>
          {excerpt !== '' && (
            <AppText variant="metadata" numberOfLines={2}>
              {excerpt}
            </AppText>
          )}
        </View>
        <Icon name="chevron-forward" size={18} color="onSurfaceVariant" />
      </Touchable>
    </Card>
  );
}

export function MapsScreen({ route }: StackScreenProps<'Maps'>) {
  return (
    <Screen title="Maps">
      <QueryContent
        query={usePages(route.params.eventId)}
        skeleton={<ImageCardsSkeleton imageClasses="h-64" />}
      >
        {(pages) => (
          <CardList
            data={pages.filter(({ kind }) => kind === 'map')}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <MapCard page={item} />}
            ListHeaderComponent={
              pages.some(({ kind }) => kind === 'map') ? (
                <AppText variant="metadata">Tap a map to zoom in.</AppText>
              ) : null
            }
            ListEmptyComponent={
              <EmptyState
                icon="map-outline"
                tone="secondary"
                title="No maps yet"
                message="Check back for floor plans of the venue."
              />
            }
          />
        )}
      </QueryContent>
    </Screen>
  );
}
