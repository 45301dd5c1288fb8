import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { View } from 'react-native';
import type { ApiSchema } from '@/api/types';
import { AppButton } from '@/components/buttons/AppButton';
import { ActivitySkeleton } from '@/components/live/ActivitySkeleton';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryContent } from '@/components/ui/QueryContent';
import { useTheme } from '@/context/ThemeContext';
import { useIsStaff } from '@/services/profile';
import { useSurveys } from '@/services/surveys';
import { SurveyRow } from './SurveyRow';

export function SessionFeedback({ session }: { session: ApiSchema<'Session'> }) {
  const { tw } = useTheme();
  const navigation = useNavigation();
  const isStaff = useIsStaff();
  const { id: sessionId, eventId } = session;
  const addAction = {
    label: 'Add feedback form',
    onPress: () => navigation.navigate('SurveyForm', { eventId, sessionId }),
  };

  function renderSurveys(eventSurveys: ApiSchema<'Survey'>[]) {
    const surveys = eventSurveys.filter((survey) => survey.sessionId === sessionId);
    if (surveys.length === 0) {
      return (
        <EmptyState
          isCompact
          icon="star-outline"
          tone="tertiary"
          title="No feedback form"
          message="If staff add one for this session, you'll find it here."
          action={isStaff ? addAction : undefined}
        />
      );
    }
    return surveys.map((survey) => (
      <Fragment key={survey.id}>
        <SurveyRow survey={survey} />
        {isStaff && (
          <AppButton
            variant="tonal"
            icon="stats-chart-outline"
            label="See results"
            onPress={() => navigation.navigate('SurveyResults', { eventId, surveyId: survey.id })}
          />
        )}
      </Fragment>
    ));
  }

  return (
    <View style={tw`gap-3`}>
      <QueryContent isCompact query={useSurveys(eventId)} skeleton={<ActivitySkeleton />}>
        {renderSurveys}
      </QueryContent>
    </View>
  );
}
