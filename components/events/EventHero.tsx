import { View } from 'react-native';
import type { ApiSchema } from '@/api/types';
import { AppText } from '@/components/ui/AppText';
import { TagRow } from '@/components/ui/Tag';
import { useTheme } from '@/context/ThemeContext';
import { formatEventSummary } from '@/utils/events';
import { CheckInTag } from './CheckInTag';
import { EventBanner } from './EventBanner';

export function EventHero({ event }: { event: ApiSchema<'Event'> }) {
  const { tw } = useTheme();
  return (
    <EventBanner bannerUrl={event.bannerUrl} style={tw`min-h-42 justify-end rounded-[28px]`}>
      <View style={tw`w-[74%] gap-1.5 p-5 pr-0`}>
        <TagRow>
          <CheckInTag registration={event.registration} />
        </TagRow>
        <AppText variant="title" color="onBrand" role="heading" numberOfLines={4}>
          {event.name}
        </AppText>
        <AppText variant="metadata" color="onBrandVariant" numberOfLines={2}>
          {formatEventSummary(event)}
        </AppText>
      </View>
    </EventBanner>
  );
}
