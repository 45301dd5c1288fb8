import { type Control, useController } from 'react-hook-form';
import { View } from 'react-native';
import type { ApiSchema } from '@/api/types';
import { FieldFrame } from '@/components/inputs/FieldFrame';
import { OptionRow } from '@/components/inputs/OptionRow';
import { TextBox } from '@/components/inputs/TextBox';
import { useTheme } from '@/context/ThemeContext';
import { type AnswerValues, getAnswerFieldName } from '@/schemas/surveys';
import { RatingInput } from './RatingInput';

interface AnswerFieldProps {
  control: Control<AnswerValues>;
  question: ApiSchema<'SurveyQuestion'>;
}

export function AnswerField({ control, question }: AnswerFieldProps) {
  const { tw } = useTheme();
  const { type, prompt, options, isRequired } = question;
  const {
    field: { ref, value = '', onChange },
    fieldState: { error },
  } = useController({ control, name: getAnswerFieldName(question) });

  /** Choosing the same answer again clears an optional question. */
  function selectAnswer(label: string) {
    onChange(label === value && !isRequired ? '' : label);
  }

  return (
    <FieldFrame label={prompt} isOptional={!isRequired} errorMessage={error?.message}>
      {type === 'rating' && <RatingInput label={prompt} value={value} onChange={selectAnswer} />}
      {type === 'single_choice' && (
        <View role="radiogroup" aria-label={prompt} style={tw`gap-2`}>
          {options.map((option) => (
            <OptionRow
              key={option}
              label={option}
              isSelected={option === value}
              onPress={() => selectAnswer(option)}
            />
          ))}
        </View>
      )}
      {type === 'text' && (
        <TextBox
          ref={ref}
          multiline
          label={prompt}
          value={value}
          error={!!error}
          onChangeText={onChange}
        />
      )}
    </FieldFrame>
  );
}
