import { useNavigation } from '@react-navigation/native';
import type { ApiSchema } from '@/api/types';
import { Avatar } from '@/components/ui/Avatar';
import { ListRow } from '@/components/ui/ListRow';

export function SpeakerRow({ speaker }: { speaker: ApiSchema<'Speaker'> }) {
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<Avatar name={speaker.name} photoUrl={speaker.photoUrl} />}
      title={speaker.name}
      subtitle={speaker.title}
      onPress={() =>
        navigation.navigate('SpeakerDetail', { eventId: speaker.eventId, speakerId: speaker.id })
      }
    />
  );
}
