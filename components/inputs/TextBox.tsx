import type { Ref } from 'react';
import type { TextInput as NativeTextInput } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';
import { MAX_FONT_SCALE, TEXT_STYLES } from '@/constants/typography';
import { useTheme } from '@/context/ThemeContext';

export interface TextBoxProps extends Omit<TextInputProps, 'label' | 'ref' | 'theme'> {
  /** For screen readers. The visible label is `FieldFrame`'s. */
  label: string;
  ref?: Ref<NativeTextInput>;
}

/** The bare 56-point outlined input. */
export function TextBox({ label, multiline, style, contentStyle, ...props }: TextBoxProps) {
  const { tw, colors, isDark } = useTheme();
  return (
    <TextInput
      mode="outlined"
      accessibilityLabel={label}
      multiline={multiline}
      numberOfLines={multiline ? undefined : 1}
      placeholderTextColor={colors.onSurfaceVariant}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      outlineStyle={tw`rounded-xl`}
      style={[tw`bg-surface`, style]}
      contentStyle={[TEXT_STYLES.input, multiline && tw`min-h-32 pb-4 pt-4`, contentStyle]}
      {...props}
    />
  );
}
