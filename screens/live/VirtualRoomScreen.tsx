import { useKeepAwake } from 'expo-keep-awake';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import type { ApiSchema } from '@/api/types';
import { IconAction } from '@/components/buttons/IconAction';
import { ActivitySheet, COLLAPSED_SHEET_HEIGHT } from '@/components/live/ActivitySheet';
import { AttendanceProgress } from '@/components/live/AttendanceProgress';
import { StreamPlayer } from '@/components/live/StreamPlayer';
import { AppText } from '@/components/ui/AppText';
import { combineQueries, QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { SkeletonBlock, SkeletonGroup, SkeletonRows } from '@/components/ui/Skeleton';
import { useTheme } from '@/context/ThemeContext';
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import type { StackScreenProps } from '@/navigators/types';
import { useSession } from '@/services/sessions';
import { useAttendance, useVirtualRoom } from '@/services/virtualRooms';

interface RoomProps {
  session: ApiSchema<'Session'>;
  room: ApiSchema<'VirtualRoom'>;
}

function Room({ session, room }: RoomProps) {
  const { tw } = useTheme();
  const attendance = useAttendance(session.id, room.attendance);
  const isKeyboardVisible = useIsKeyboardVisible();
  // There the sheet needs the space, so the title and attendance go behind it.
  const isShortScreen = useIsShortScreen();
  const [loadCount, setLoadCount] = useState(0);
  const reloadStream = () => setLoadCount(loadCount + 1);
  // Deactivating rejects on Android when the activity is already gone.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  const summary = (
    <View style={tw`gap-1.5 px-5 pb-4 pt-3`}>
      <AppText variant="subheading" role="heading" numberOfLines={2}>
        {session.title}
      </AppText>
      {attendance && <AttendanceProgress attendance={attendance} />}
    </View>
  );

  return (
    <Screen
      title={isShortScreen ? session.title : 'Virtual room'}
      actions={
        room.playback.type !== 'external' && (
          <IconAction icon="refresh" label="Reload the stream" size={22} onPress={reloadStream} />
        )
      }
    >
      {/* The player shrinks for the keyboard, and the sheet stays below it: YouTube forbids overlays. */}
      <View
        style={tw.style(
          'w-full overflow-hidden bg-brand',
          isKeyboardVisible ? 'h-28' : 'aspect-video',
        )}
      >
        <StreamPlayer key={loadCount} playback={room.playback} onReload={reloadStream} />
      </View>
      {!isShortScreen && !isKeyboardVisible && summary}
      <View style={tw`flex-1 overflow-hidden`}>
        <ScrollView contentContainerStyle={{ paddingBottom: COLLAPSED_SHEET_HEIGHT + 20 }}>
          {isShortScreen && summary}
          <AppText color="onSurfaceVariant" style={tw`px-5 pt-2`}>
            {session.description}
          </AppText>
        </ScrollView>
        <ActivitySheet session={session} />
      </View>
    </Screen>
  );
}

function RoomSkeleton() {
  return (
    <SkeletonGroup>
      <SkeletonBlock classes="aspect-video w-full rounded-2xl" />
      <SkeletonBlock classes="mb-2 h-6 w-3/5" />
      <SkeletonRows rowCount={3} />
    </SkeletonGroup>
  );
}

export function VirtualRoomScreen({ route }: StackScreenProps<'VirtualRoom'>) {
  const { eventId, sessionId } = route.params;
  const query = combineQueries(useSession(eventId, sessionId), useVirtualRoom(sessionId));
  if (query.data) return <Room session={query.data[0]} room={query.data[1]} />;
  return (
    <Screen title="Virtual room">
      <QueryContent query={query} skeleton={<RoomSkeleton />}>
        {() => null}
      </QueryContent>
    </Screen>
  );
}
