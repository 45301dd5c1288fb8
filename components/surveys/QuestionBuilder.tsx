import { randomUUID } from 'expo-crypto';
import { type Control, type FieldValues, useFieldArray, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { FIELD_LIMITS } from '@/api/generated/limits';
import { AppButton } from '@/components/buttons/AppButton';
import { IconAction } from '@/components/buttons/IconAction';
import { FieldGroupCard } from '@/components/forms/FieldGroupCard';
import { ChoiceField } from '@/components/inputs/ChoiceField';
import { SwitchField } from '@/components/inputs/SwitchField';
import { TextField } from '@/components/inputs/TextField';
import { OptionsField } from '@/components/polls/OptionsField';
import { SURVEY_QUESTION_TYPE_LABELS } from '@/constants/labels';
import { useTheme } from '@/context/ThemeContext';
import type { SurveyFormValues } from '@/schemas/surveys';

type QuestionValues = SurveyFormValues['questions'][number];

export function createQuestionValues(
  type: QuestionValues['type'] = 'rating',
  prompt = '',
): QuestionValues {
  return { id: randomUUID(), type, prompt, isRequired: type !== 'text', options: ['', ''] };
}

/** Adds, edits, reorders and removes a survey's questions. */
export function QuestionBuilder({
  control,
}: {
  control: Control<SurveyFormValues, unknown, FieldValues>;
}) {
  const { tw } = useTheme();
  const { fields, append, remove, swap } = useFieldArray({ control, name: 'questions' });
  const questions = useWatch({ control, name: 'questions' });
  return (
    <View style={tw`gap-3`}>
      {fields.map(({ id }, index) => (
        <FieldGroupCard
          key={id}
          title={`Question ${index + 1}`}
          actions={
            <>
              {' '}
              <IconAction
                icon="arrow-up"
                label={`Move question ${index + 1} up`}
                size={20}
                isDisabled={index === 0}
                onPress={() => swap(index, index - 1)}
              />
              <IconAction
                icon="arrow-down"
                label={`Move question ${index + 1} down`}
                size={20}
                isDisabled={index === fields.length - 1}
                onPress={() => swap(index, index + 1)}
              />
              <IconAction
                icon="trash-outline"
                label={`Remove question ${index + 1}`}
                size={20}
                color="error"
                isDisabled={fields.length === 1}
                onPress={() => remove(index)}
              />
            </>
          }
        >
          <TextField control={control} name={`questions.${index}.prompt`} label="Question" />
          <ChoiceField
            control={control}
            name={`questions.${index}.type`}
            label="Answered with"
            labels={SURVEY_QUESTION_TYPE_LABELS}
          />
          {questions[index]?.type === 'single_choice' && (
            <OptionsField control={control} name={`questions.${index}.options`} label="Answers" />
          )}
          <SwitchField control={control} name={`questions.${index}.isRequired`} label="Required" />
        </FieldGroupCard>
      ))}
      {fields.length < FIELD_LIMITS.SurveyInput.questions && (
        <AppButton
          variant="tonal"
          icon="add"
          label="Add a question"
          onPress={() => append(createQuestionValues())}
        />
      )}
    </View>
  );
}
