import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { type Tone, TONES } from '@/constants/palette';
import { useTheme } from '@/context/ThemeContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export interface TagProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

/** A small status pill. It is not a control. */
export function Tag({ label, tone = 'primary', icon }: TagProps) {
  const { tw } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View
      style={tw`max-w-full flex-row items-center gap-1 rounded-full bg-${background} px-2.5 py-[5px]`}
    >
      {icon && <Icon name={icon} size={13} color={foreground} />}
      <AppText variant="caption" color={foreground} numberOfLines={1} style={tw`shrink`}>
        {label}
      </AppText>
    </View>
  );
}

export function TagRow({ children, isCentered }: PropsWithChildren<{ isCentered?: boolean }>) {
  const { tw } = useTheme();
  return (
    <View style={tw.style('flex-row flex-wrap gap-1.5', isCentered && 'justify-center')}>
      {children}
    </View>
  );
}
