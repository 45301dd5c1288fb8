import { useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { SegmentedControl } from '@/components/buttons/SegmentedControl';
import { MarkdownView } from '@/components/content/MarkdownView';
import { FieldFrame } from '@/components/inputs/FieldFrame';
import { TextBox } from '@/components/inputs/TextBox';
import type { FormFieldProps } from '@/components/inputs/TextField';
import { Card } from '@/components/ui/Card';
import { useTheme } from '@/context/ThemeContext';

const MODES = [
  { value: 'write', label: 'Write' },
  { value: 'preview', label: 'Preview' },
];

const SYNTAX_HINT = 'Format with ## Heading, **bold**, - list and [link](https://example.org).';

export function MarkdownField<Values extends FieldValues>({
  control,
  name,
  ...frameProps
}: FormFieldProps<Values, string>) {
  const { tw } = useTheme();
  const {
    field: { value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const [mode, setMode] = useState('write');
  return (
    <FieldFrame {...frameProps} hint={SYNTAX_HINT} errorMessage={error?.message}>
      <SegmentedControl label="Editor mode" options={MODES} value={mode} onChange={setMode} />
      {mode === 'write' ? (
        <TextBox
          label={frameProps.label}
          multiline
          value={value}
          onChangeText={onChange}
          onBlur={onBlur}
          error={!!error}
          contentStyle={tw`min-h-56`}
        />
      ) : (
        <Card style={tw`min-h-56`}>
          <MarkdownView markdown={value.trim() || 'Nothing to preview yet.'} />
        </Card>
      )}
    </FieldFrame>
  );
}
