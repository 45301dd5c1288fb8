import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { type Tone, TONES } from '@/constants/palette';
import { useTheme } from '@/context/ThemeContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
}

/** A tinted inline message. With the error tone, screen readers announce it at once. */
export function Notice({
  message,
  title,
  tone = 'secondary',
  icon,
  children,
}: PropsWithChildren<NoticeProps>) {
  const { tw } = useTheme();
  const { foreground, background } = TONES[tone];
  const isError = tone === 'error';
  return (
    <View
      role={isError ? 'alert' : undefined}
      aria-live="polite"
      style={tw`gap-2 rounded-xl bg-${background} px-3.5 py-2.5`}
    >
      <View style={tw`flex-row gap-2`}>
        <View style={tw`pt-px`}>
          <Icon
            name={icon ?? (isError ? 'alert-circle-outline' : 'information-circle-outline')}
            size={18}
            color={foreground}
          />
        </View>
        <AppText color={foreground} style={tw`flex-1 leading-5`}>
          {title && (
            <>
              <AppText variant="label" color={foreground}>
                {title}
              </AppText>
              {'  '}
            </>
          )}
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
}
