import type { PropsWithChildren } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { Touchable, type TouchableProps } from '@/components/buttons/Touchable';
import { useTheme } from '@/context/ThemeContext';

const CARD_CLASSES = 'rounded-2xl border border-outlineVariant bg-surface p-4';

export function Card({ style, children }: PropsWithChildren<{ style?: StyleProp<ViewStyle> }>) {
  const { tw } = useTheme();
  return <View style={[tw.style(CARD_CLASSES), style]}>{children}</View>;
}

export function TouchableCard({ style, ...props }: TouchableProps) {
  const { tw } = useTheme();
  return <Touchable style={[tw.style(CARD_CLASSES), style]} {...props} />;
}
