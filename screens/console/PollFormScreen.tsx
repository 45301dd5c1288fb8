import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import type { ApiSchema } from '@/api/types';
import { SessionPickerField } from '@/components/console/SessionPickerField';
import { FormLoader } from '@/components/forms/FormLoader';
import { FormScreen } from '@/components/forms/FormScreen';
import { SwitchField } from '@/components/inputs/SwitchField';
import { TextField } from '@/components/inputs/TextField';
import { OptionsField } from '@/components/polls/OptionsField';
import type { StackScreenProps } from '@/navigators/types';
import { pollFormSchema } from '@/schemas/polls';
import { useDeletePoll, usePoll, useSavePoll } from '@/services/polls';

interface PollFormProps {
  eventId: string;
  sessionId?: string;
  poll?: ApiSchema<'Poll'>;
}

function PollForm({ eventId, sessionId = '', poll }: PollFormProps) {
  const savePoll = useSavePoll(poll?.id);
  const deletePoll = useDeletePoll();
  const form = useForm({
    resolver: zodResolver(pollFormSchema),
    defaultValues: { sessionId, question: '', options: ['', ''], ...poll, isLive: false },
  });
  const { control } = form;
  return (
    <FormScreen
      form={form}
      title={poll ? 'Edit poll' : 'New poll'}
      version={poll?.version}
      onSubmit={({ isLive, ...values }, version) =>
        savePoll.mutateAsync({ ...values, status: isLive ? 'live' : undefined, version })
      }
      deletion={
        poll && {
          label: 'Delete poll',
          title: 'Delete this poll?',
          message: 'Its answers, and any votes, will be deleted too.',
          onDelete: () => deletePoll.mutateAsync(poll),
        }
      }
    >
      {!poll && (
        <SessionPickerField control={control} name="sessionId" label="Session" eventId={eventId} />
      )}
      <TextField control={control} name="question" label="Question" />
      <OptionsField control={control} name="options" label="Answers" />
      <SwitchField
        control={control}
        name="isLive"
        label="Open for voting now"
        hint="Once it's open, the wording can't change."
      />
    </FormScreen>
  );
}

export function PollFormScreen({ route }: StackScreenProps<'PollForm'>) {
  const { eventId, sessionId, pollId } = route.params;
  const query = usePoll(eventId, pollId);
  if (!pollId) return <PollForm eventId={eventId} sessionId={sessionId} />;
  return (
    <FormLoader title="Edit poll" query={query}>
      {(poll) => <PollForm eventId={eventId} poll={poll} />}
    </FormLoader>
  );
}
