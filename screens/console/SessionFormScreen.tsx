import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm, useWatch } from 'react-hook-form';
import type { ApiSchema } from '@/api/types';
import { DownloadRow } from '@/components/console/DownloadRow';
import { TimeRangeFields } from '@/components/console/TimeRangeFields';
import { FormLoader } from '@/components/forms/FormLoader';
import { FormScreen } from '@/components/forms/FormScreen';
import { PickerField } from '@/components/inputs/PickerField';
import { SwitchField } from '@/components/inputs/SwitchField';
import { TextField, URL_INPUT_PROPS } from '@/components/inputs/TextField';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { combineQueries } from '@/components/ui/QueryContent';
import type { StackScreenProps } from '@/navigators/types';
import { convertToInstants } from '@/schemas/fields';
import { sessionFormSchema } from '@/schemas/schedule';
import { useEvent } from '@/services/events';
import { useDeleteSession, useSaveSession, useStaffSession } from '@/services/sessions';
import { useSpeakers } from '@/services/speakers';
import { formatCount } from '@/utils/text';
import { getDayKey, getLocalDateTime, HOUR_MS } from '@/utils/time';

type StaffSession = ApiSchema<'StaffSession'>;

function describeDeletion({ title, starCount }: StaffSession) {
  if (starCount > 0) {
    return {
      label: 'Cancel session',
      cancelLabel: 'Keep session',
      title: `Cancel ${title}?`,
      message: `It is starred by ${formatCount(starCount, 'member')}, so it stays on the schedule marked as cancelled, and they are notified.`,
    };
  }
  return {
    label: 'Delete session',
    title: `Delete ${title}?`,
    message: "Its questions, polls, feedback and attendance go with it. This can't be undone.",
  };
}

/** `localDateTime` is yyyy-MM-ddTHH:mm in the event's zone. */
function isOutsideEventDates(
  localDateTime: string,
  { startsAt, endsAt, timeZone }: ApiSchema<'Event'>,
) {
  const day = localDateTime.slice(0, 10);
  return day < getDayKey(startsAt, timeZone) || day > getDayKey(endsAt, timeZone);
}

function DoorCodeRows({ session: { id, title } }: { session: StaffSession }) {
  const navigation = useNavigation();
  return (
    <>
      <ListRow
        icon="qr-code-outline"
        title="Door code"
        subtitle="Show or reissue it"
        onPress={() => navigation.navigate('ScanCode', { type: 'session', id, name: title })}
      />
      <DownloadRow
        format="pdf"
        path={`/sessions/${id}/printouts/sign`}
        icon="print-outline"
        tone="secondary"
        title="Print the door sign"
        subtitle="Members scan it to check in"
        fileTitle={`${title} door sign`}
      />
    </>
  );
}

function SessionForm({ event, session }: { event: ApiSchema<'Event'>; session?: StaffSession }) {
  const navigation = useNavigation();
  const saveSession = useSaveSession(event.id, session?.id);
  const deleteSession = useDeleteSession(event.id);
  const speakers = useSpeakers(event.id).data ?? [];
  const form = useForm({
    resolver: zodResolver(sessionFormSchema),
    defaultValues: {
      title: session?.title ?? '',
      startsAt: getLocalDateTime((session ?? event).startsAt, event.timeZone),
      endsAt: getLocalDateTime(
        session?.endsAt ?? Date.parse(event.startsAt) + HOUR_MS,
        event.timeZone,
      ),
      room: session?.room ?? '',
      track: session?.track ?? '',
      speakerIds: session?.speakerIds ?? [],
      description: session?.description ?? '',
      virtualRoomUrl: session?.virtualRoomUrl ?? '',
      isCancelled: session?.isCancelled ?? false,
    },
  });
  const { control } = form;
  const startsAt = useWatch({ control, name: 'startsAt' });

  return (
    <FormScreen
      form={form}
      title={session ? 'Edit session' : 'New session'}
      version={session?.version}
      onSubmit={(values, version) =>
        saveSession.mutateAsync({
          ...values,
          ...convertToInstants(values, event.timeZone),
          virtualRoomUrl: values.virtualRoomUrl || null,
          version,
        })
      }
      deletion={
        session && !(session.isCancelled && session.starCount > 0)
          ? { ...describeDeletion(session), onDelete: () => deleteSession.mutateAsync(session.id) }
          : undefined
      }
    >
      {session && session.starCount > 0 && (
        <Notice
          icon="star-outline"
          message={`Starred by ${formatCount(session.starCount, 'member')}. A new time or room notifies them.`}
        />
      )}
      {session?.isCancelled && (
        <SwitchField
          control={control}
          name="isCancelled"
          label="Cancelled"
          hint="Turn off to put it back on."
        />
      )}
      <TextField control={control} name="title" label="Title" autoCapitalize="words" />
      <TimeRangeFields form={form} timeZone={event.timeZone} />
      {isOutsideEventDates(startsAt, event) && (
        <Notice
          tone="tertiary"
          icon="warning-outline"
          message="This is outside the event's dates."
        />
      )}
      <TextField control={control} name="room" label="Room" isOptional autoCapitalize="words" />
      <TextField
        control={control}
        name="track"
        label="Track"
        isOptional
        hint="Separate several with commas."
        autoCapitalize="words"
      />
      <PickerField
        control={control}
        name="speakerIds"
        label="Speakers"
        isOptional
        options={speakers.map(({ id, name, title }) => ({
          value: id,
          label: name,
          description: title,
        }))}
        emptyMessage="This event has no speakers yet."
        addAction={{
          label: 'Add a speaker',
          onPress: () => navigation.navigate('SpeakerForm', { eventId: event.id }),
        }}
      />
      <TextField control={control} name="description" label="Description" isOptional multiline />
      <TextField
        control={control}
        name="virtualRoomUrl"
        label="Stream or call link"
        isOptional
        hint="Members get it through Join, from 10 minutes before the start."
        placeholder="https://"
        {...URL_INPUT_PROPS}
      />
      {session && event.mode !== 'virtual' && <DoorCodeRows session={session} />}
    </FormScreen>
  );
}

function NewSessionForm({ eventId }: { eventId: string }) {
  return (
    <FormLoader title="New session" query={useEvent(eventId)}>
      {(event) => <SessionForm event={event} />}
    </FormLoader>
  );
}

function ExistingSessionForm({ eventId, sessionId }: { eventId: string; sessionId: string }) {
  return (
    <FormLoader
      title="Edit session"
      query={combineQueries(useEvent(eventId), useStaffSession(sessionId))}
    >
      {([event, session]) => <SessionForm event={event} session={session} />}
    </FormLoader>
  );
}

export function SessionFormScreen({ route }: StackScreenProps<'SessionForm'>) {
  const { eventId, sessionId } = route.params;
  return sessionId ? (
    <ExistingSessionForm eventId={eventId} sessionId={sessionId} />
  ) : (
    <NewSessionForm eventId={eventId} />
  );
}
