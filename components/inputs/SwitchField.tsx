import { type FieldValues, useController } from 'react-hook-form';
import { Switch } from 'react-native-paper';
import { ListRow } from '@/components/ui/ListRow';
import { useTheme } from '@/context/ThemeContext';
import type { FormFieldProps } from './TextField';

export function SwitchField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
}: FormFieldProps<Values, boolean>) {
  const { colors } = useTheme();
  const { field } = useController({ control, name });
  return (
    <ListRow
      title={label}
      subtitle={hint}
      action={
        <Switch
          accessibilityLabel={label}
          value={field.value}
          onValueChange={field.onChange}
          color={colors.primary}
          trackColor={{ false: colors.outline, true: colors.primaryFixed }}
        />
      }
    />
  );
}
