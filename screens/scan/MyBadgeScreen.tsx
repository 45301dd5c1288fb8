import { View } from 'react-native';
import type { ApiSchema } from '@/api/types';
import { CheckInTag } from '@/components/events/CheckInTag';
import { EventBanner } from '@/components/events/EventBanner';
import { ScanCodeImage } from '@/components/scan/ScanCodeImage';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { combineQueries, QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SkeletonBlock, SkeletonGroup } from '@/components/ui/Skeleton';
import { useTheme } from '@/context/ThemeContext';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import type { StackScreenProps } from '@/navigators/types';
import { useEvent } from '@/services/events';
import { useProfile } from '@/services/profile';
import { formatAffiliation } from '@/utils/members';

const BANNER_ASPECT_RATIO = 3.35;

function MemberBadge({
  event,
  profile,
}: {
  event: ApiSchema<'Event'>;
  profile: ApiSchema<'Profile'>;
}) {
  const { tw } = useTheme();
  // There the photo is left out, so that the QR code can be scanned without scrolling.
  const isShortScreen = useIsShortScreen();
  const { registration } = event;
  if (registration?.attendanceMode !== 'in_person') {
    return (
      <EmptyState
        icon="qr-code-outline"
        tone="secondary"
        title="No badge needed"
        message="Badges are for in-person attendees. You can connect with brothers from People."
      />
    );
  }
  return (
    <ScrollContent>
      <Card style={tw`overflow-hidden rounded-[28px] p-0`}>
        {!isShortScreen && (
          <>
            <EventBanner bannerUrl={event.bannerUrl} style={{ aspectRatio: BANNER_ASPECT_RATIO }} />
            <View style={tw`-mb-3 -mt-10 self-center rounded-full bg-surface p-1`}>
              <Avatar name={profile.displayName} photoUrl={profile.photoUrl} size={76} />
            </View>
          </>
        )}
        <View style={tw`items-center gap-2 p-5 pb-6`}>
          <AppText variant="title" role="heading" numberOfLines={2} style={tw`text-center`}>
            {profile.displayName}
          </AppText>
          <AppText color="onSurfaceVariant" numberOfLines={2} style={tw`-mt-1 text-center`}>
            {formatAffiliation(profile)}
          </AppText>
          <View style={tw`mb-2`}>
            <CheckInTag registration={registration} />
          </View>
          <ScanCodeImage code={registration.badgeCode} label="Badge code" />
        </View>
      </Card>
      <AppText color="onSurfaceVariant" style={tw`text-center`}>
        {'Show this at the desk, or to a brother you meet.\nIt works without a connection.'}
      </AppText>
    </ScrollContent>
  );
}

export function MyBadgeScreen({ route }: StackScreenProps<'MyBadge'>) {
  const query = combineQueries(useEvent(route.params.eventId), useProfile());
  const skeleton = (
    <SkeletonGroup>
      <SkeletonBlock classes="h-140 rounded-[28px]" />
    </SkeletonGroup>
  );
  return (
    <Screen title="My badge">
      <QueryContent query={query} skeleton={skeleton}>
        {([event, profile]) => <MemberBadge event={event} profile={profile} />}
      </QueryContent>
    </Screen>
  );
}
