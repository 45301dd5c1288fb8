import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Touchable } from '@/components/buttons/Touchable';
import { AppText } from '@/components/ui/AppText';
import { RemoteImage } from '@/components/ui/RemoteImage';
import { useTheme } from '@/context/ThemeContext';
import { useAnnouncements } from '@/services/announcements';
import { useCurrentTime, useDeviceTimeZone } from '@/store/deviceTime';
import { joinMetadata } from '@/utils/text';
import { formatTimeAgo } from '@/utils/time';

export function LatestAnnouncement({ eventId }: { eventId: string }) {
  const { tw } = useTheme();
  const navigation = useNavigation();
  const nowMs = useCurrentTime();
  const timeZone = useDeviceTimeZone();
  const announcement = useAnnouncements(eventId).data?.[0];
  if (!announcement) return null;

  const { title, body, imageUrl, sentAt } = announcement;
  const overline = joinMetadata('Announcement', formatTimeAgo(sentAt, nowMs, timeZone));
  return (
    <Touchable
      label={`${overline}: ${title}`}
      onPress={() => navigation.navigate('Notifications', { eventId, tab: 'announcements' })}
      style={tw`flex-row items-center gap-3 rounded-2xl bg-primaryContainer px-4 py-3.5`}
    >
      <View style={tw`flex-1 gap-0.5`}>
        <AppText variant="overline" color="primary">
          {overline}
        </AppText>
        <AppText variant="rowTitle" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="metadata" color="onSurface" numberOfLines={1}>
          {body}
        </AppText>
      </View>
      {imageUrl && <RemoteImage url={imageUrl} style={tw`h-14 w-14 rounded-xl`} />}
    </Touchable>
  );
}
