import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm, useWatch } from 'react-hook-form';
import type { ApiSchema } from '@/api/types';
import { SessionPickerField } from '@/components/console/SessionPickerField';
import { FormLoader } from '@/components/forms/FormLoader';
import { FormScreen } from '@/components/forms/FormScreen';
import { ChoiceField } from '@/components/inputs/ChoiceField';
import { SwitchField } from '@/components/inputs/SwitchField';
import { TextField } from '@/components/inputs/TextField';
import { ListRow } from '@/components/ui/ListRow';
import { CHALLENGE_KIND_LABELS } from '@/constants/challenges';
import type { StackScreenProps } from '@/navigators/types';
import { ANY_SESSION, challengeFormSchema } from '@/schemas/challenges';
import { useDeleteChallenge, useSaveChallenge, useStaffChallenges } from '@/services/challenges';
import { formatCount } from '@/utils/text';

type StaffChallenge = ApiSchema<'StaffChallenge'>;

const KIND_HINTS = {
  qr_scan: 'In-person attendees scan a code that you print or show.',
  meet_brothers: 'Counts accepted connections, including earlier ones.',
  attend_session: 'Counts a scan at the door, or 10 minutes in the virtual room.',
};

function getDefaultValues(challenge?: StaffChallenge) {
  return {
    kind: challenge?.kind ?? ('qr_scan' as const),
    title: challenge?.title ?? '',
    description: challenge?.description ?? '',
    points: String(challenge?.points ?? 25),
    targetCount: String(challenge?.targetCount ?? 3),
    // A challenge whose session was deleted needs a new choice.
    sessionId: challenge?.sessionId ?? (challenge?.isSessionUnavailable ? '' : ANY_SESSION),
    inPersonOnly: challenge?.inPersonOnly ?? false,
  };
}

function ChallengeForm({ eventId, challenge }: { eventId: string; challenge?: StaffChallenge }) {
  const navigation = useNavigation();
  const saveChallenge = useSaveChallenge(eventId, challenge?.id);
  const deleteChallenge = useDeleteChallenge(eventId);
  const form = useForm({
    resolver: zodResolver(challengeFormSchema),
    defaultValues: getDefaultValues(challenge),
  });
  const { control } = form;
  const [kind, sessionId] = useWatch({ control, name: ['kind', 'sessionId'] });
  const creditedMembers = formatCount(challenge?.completionCount ?? 0, 'member');

  return (
    <FormScreen
      form={form}
      title={challenge ? 'Edit challenge' : 'New challenge'}
      version={challenge?.version}
      onSubmit={(values, version) => saveChallenge.mutateAsync({ ...values, version })}
      deletion={
        challenge && {
          label: 'Delete challenge',
          title: `Delete ${challenge.title}?`,
          message: `It leaves everyone's list and can no longer be completed. Points already earned by ${creditedMembers} stay.`,
          onDelete: () => deleteChallenge.mutateAsync(challenge.id),
        }
      }
    >
      {!challenge && (
        <ChoiceField
          control={control}
          name="kind"
          label="How it's completed"
          labels={CHALLENGE_KIND_LABELS}
          hint={KIND_HINTS[kind]}
        />
      )}
      {challenge?.kind === 'qr_scan' && (
        <ListRow
          icon="qr-code-outline"
          title="QR code"
          subtitle="Show or reissue it"
          onPress={() =>
            navigation.navigate('ScanCode', {
              type: 'challenge',
              id: challenge.id,
              name: challenge.title,
            })
          }
        />
      )}
      <TextField
        control={control}
        name="title"
        label="Title"
        placeholder="Visit the sponsor hall"
      />
      <TextField
        control={control}
        name="points"
        label="Points"
        inputMode="numeric"
        hint={
          challenge?.completionCount
            ? `A change doesn't affect the ${creditedMembers} already credited.`
            : undefined
        }
      />
      {kind === 'attend_session' && (
        <SessionPickerField
          control={control}
          name="sessionId"
          label="Session"
          eventId={eventId}
          defaultOption={{ value: ANY_SESSION, label: 'Any sessions' }}
        />
      )}
      {kind === 'attend_session' && sessionId === ANY_SESSION && (
        <TextField
          control={control}
          name="targetCount"
          label="Sessions to attend"
          inputMode="numeric"
        />
      )}
      {kind === 'meet_brothers' && (
        <TextField
          control={control}
          name="targetCount"
          label="Brothers to meet"
          inputMode="numeric"
        />
      )}
      <TextField control={control} name="description" label="Hint" isOptional multiline />
      {kind !== 'qr_scan' && (
        <SwitchField
          control={control}
          name="inPersonOnly"
          label="In person only"
          hint="Remote attendees won't see it."
        />
      )}
    </FormScreen>
  );
}

export function ChallengeFormScreen({ route }: StackScreenProps<'ChallengeForm'>) {
  const { eventId, challengeId } = route.params;
  const query = useStaffChallenges(eventId);
  if (!challengeId) return <ChallengeForm eventId={eventId} />;
  const data = query.data && (query.data.items.find(({ id }) => id === challengeId) ?? null);
  return (
    <FormLoader title="Edit challenge" query={{ ...query, data }}>
      {(challenge) => <ChallengeForm eventId={eventId} challenge={challenge} />}
    </FormLoader>
  );
}
