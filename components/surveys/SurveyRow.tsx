import { useNavigation } from '@react-navigation/native';
import type { ApiSchema } from '@/api/types';
import { ListRow } from '@/components/ui/ListRow';
import { Tag } from '@/components/ui/Tag';
import { formatCount, joinMetadata } from '@/utils/text';

interface SurveyRowProps {
  survey: ApiSchema<'Survey'>;
  sessionTitle?: string;
}

export function SurveyRow({ survey, sessionTitle }: SurveyRowProps) {
  const navigation = useNavigation();
  const { id: surveyId, eventId, title, questions, isSubmitted } = survey;
  const openIcon = survey.sessionId ? 'star-outline' : 'clipboard-outline';
  return (
    <ListRow
      icon={isSubmitted ? 'checkmark' : openIcon}
      tone={survey.sessionId && !isSubmitted ? 'tertiary' : 'primary'}
      title={sessionTitle ?? title}
      subtitle={joinMetadata(sessionTitle && title, formatCount(questions.length, 'question'))}
      trailing={isSubmitted && <Tag label="Sent" />}
      onPress={isSubmitted ? undefined : () => navigation.navigate('Survey', { eventId, surveyId })}
    />
  );
}
