import { View } from 'react-native';
import { DownloadRow } from '@/components/console/DownloadRow';
import { QuestionResultCard } from '@/components/surveys/QuestionResultCard';
import { AppText } from '@/components/ui/AppText';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { DetailSkeleton } from '@/components/ui/Skeleton';
import { useTheme } from '@/context/ThemeContext';
import { useSessionOptions } from '@/hooks/useSessionOptions';
import type { StackScreenProps } from '@/navigators/types';
import { useSurvey, useSurveyResults } from '@/services/surveys';
import { formatCount, joinMetadata } from '@/utils/text';

export function SurveyResultsScreen({ route }: StackScreenProps<'SurveyResults'>) {
  const { tw } = useTheme();
  const { eventId, surveyId } = route.params;
  const sessionId = useSurvey(eventId, surveyId).data?.sessionId ?? null;
  const sessionTitle = useSessionOptions(eventId).getSessionTitle(sessionId);
  return (
    <Screen title="Results">
      <QueryContent query={useSurveyResults(eventId, surveyId)} skeleton={<DetailSkeleton />}>
        {({ title, responseCount, questions }) => (
          <ScrollContent>
            <View style={tw`gap-1`}>
              <AppText variant="overline" color="primary">
                {joinMetadata(sessionTitle, formatCount(responseCount, 'response'))}
              </AppText>
              <AppText variant="title" role="heading">
                {title}
              </AppText>
            </View>
            {responseCount === 0 ? (
              <EmptyState
                icon="stats-chart-outline"
                title="No responses yet"
                message="An announcement is a good way to ask for them."
              />
            ) : (
              <>
                {questions.map((result) => (
                  <QuestionResultCard key={result.id} result={result} />
                ))}
                <DownloadRow
                  format="csv"
                  path={`/surveys/${surveyId}/exports/answers`}
                  icon="download-outline"
                  title="Export the answers"
                  subtitle="A CSV file, without names"
                  fileTitle={joinMetadata(title, sessionTitle)}
                />
              </>
            )}
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
