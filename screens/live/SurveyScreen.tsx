import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import type { ApiSchema } from '@/api/types';
import { FormScreen } from '@/components/forms/FormScreen';
import { AnswerField } from '@/components/surveys/AnswerField';
import { AppText } from '@/components/ui/AppText';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { FormSkeleton } from '@/components/ui/Skeleton';
import { useTheme } from '@/context/ThemeContext';
import { useSessionOptions } from '@/hooks/useSessionOptions';
import type { StackScreenProps } from '@/navigators/types';
import { convertToAnswers, createAnswersSchema, getAnswerFieldName } from '@/schemas/surveys';
import { useSubmitSurvey, useSurvey } from '@/services/surveys';
import { playHaptic } from '@/utils/haptics';

function ResponseForm({ survey, title }: { survey: ApiSchema<'Survey'>; title: string }) {
  const { tw } = useTheme();
  const { questions } = survey;
  const sessionTitle = useSessionOptions(survey.eventId).getSessionTitle(survey.sessionId);
  const submitSurvey = useSubmitSurvey(survey);
  const form = useForm({
    resolver: zodResolver(createAnswersSchema(questions)),
    defaultValues: Object.fromEntries(
      questions.map((question) => [getAnswerFieldName(question), '']),
    ),
  });
  return (
    <FormScreen
      form={form}
      title={title}
      submitLabel="Send answers"
      onSubmit={(values) => submitSurvey.mutateAsync(convertToAnswers(questions, values))}
      // The screen stays, and thanks the member once the survey is marked as submitted.
      onSubmitted={() => playHaptic('success')}
    >
      <View style={tw`gap-3`}>
        <View style={tw`gap-1`}>
          {sessionTitle && (
            <AppText variant="overline" color="primary">
              {sessionTitle}
            </AppText>
          )}
          <AppText variant="title" role="heading">
            {survey.title}
          </AppText>
        </View>
        <Notice icon="lock-closed-outline" message="Staff see the results without names." />
      </View>
      {questions.map((question) => (
        <AnswerField key={question.id} control={form.control} question={question} />
      ))}
    </FormScreen>
  );
}

export function SurveyScreen({ navigation, route }: StackScreenProps<'Survey'>) {
  const query = useSurvey(route.params.eventId, route.params.surveyId);
  const survey = query.data;
  const title = survey?.sessionId ? 'Feedback' : 'Survey';
  if (survey && !survey.isSubmitted) return <ResponseForm survey={survey} title={title} />;
  return (
    <Screen title={title}>
      <QueryContent query={query} skeleton={<FormSkeleton />}>
        {() => (
          <EmptyState
            icon="checkmark"
            title="Thank you"
            message="Your answers were sent."
            action={{ label: 'Done', onPress: navigation.goBack }}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
