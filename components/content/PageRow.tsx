import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import type { ApiSchema } from '@/api/types';
import { AppText } from '@/components/ui/AppText';
import { TouchableCard } from '@/components/ui/Card';
import { Icon, IconDisc } from '@/components/ui/Icon';
import { Tag, TagRow } from '@/components/ui/Tag';
import { PAGE_KINDS } from '@/constants/content';
import { useTheme } from '@/context/ThemeContext';
import { getExcerpt } from '@/utils/pages';
import { formatCount, joinMetadata } from '@/utils/text';

export function PageRow({ page }: { page: ApiSchema<'ContentPage'> }) {
  const { tw } = useTheme();
  const navigation = useNavigation();
  const { id, eventId, kind, title, body, distanceText, commentCount } = page;
  const excerpt = getExcerpt(body);
  return (
    <TouchableCard
      label={joinMetadata(title, distanceText, excerpt)}
      onPress={() => navigation.navigate('PageDetail', { eventId, pageId: id })}
      style={tw`flex-row items-center gap-3`}
    >
      <View style={tw`self-start`}>
        <IconDisc name={PAGE_KINDS[kind].icon} tone={PAGE_KINDS[kind].tone} />
      </View>
      <View style={tw`flex-1 gap-1`}>
        <AppText variant="rowTitle" numberOfLines={2}>
          {title}
        </AppText>
        {excerpt !== '' && (
          <AppText variant="metadata" numberOfLines={kind === 'page' ? 2 : 3}>
            {excerpt}
          </AppText>
        )}
        {(!!distanceText || commentCount > 0) && (
          <View style={tw`mt-1`}>
            <TagRow>
              {!!distanceText && (
                <Tag icon="navigate-outline" label={distanceText} tone="secondary" />
              )}
              {commentCount > 0 && (
                <Tag
                  icon="chatbubble-outline"
                  label={formatCount(commentCount, 'comment')}
                  tone="neutral"
                />
              )}
            </TagRow>
          </View>
        )}
      </View>
      <Icon name="chevron-forward" size={18} color="onSurfaceVariant" />
    </TouchableCard>
  );
}
