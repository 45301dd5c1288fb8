import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import type { ApiSchema } from '@/api/types';
import { SessionPickerField } from '@/components/console/SessionPickerField';
import { FormLoader } from '@/components/forms/FormLoader';
import { FormScreen } from '@/components/forms/FormScreen';
import { TextField } from '@/components/inputs/TextField';
import { createQuestionValues, QuestionBuilder } from '@/components/surveys/QuestionBuilder';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { SURVEY_QUESTION_TYPE_LABELS } from '@/constants/labels';
import { useTheme } from '@/context/ThemeContext';
import type { StackScreenProps } from '@/navigators/types';
import { surveyFormSchema, type SurveyFormValues } from '@/schemas/surveys';
import { useDeleteSurvey, useSaveSurvey, useSurvey } from '@/services/surveys';
import { formatCount, joinMetadata } from '@/utils/text';

interface SurveyFormProps {
  eventId: string;
  sessionId?: string;
  survey?: ApiSchema<'Survey'>;
}

/** Feedback opened from a session starts with the usual two questions. */
function createDefaultValues({ sessionId, survey }: SurveyFormProps): SurveyFormValues {
  if (survey) {
    const questions = survey.questions.map((question) =>
      question.options.length > 0 ? question : { ...question, options: ['', ''] },
    );
    return { title: survey.title, sessionId: survey.sessionId ?? '', questions };
  }
  if (!sessionId) return { title: '', sessionId: '', questions: [createQuestionValues()] };
  const questions = [
    createQuestionValues('rating', 'How useful was this session?'),
    createQuestionValues('text', 'What could be better?'),
  ];
  return { title: 'Session feedback', sessionId, questions };
}

function FrozenQuestions({ questions }: Pick<ApiSchema<'Survey'>, 'questions'>) {
  const { tw } = useTheme();
  return (
    <View style={tw`gap-3`}>
      <Notice
        icon="lock-closed-outline"
        message="Members have started answering, so only the title can change."
      />
      {questions.map(({ id, prompt, type, isRequired }) => (
        <ListRow
          key={id}
          title={prompt}
          subtitle={joinMetadata(
            SURVEY_QUESTION_TYPE_LABELS[type],
            isRequired ? 'Required' : 'Optional',
          )}
        />
      ))}
    </View>
  );
}

function SurveyForm(props: SurveyFormProps) {
  const { eventId, survey } = props;
  const saveSurvey = useSaveSurvey(eventId, survey?.id);
  const deleteSurvey = useDeleteSurvey(eventId);
  const [defaultValues] = useState(() => createDefaultValues(props));
  const form = useForm({ resolver: zodResolver(surveyFormSchema), defaultValues });
  const { control } = form;
  const isFrozen = !!survey?.responseCount;
  // `survey` is as it was when the form opened; a deletion must name the current count.
  const responseCount = useSurvey(eventId, survey?.id).data?.responseCount ?? 0;
  return (
    <FormScreen
      form={form}
      title={survey ? 'Edit survey' : 'New survey'}
      version={survey?.version}
      onSubmit={(values, version) => saveSurvey.mutateAsync({ ...values, version })}
      deletion={
        survey && {
          label: 'Delete survey',
          title: `Delete ${survey.title}?`,
          message: `Its questions and ${formatCount(responseCount, 'response')} will be deleted too.`,
          onDelete: () => deleteSurvey.mutateAsync(survey.id),
        }
      }
    >
      <TextField control={control} name="title" label="Title" placeholder="How was your week?" />
      {isFrozen ? (
        <FrozenQuestions questions={survey.questions} />
      ) : (
        <>
          <SessionPickerField
            control={control}
            name="sessionId"
            label="About"
            hint="A survey about a session is also on its Feedback tab."
            eventId={eventId}
            defaultOption={{ value: '', label: 'The whole event' }}
          />
          <QuestionBuilder control={control} />
        </>
      )}
    </FormScreen>
  );
}

export function SurveyFormScreen({ route }: StackScreenProps<'SurveyForm'>) {
  const { eventId, sessionId, surveyId } = route.params;
  const query = useSurvey(eventId, surveyId);
  if (!surveyId) return <SurveyForm eventId={eventId} sessionId={sessionId} />;
  return (
    <FormLoader title="Edit survey" query={query}>
      {(survey) => <SurveyForm eventId={eventId} survey={survey} />}
    </FormLoader>
  );
}
