import { ConsoleListScreen } from '@/components/console/ConsoleListScreen';
import { Avatar } from '@/components/ui/Avatar';
import { ListRow } from '@/components/ui/ListRow';
import type { StackScreenProps } from '@/navigators/types';
import { useSpeakers } from '@/services/speakers';

export function ConsoleSpeakersScreen({ navigation, route }: StackScreenProps<'ConsoleSpeakers'>) {
  const { eventId } = route.params;
  return (
    <ConsoleListScreen
      title="Speakers"
      query={useSpeakers(eventId)}
      getSearchText={({ name, title }) => `${name} ${title}`}
      getSectionLabel={({ featured }) => (featured ? 'Featured' : 'Speakers')}
      renderItem={({ id, name, title, photoUrl }) => (
        <ListRow
          leading={<Avatar name={name} photoUrl={photoUrl} />}
          title={name}
          subtitle={title}
          onPress={() => navigation.navigate('SpeakerForm', { eventId, speakerId: id })}
        />
      )}
      emptyState={{
        icon: 'mic-outline',
        tone: 'secondary',
        title: 'No speakers yet',
        message: 'Add them here. Importing a schedule adds the ones it names.',
      }}
      addLabel="Add speaker"
      onAdd={() => navigation.navigate('SpeakerForm', { eventId })}
    />
  );
}
