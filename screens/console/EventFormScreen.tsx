import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import type { ApiSchema } from '@/api/types';
import { TimeRangeFields } from '@/components/console/TimeRangeFields';
import { FormLoader } from '@/components/forms/FormLoader';
import { FormScreen } from '@/components/forms/FormScreen';
import { ChoiceField } from '@/components/inputs/ChoiceField';
import { ImageField } from '@/components/inputs/ImageField';
import { PickerField } from '@/components/inputs/PickerField';
import { TextField } from '@/components/inputs/TextField';
import { EVENT_MODE_LABELS } from '@/constants/labels';
import type { StackNavigation, StackScreenProps } from '@/navigators/types';
import { convertToInstants } from '@/schemas/fields';
import { eventFormSchema } from '@/schemas/schedule';
import { useDeleteEvent, useEvent, useSaveEvent } from '@/services/events';
import type { Confirmation } from '@/store/confirmation';
import { getDeviceTimeZone } from '@/store/deviceTime';
import { getDayKey, getLocalDateTime } from '@/utils/time';
import { listTimeZoneOptions } from '@/utils/timeZones';

type Event = ApiSchema<'Event'>;

const MODE_CHANGE_EFFECTS = {
  in_person: 'Remote members will become in-person attendees.',
  virtual: 'Every member will become remote, and check-ins are cleared.',
  hybrid: undefined,
};

const TIME_ZONE_CHANGE_HINT =
  "Sessions don't move with the zone, so their clock times will change. Check them afterwards.";

function getDefaultValues(event?: Event) {
  const timeZone = event?.timeZone ?? getDeviceTimeZone();
  const today = getDayKey(Date.now(), timeZone);
  return {
    name: event?.name ?? '',
    mode: event?.mode ?? 'hybrid',
    location: event?.location ?? '',
    timeZone,
    startsAt: event ? getLocalDateTime(event.startsAt, timeZone) : `${today}T09:00`,
    endsAt: event ? getLocalDateTime(event.endsAt, timeZone) : `${today}T22:00`,
    bannerUrl: event?.bannerUrl ?? null,
    drawingThreshold: String(event?.drawingThreshold ?? 100),
    drawingRules: event?.drawingRules ?? '',
  };
}

function EventForm({ event }: { event?: Event }) {
  const navigation = useNavigation<StackNavigation>();
  const saveEvent = useSaveEvent(event?.id);
  const deleteEvent = useDeleteEvent();
  const [defaultValues] = useState(() => getDefaultValues(event));
  const [timeZoneOptions] = useState(() => listTimeZoneOptions(defaultValues.timeZone));
  const form = useForm({ resolver: zodResolver(eventFormSchema), defaultValues });
  const { control } = form;
  const [timeZone, mode] = useWatch({ control, name: ['timeZone', 'mode'] });
  const modeChangeEffect = event && mode !== event.mode ? MODE_CHANGE_EFFECTS[mode] : undefined;

  function describeModeChange(): Confirmation | undefined {
    if (!modeChangeEffect) return undefined;
    return {
      title: `Change the format to ${EVENT_MODE_LABELS[mode].toLowerCase()}?`,
      message: `${modeChangeEffect} Changing it back doesn't undo this.`,
      confirmLabel: 'Change format',
      isDestructive: true,
    };
  }

  function openConsole({ id: eventId }: Event) {
    navigation.reset({
      index: 2,
      routes: [
        { name: 'EventList' },
        { name: 'EventTabs', params: { eventId } },
        { name: 'Console', params: { eventId } },
      ],
    });
  }

  return (
    <FormScreen
      form={form}
      title={event ? 'Event details' : 'New event'}
      submitLabel={event ? 'Save' : 'Create event'}
      version={event?.version}
      getConfirmation={describeModeChange}
      onSubmit={(values, version) =>
        saveEvent.mutateAsync({ ...values, ...convertToInstants(values, values.timeZone), version })
      }
      onSubmitted={event ? undefined : openConsole}
      deletion={
        event && {
          label: 'Delete event',
          title: `Delete ${event.name}?`,
          message:
            "Its schedule, content, registrations, connections, points and survey answers go with it, for everyone. This can't be undone.",
          onDelete: () => deleteEvent.mutateAsync(event.id),
          onDeleted: () => navigation.popToTop(),
        }
      }
    >
      <TextField
        control={control}
        name="name"
        label="Name"
        placeholder="Grand Conclave"
        autoCapitalize="words"
      />
      <ChoiceField
        control={control}
        name="mode"
        label="Format"
        labels={EVENT_MODE_LABELS}
        hint={modeChangeEffect}
      />
      <TextField
        control={control}
        name="location"
        label="Location"
        isOptional
        placeholder="Chicago"
        autoCapitalize="words"
      />
      <PickerField
        control={control}
        name="timeZone"
        label="Time zone"
        hint={event && timeZone !== event.timeZone ? TIME_ZONE_CHANGE_HINT : undefined}
        options={timeZoneOptions}
      />
      <TimeRangeFields form={form} timeZone={timeZone} />
      <ImageField
        control={control}
        name="bannerUrl"
        label="Banner"
        isOptional
        hint="A wide image works best."
        purpose="event_banner"
        eventId={event?.id}
        shape="wide"
      />
      <TextField
        control={control}
        name="drawingThreshold"
        label="Points to enter the prize drawing"
        inputMode="numeric"
      />
      <TextField control={control} name="drawingRules" label="Drawing rules" isOptional multiline />
    </FormScreen>
  );
}

export function EventFormScreen({ route }: StackScreenProps<'EventForm'>) {
  const { eventId } = route.params;
  const query = useEvent(eventId);
  if (!eventId) return <EventForm />;
  return (
    <FormLoader title="Event details" query={query}>
      {(event) => <EventForm event={event} />}
    </FormLoader>
  );
}
