import { type FieldValues, type Path, useController } from 'react-hook-form';
import { View } from 'react-native';
import { FIELD_LIMITS } from '@/api/generated/limits';
import { AppButton } from '@/components/buttons/AppButton';
import { IconAction } from '@/components/buttons/IconAction';
import { FieldFrame } from '@/components/inputs/FieldFrame';
import { TextBox } from '@/components/inputs/TextBox';
import type { FormFieldProps } from '@/components/inputs/TextField';
import { useTheme } from '@/context/ThemeContext';
import { MIN_OPTION_COUNT } from '@/schemas/polls';

/** The answers of a poll or of a choice question. */
export function OptionsField<Values extends FieldValues>({
  control,
  name,
  label,
}: FormFieldProps<Values, string[]>) {
  const { tw } = useTheme();
  const { field, fieldState } = useController({ control, name: name as Path<Values> });
  const options: string[] = field.value;
  return (
    <FieldFrame label={label} errorMessage={fieldState.error?.message}>
      {options.map((option, index) => (
        <View key={index} style={tw`flex-row items-center gap-1`}>
          <TextBox
            label={`Answer ${index + 1}`}
            placeholder={`Answer ${index + 1}`}
            value={option}
            error={fieldState.invalid}
            onChangeText={(text) =>
              field.onChange(
                options.map((other, otherIndex) => (otherIndex === index ? text : other)),
              )
            }
            style={tw`flex-1`}
          />
          {options.length > MIN_OPTION_COUNT && (
            <IconAction
              icon="close"
              label={`Remove answer ${index + 1}`}
              size={20}
              color="onSurfaceVariant"
              onPress={() =>
                field.onChange(options.filter((_, otherIndex) => otherIndex !== index))
              }
            />
          )}
        </View>
      ))}
      {options.length < FIELD_LIMITS.PollInput.options && (
        <AppButton
          variant="text"
          size="small"
          icon="add"
          label="Add an answer"
          style={tw`self-start`}
          onPress={() => field.onChange([...options, ''])}
        />
      )}
    </FieldFrame>
  );
}
