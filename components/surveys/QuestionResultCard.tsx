import { useState } from 'react';
import { View } from 'react-native';
import type { ApiSchema } from '@/api/types';
import { AppButton } from '@/components/buttons/AppButton';
import { BarChart } from '@/components/polls/BarChart';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { RATING_LABELS } from '@/constants/labels';
import { useTheme } from '@/context/ThemeContext';
import { formatCount } from '@/utils/text';

const PREVIEW_ANSWER_COUNT = 5;

type QuestionResult = ApiSchema<'SurveyQuestionResult'>;

function TextAnswers({ result: { textAnswers, answerCount } }: { result: QuestionResult }) {
  const { tw } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleAnswers = isExpanded ? textAnswers : textAnswers.slice(0, PREVIEW_ANSWER_COUNT);
  return (
    <View style={tw`gap-2`}>
      {visibleAnswers.map((text, index) => (
        <AppText
          key={index}
          selectable
          style={tw`overflow-hidden rounded-xl bg-surfaceVariant px-3 py-2`}
        >
          {text}
        </AppText>
      ))}
      {visibleAnswers.length < textAnswers.length && (
        <AppButton variant="text" label="Show more" onPress={() => setIsExpanded(true)} />
      )}
      {isExpanded && textAnswers.length < answerCount && (
        <AppText variant="metadata">The rest are in the export of survey answers.</AppText>
      )}
    </View>
  );
}

export function QuestionResultCard({ result }: { result: QuestionResult }) {
  const { tw } = useTheme();
  const { type, prompt, options, counts, answerCount, averageRating } = result;
  return (
    <Card style={tw`gap-3`}>
      <View style={tw`gap-0.5`}>
        <AppText variant="rowTitle" role="heading">
          {prompt}
        </AppText>
        <AppText variant="metadata">{formatCount(answerCount, 'answer')}</AppText>
      </View>
      {averageRating !== null && (
        <View style={tw`flex-row items-baseline gap-2`}>
          <AppText variant="figure">{averageRating.toFixed(1)}</AppText>
          <AppText color="onSurfaceVariant">out of {RATING_LABELS.length}</AppText>
        </View>
      )}
      {type === 'rating' && (
        <BarChart
          labels={RATING_LABELS.map((label, index) => `${index + 1} · ${label}`).reverse()}
          counts={[...counts].reverse()}
          color="tertiaryFixed"
        />
      )}
      {type === 'single_choice' && <BarChart labels={options} counts={counts} />}
      {type === 'text' && answerCount > 0 && <TextAnswers result={result} />}
    </Card>
  );
}
