import { View } from 'react-native';
import type { ApiSchema } from '@/api/types';
import { AppText } from '@/components/ui/AppText';
import { TouchableCard } from '@/components/ui/Card';
import { Tag, type TagProps, TagRow } from '@/components/ui/Tag';
import { EVENT_MODE_LABELS } from '@/constants/labels';
import { useTheme } from '@/context/ThemeContext';
import { useCurrentTime } from '@/store/deviceTime';
import { formatEventSummary } from '@/utils/events';
import { getDayDifference, getTimeStatus } from '@/utils/time';
import { EventBanner } from './EventBanner';

type Event = ApiSchema<'Event'>;

const BANNER_ASPECT_RATIO = 2.6;

function getStatusTag(event: Event, nowMs: number): TagProps {
  const status = getTimeStatus(event, nowMs);
  if (status === 'live') return { label: 'Happening now', icon: 'radio-outline' };
  if (status === 'ended') return { label: 'Ended', tone: 'neutral' };
  const dayCount = getDayDifference(nowMs, event.startsAt, event.timeZone);
  return { label: ['Today', 'Tomorrow'][dayCount] ?? `In ${dayCount} days`, tone: 'tertiary' };
}

export function EventListItem({ event, onPress }: { event: Event; onPress(): void }) {
  const { tw } = useTheme();
  const statusTag = getStatusTag(event, useCurrentTime());
  const summary = formatEventSummary(event);
  return (
    <TouchableCard
      label={[event.name, summary, statusTag.label, EVENT_MODE_LABELS[event.mode]].join(', ')}
      onPress={onPress}
      style={tw`overflow-hidden rounded-3xl p-0`}
    >
      <EventBanner bannerUrl={event.bannerUrl} style={{ aspectRatio: BANNER_ASPECT_RATIO }} />
      <View style={tw`gap-1.5 p-4`}>
        <AppText variant="overline" color="primary" numberOfLines={1}>
          {summary}
        </AppText>
        <AppText variant="heading" numberOfLines={3}>
          {event.name}
        </AppText>
        <TagRow>
          <Tag {...statusTag} />
          <Tag label={EVENT_MODE_LABELS[event.mode]} tone="secondary" />
        </TagRow>
      </View>
    </TouchableCard>
  );
}
