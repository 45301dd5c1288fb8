import { View } from 'react-native';
import type { ApiSchema } from '@/api/types';
import { AppText } from '@/components/ui/AppText';
import { TagRow } from '@/components/ui/Tag';
import { useTheme } from '@/context/ThemeContext';
import { formatEventSummary } from '@/utils/events';
import { CheckInTag } from './CheckInTag';
import { EventBanner } from './EventBanner';

/** A longer name takes the banner's whole width, in smaller type. */
const MAX_SHORT_NAME_LENGTH = 36;

export function EventHero({ event }: { event: ApiSchema<'Event'> }) {
  const { tw } = useTheme();
  const isLongName = event.name.length > MAX_SHORT_NAME_LENGTH;
  return (
    <EventBanner bannerUrl={event.bannerUrl} style={tw`min-h-42 justify-end rounded-[28px]`}>
      <View style={tw.style('gap-1.5 p-5', !isLongName && 'w-[74%] pr-0')}>
        <TagRow>
          <CheckInTag registration={event.registration} />
        </TagRow>
        <AppText
          variant={isLongName ? 'heading' : 'title'}
          color="onBrand"
          role="heading"
          numberOfLines={4}
        >
          {event.name}
        </AppText>
        <AppText variant="metadata" color="onBrandVariant" numberOfLines={2}>
          {formatEventSummary(event)}
        </AppText>
      </View>
    </EventBanner>
  );
}
