import { AppButton } from '@/components/buttons/AppButton';
import { ConsoleListScreen } from '@/components/console/ConsoleListScreen';
import { ListRow } from '@/components/ui/ListRow';
import { useSessionOptions } from '@/hooks/useSessionOptions';
import type { StackScreenProps } from '@/navigators/types';
import { useSurveys } from '@/services/surveys';
import { formatCount, joinMetadata } from '@/utils/text';

export function ConsoleSurveysScreen({ navigation, route }: StackScreenProps<'ConsoleSurveys'>) {
  const { eventId } = route.params;
  const { getSessionTitle } = useSessionOptions(eventId);
  return (
    <ConsoleListScreen
      title="Surveys and feedback"
      query={useSurveys(eventId)}
      getSearchText={({ title, sessionId }) => `${title} ${getSessionTitle(sessionId) ?? ''}`}
      renderItem={({ id: surveyId, title, sessionId, responseCount }) => (
        <ListRow
          title={getSessionTitle(sessionId) ?? title}
          subtitle={joinMetadata(
            formatCount(responseCount ?? 0, 'response'),
            sessionId !== null && title,
          )}
          onPress={() => navigation.navigate('SurveyForm', { eventId, surveyId })}
          action={
            <AppButton
              size="small"
              variant="tonal"
              label="Results"
              accessibilityLabel={`Results of ${joinMetadata(title, getSessionTitle(sessionId))}`}
              onPress={() => navigation.navigate('SurveyResults', { eventId, surveyId })}
            />
          }
        />
      )}
      emptyState={{
        icon: 'clipboard-outline',
        title: 'No surveys yet',
        message: 'Ask about the whole event, or collect feedback on one session.',
      }}
      addLabel="Add survey"
      onAdd={() => navigation.navigate('SurveyForm', { eventId })}
    />
  );
}
