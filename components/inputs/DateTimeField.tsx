import { type FieldValues, useController } from 'react-hook-form';
import { View } from 'react-native';
import { getAdapters } from '@/adapters/registry';
import { useTheme } from '@/context/ThemeContext';
import { FieldFrame } from './FieldFrame';
import type { FormFieldProps } from './TextField';

interface DateTimeFieldProps<Values extends FieldValues> extends FormFieldProps<Values, string> {
  /** Called before the value changes. */
  onBeforeChange?(value: string, previousValue: string): void;
}

/** A wall-clock date and time, yyyy-MM-ddTHH:mm. The form decides which zone it is in. */
export function DateTimeField<Values extends FieldValues>({
  control,
  name,
  onBeforeChange,
  ...frameProps
}: DateTimeFieldProps<Values>) {
  const { tw } = useTheme();
  const { DateTimeInput } = getAdapters();
  const { field, fieldState } = useController({ control, name });

  function changeValue(value: string) {
    onBeforeChange?.(value, field.value);
    field.onChange(value);
  }

  return (
    <FieldFrame {...frameProps} errorMessage={fieldState.error?.message}>
      <View style={tw`flex-row gap-2`}>
        {(['date', 'time'] as const).map((mode) => (
          <View key={mode} style={{ flex: mode === 'date' ? 6 : 5 }}>
            <DateTimeInput
              mode={mode}
              label={`${frameProps.label} ${mode}`}
              value={field.value}
              onChange={changeValue}
            />
          </View>
        ))}
      </View>
    </FieldFrame>
  );
}
