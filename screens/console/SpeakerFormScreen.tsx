import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import type { ApiSchema } from '@/api/types';
import { FormLoader } from '@/components/forms/FormLoader';
import { FormScreen } from '@/components/forms/FormScreen';
import { ImageField } from '@/components/inputs/ImageField';
import { SwitchField } from '@/components/inputs/SwitchField';
import { TextField } from '@/components/inputs/TextField';
import type { StackScreenProps } from '@/navigators/types';
import { speakerFormSchema } from '@/schemas/schedule';
import { useDeleteSpeaker, useSaveSpeaker, useSpeaker } from '@/services/speakers';

const NEW_SPEAKER = { name: '', title: '', bio: '', photoUrl: null, featured: false };

function SpeakerForm({ eventId, speaker }: { eventId: string; speaker?: ApiSchema<'Speaker'> }) {
  const saveSpeaker = useSaveSpeaker(eventId, speaker?.id);
  const deleteSpeaker = useDeleteSpeaker(eventId);
  const form = useForm({
    resolver: zodResolver(speakerFormSchema),
    defaultValues: speaker ?? NEW_SPEAKER,
  });
  const { control } = form;
  return (
    <FormScreen
      form={form}
      title={speaker ? 'Edit speaker' : 'New speaker'}
      version={speaker?.version}
      onSubmit={(values, version) => saveSpeaker.mutateAsync({ ...values, version })}
      deletion={
        speaker && {
          label: 'Delete speaker',
          title: `Delete ${speaker.name}?`,
          message: 'The photo and biography go too. The sessions stay, without this speaker.',
          onDelete: () => deleteSpeaker.mutateAsync(speaker.id),
        }
      }
    >
      <ImageField
        control={control}
        name="photoUrl"
        label="Photo"
        isOptional
        purpose="speaker_photo"
        eventId={eventId}
        shape="portrait"
      />
      <TextField control={control} name="name" label="Name" autoCapitalize="words" />
      <TextField
        control={control}
        name="title"
        label="Title"
        isOptional
        placeholder="Grand President"
        autoCapitalize="words"
      />
      <TextField control={control} name="bio" label="Biography" isOptional multiline />
      <SwitchField
        control={control}
        name="featured"
        label="Featured"
        hint="Listed first among the speakers."
      />
    </FormScreen>
  );
}

export function SpeakerFormScreen({ route }: StackScreenProps<'SpeakerForm'>) {
  const { eventId, speakerId } = route.params;
  const query = useSpeaker(eventId, speakerId);
  if (!speakerId) return <SpeakerForm eventId={eventId} />;
  return (
    <FormLoader title="Edit speaker" query={query}>
      {(speaker) => <SpeakerForm eventId={eventId} speaker={speaker} />}
    </FormLoader>
  );
}
