import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { TextBox, type TextBoxProps } from './TextBox';

/** The props that bind a field to a react-hook-form value of type `Value`. */
export interface FormFieldProps<Values extends FieldValues, Value> extends Omit<
  FieldFrameProps,
  'errorMessage'
> {
  // The third parameter is the form's output type, which a field does not depend on.
  control: Control<Values, unknown, FieldValues>;
  name: FieldPathByValue<Values, Value>;
}

export const URL_INPUT_PROPS = {
  inputMode: 'url',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  isOptional,
  ...inputProps
}: FormFieldProps<Values, string> & TextBoxProps) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <FieldFrame label={label} hint={hint} isOptional={isOptional} errorMessage={error?.message}>
      <TextBox
        ref={ref}
        label={label}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        error={!!error}
        enterKeyHint={inputProps.multiline ? undefined : 'done'}
        {...inputProps}
      />
    </FieldFrame>
  );
}
