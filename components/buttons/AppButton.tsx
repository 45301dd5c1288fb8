import Ionicons from '@expo/vector-icons/Ionicons';
import type { StyleProp, ViewStyle } from 'react-native';
import { Button } from 'react-native-paper';
import type { IconName } from '@/components/ui/Icon';
import { TONES } from '@/constants/palette';
import { MAX_FONT_SCALE, TEXT_STYLES } from '@/constants/typography';
import { useTheme } from '@/context/ThemeContext';

const VARIANT_COLORS = {
  primary: TONES.accent,
  tonal: TONES.primary,
  neutral: { foreground: 'onSurface', background: 'surfaceVariant' },
  destructive: TONES.error,
  text: { foreground: 'primary', background: undefined },
} as const;

const SIZE_STYLES = {
  large: {
    height: 56,
    label: { ...TEXT_STYLES.label, letterSpacing: 0.6, textTransform: 'uppercase' },
  },
  medium: { height: 48, label: { ...TEXT_STYLES.rowTitle, fontSize: 15 } },
  small: { height: 44, label: TEXT_STYLES.label },
} as const;

interface AppButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANT_COLORS;
  /** `large` is a screen's main action; `small` is a pill inside a row. */
  size?: keyof typeof SIZE_STYLES;
  icon?: IconName;
  isPending?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers when the visible text lacks context. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function AppButton({
  label,
  onPress,
  variant = 'primary',
  size = 'medium',
  icon,
  isPending = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: AppButtonProps) {
  const { colors } = useTheme();
  const { foreground, background } = VARIANT_COLORS[variant];
  const sizeStyle = SIZE_STYLES[size];
  return (
    <Button
      mode={background ? 'contained' : 'text'}
      buttonColor={background && colors[background]}
      textColor={colors[foreground]}
      icon={icon && (({ color }) => <Ionicons name={icon} size={18} color={color} aria-hidden />)}
      loading={isPending}
      disabled={isDisabled || isPending}
      onPress={() => onPress()}
      accessibilityLabel={accessibilityLabel}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[{ borderRadius: size === 'small' ? 22 : 12 }, style]}
      contentStyle={{ minHeight: sizeStyle.height, gap: background ? 8 : 0 }}
      labelStyle={[sizeStyle.label, { marginHorizontal: 16 }]}
    >
      {label}
    </Button>
  );
}
