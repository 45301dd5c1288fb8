import { type FieldValues, useController } from 'react-hook-form';
import { View } from 'react-native';
import { ChoiceChip } from '@/components/buttons/ChoiceChip';
import { useTheme } from '@/context/ThemeContext';
import { FieldFrame } from './FieldFrame';
import type { FormFieldProps } from './TextField';

interface ChoiceFieldProps<Values extends FieldValues> extends FormFieldProps<Values, string> {
  /** The label of each value, in display order. */
  labels: Record<string, string>;
}

/** One of a few values, as chips. */
export function ChoiceField<Values extends FieldValues>({
  control,
  name,
  labels,
  ...frameProps
}: ChoiceFieldProps<Values>) {
  const { tw } = useTheme();
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame {...frameProps} errorMessage={fieldState.error?.message}>
      <View
        role="radiogroup"
        aria-label={frameProps.label}
        style={tw`-my-1 flex-row flex-wrap gap-x-2`}
      >
        {Object.entries(labels).map(([value, label]) => (
          <ChoiceChip
            key={value}
            label={label}
            isSelected={field.value === value}
            onPress={() => field.onChange(value)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}
