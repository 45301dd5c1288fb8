import type { ApiSchema } from '@/api/types';
import { SurveyRow } from '@/components/surveys/SurveyRow';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { SectionCardList } from '@/components/ui/SectionCardList';
import { useSessionOptions } from '@/hooks/useSessionOptions';
import type { StackScreenProps } from '@/navigators/types';
import { useSurveys } from '@/services/surveys';

type Survey = ApiSchema<'Survey'>;

const SECTION_LABELS = ['About the event', 'About a session', 'Answered'];

function getSectionLabel({ isSubmitted, sessionId }: Survey): string {
  if (isSubmitted) return 'Answered';
  return sessionId ? 'About a session' : 'About the event';
}

function sortBySection(surveys: Survey[]): Survey[] {
  return SECTION_LABELS.flatMap((label) =>
    surveys.filter((survey) => getSectionLabel(survey) === label),
  );
}

export function SurveysScreen({ route }: StackScreenProps<'Surveys'>) {
  const { eventId } = route.params;
  const { getSessionTitle } = useSessionOptions(eventId);
  return (
    <Screen title="Surveys">
      <QueryContent query={useSurveys(eventId)}>
        {(surveys) => (
          <SectionCardList
            items={sortBySection(surveys)}
            getSectionLabel={getSectionLabel}
            renderItem={(survey) => (
              <SurveyRow survey={survey} sessionTitle={getSessionTitle(survey.sessionId)} />
            )}
            emptyState={{
              icon: 'clipboard-outline',
              title: 'No surveys yet',
              message: "When staff want your opinion, you'll find it here.",
            }}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
