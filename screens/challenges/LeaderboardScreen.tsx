import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import type { ApiSchema } from '@/api/types';
import { Touchable } from '@/components/buttons/Touchable';
import { MemberRow } from '@/components/people/MemberRow';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Tag } from '@/components/ui/Tag';
import { useTheme } from '@/context/ThemeContext';
import type { StackScreenProps } from '@/navigators/types';
import { useLeaderboard } from '@/services/challenges';
import { formatCount, formatNumber } from '@/utils/text';

const PODIUM_SIZE = 3;

type Entry = ApiSchema<'LeaderboardEntry'>;

function Podium({ eventId, entries }: { eventId: string; entries: Entry[] }) {
  const { tw } = useTheme();
  const navigation = useNavigation();
  const [first, second, third] = entries;
  return (
    <View
      style={tw`flex-row items-start justify-center gap-2 rounded-3xl bg-tertiaryContainer px-3 py-5`}
    >
      {[second, first, third].map((entry) => {
        if (!entry) return null;
        const { rank, member, totalPoints } = entry;
        return (
          <Touchable
            key={member.id}
            label={`Rank ${rank}, ${member.displayName}, ${formatCount(totalPoints, 'point')}`}
            onPress={() => navigation.navigate('AttendeeProfile', { eventId, userId: member.id })}
            style={tw.style('flex-1 items-center gap-1', entry !== first && 'pt-6')}
          >
            <View style={tw`rounded-full bg-tertiaryFixed p-[3px]`}>
              <Avatar
                name={member.displayName}
                photoUrl={member.photoUrl}
                size={entry === first ? 76 : 60}
              />
            </View>
            <View style={tw`-mt-4`}>
              <Tag label={`#${rank}`} tone="gold" />
            </View>
            <AppText variant="label" numberOfLines={2} style={tw`text-center`}>
              {member.displayName}
            </AppText>
            <AppText variant="caption" color="tertiary">
              {formatCount(totalPoints, 'point')}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

function EntryRow({ entry, title, onPress }: { entry: Entry; title?: string; onPress?(): void }) {
  const { tw } = useTheme();
  const { rank, member, totalPoints } = entry;
  return (
    <MemberRow
      member={member}
      title={title ?? member.displayName}
      subtitle={member.chapter}
      leading={
        <>
          <AppText variant="rowTitle" color="onSurfaceVariant" style={tw`min-w-5 text-center`}>
            {formatNumber(rank)}
          </AppText>
          <Avatar name={member.displayName} photoUrl={member.photoUrl} size={40} />
        </>
      }
      trailing={<Tag label={formatNumber(totalPoints)} icon="star" tone="tertiary" />}
      trailingIcon={null}
      onPress={onPress}
    />
  );
}

export function LeaderboardScreen({ navigation, route }: StackScreenProps<'Leaderboard'>) {
  const { eventId } = route.params;
  const query = useLeaderboard(eventId);
  const ownEntry = query.data?.ownEntry;
  return (
    <Screen title="Leaderboard" footer={ownEntry && <EntryRow entry={ownEntry} title="You" />}>
      <QueryContent query={query}>
        {({ items }) => (
          <ScrollContent>
            {items.length === 0 ? (
              <EmptyState
                icon="podium-outline"
                tone="tertiary"
                title="No points yet"
                message="Complete a challenge to take first place."
              />
            ) : (
              <Podium eventId={eventId} entries={items} />
            )}
            {items.slice(PODIUM_SIZE).map((entry) => (
              <EntryRow
                key={entry.member.id}
                entry={entry}
                onPress={() =>
                  navigation.navigate('AttendeeProfile', { eventId, userId: entry.member.id })
                }
              />
            ))}
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
