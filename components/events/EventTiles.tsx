import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import type { ApiSchema } from '@/api/types';
import { AppText } from '@/components/ui/AppText';
import { TouchableCard } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/Icon';
import { useTheme } from '@/context/ThemeContext';

const COMMON_TILES = [
  { label: 'Schedule', icon: 'calendar-outline', tone: 'primary', tab: 'Schedule' },
  { label: 'Agenda', icon: 'star-outline', tone: 'tertiary', screen: 'Agenda' },
  { label: 'Speakers', icon: 'mic-outline', tone: 'secondary', screen: 'Speakers' },
  { label: 'Sponsors', icon: 'ribbon-outline', tone: 'secondary', screen: 'Sponsors' },
  { label: 'Attendees', icon: 'people-outline', tone: 'primary', tab: 'People' },
  { label: 'Challenges', icon: 'trophy-outline', tone: 'tertiary', screen: 'Challenges' },
  { label: 'Pages', icon: 'document-text-outline', tone: 'primary', screen: 'Pages' },
] as const;

const IN_PERSON_TILES = [
  ...COMMON_TILES,
  { label: 'Maps', icon: 'map-outline', tone: 'secondary', screen: 'Maps' },
  { label: 'Guides', icon: 'compass-outline', tone: 'primary', screen: 'Guides' },
] as const;

const REMOTE_TILES = [
  ...COMMON_TILES,
  { label: 'Connections', icon: 'link-outline', tone: 'secondary', screen: 'Connections' },
  { label: 'Surveys', icon: 'clipboard-outline', tone: 'tertiary', screen: 'Surveys' },
] as const;

export function isAttendingRemotely({ mode, registration }: ApiSchema<'Event'>): boolean {
  return mode === 'virtual' || registration?.attendanceMode === 'remote';
}

export function EventTiles({ event }: { event: ApiSchema<'Event'> }) {
  const { tw } = useTheme();
  const navigation = useNavigation();
  const eventId = event.id;
  const tiles = isAttendingRemotely(event) ? REMOTE_TILES : IN_PERSON_TILES;

  function openTile(tile: (typeof tiles)[number]) {
    if ('tab' in tile) navigation.navigate('EventTabs', { eventId, screen: tile.tab });
    else navigation.navigate(tile.screen, { eventId });
  }

  return (
    <View style={tw`-m-1 flex-row flex-wrap`}>
      {tiles.map((tile) => (
        <View key={tile.label} style={tw`w-1/3 p-1`}>
          <TouchableCard
            label={tile.label}
            onPress={() => openTile(tile)}
            style={tw`items-center gap-1.5 px-1 py-2.5`}
          >
            <IconDisc name={tile.icon} tone={tile.tone} />
            <AppText variant="label" numberOfLines={1} adjustsFontSizeToFit style={tw`text-[13px]`}>
              {tile.label}
            </AppText>
          </TouchableCard>
        </View>
      ))}
    </View>
  );
}
