import { Text, type TextProps } from 'react-native';
import type { ColorRole } from '@/constants/palette';
import { MAX_FONT_SCALE, TEXT_STYLES, type TextVariant } from '@/constants/typography';
import { useTheme } from '@/context/ThemeContext';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorRole;
}

const SECONDARY_VARIANTS: TextVariant[] = ['metadata', 'overline'];

export function AppText({ variant = 'body', color, style, ...props }: AppTextProps) {
  const { colors } = useTheme();
  const defaultColor = SECONDARY_VARIANTS.includes(variant) ? 'onSurfaceVariant' : 'onSurface';
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[TEXT_STYLES[variant], { color: colors[color ?? defaultColor] }, style]}
      {...props}
    />
  );
}
