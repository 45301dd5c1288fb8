import type { ApiSchema } from '@/api/types';
import { SurveyRow } from '@/components/surveys/SurveyRow';
import { CardList } from '@/components/ui/CardList';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useSessionOptions } from '@/hooks/useSessionOptions';
import type { StackScreenProps } from '@/navigators/types';
import { useSurveys } from '@/services/surveys';

type Survey = ApiSchema<'Survey'>;

/** The surveys in sections. A string is a section's label. */
function createRows(surveys: Survey[]): (string | Survey)[] {
  const unsent = surveys.filter(({ isSubmitted }) => !isSubmitted);
  return Object.entries({
    'About the event': unsent.filter(({ sessionId }) => sessionId === null),
    'About a session': unsent.filter(({ sessionId }) => sessionId !== null),
    Answered: surveys.filter(({ isSubmitted }) => isSubmitted),
  }).flatMap(([label, items]) => (items.length > 0 ? [label, ...items] : []));
}

export function SurveysScreen({ route }: StackScreenProps<'Surveys'>) {
  const { eventId } = route.params;
  const { getSessionTitle } = useSessionOptions(eventId);
  return (
    <Screen title="Surveys">
      <QueryContent query={useSurveys(eventId)}>
        {(surveys) => (
          <CardList
            data={createRows(surveys)}
            keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
            getItemType={(row) => typeof row}
            renderItem={({ item }) =>
              typeof item === 'string' ? (
                <SectionLabel>{item}</SectionLabel>
              ) : (
                <SurveyRow survey={item} sessionTitle={getSessionTitle(item.sessionId)} />
              )
            }
            ListEmptyComponent={
              <EmptyState
                icon="clipboard-outline"
                title="No surveys yet"
                message="When staff want your opinion, you'll find it here."
              />
            }
          />
        )}
      </QueryContent>
    </Screen>
  );
}
