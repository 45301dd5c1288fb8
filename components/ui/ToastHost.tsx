import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { type Tone, TONES } from '@/constants/palette';
import { useTheme } from '@/context/ThemeContext';
import type { ToastType } from '@/utils/toast';
import { AppText } from './AppText';
import { TouchableCard } from './Card';
import { Icon, type IconName } from './Icon';

const TOAST_STYLES: Record<ToastType, { icon: IconName; tone: Tone }> = {
  success: { icon: 'checkmark-circle-outline', tone: 'primary' },
  error: { icon: 'alert-circle-outline', tone: 'error' },
  info: { icon: 'notifications-outline', tone: 'secondary' },
};

function ToastCard({ type, text1, text2, isVisible, onPress }: ToastConfigParams<unknown>) {
  const { tw } = useTheme();
  const { icon, tone } = TOAST_STYLES[type as ToastType];
  const announcement = [text1, text2].filter(Boolean).join('. ');

  useEffect(() => {
    if (isVisible) AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement, isVisible]);

  // The library keeps a hidden toast mounted off screen, where a screen reader would still find it.
  if (!isVisible) return null;
  return (
    <TouchableCard
      label={announcement}
      onPress={onPress}
      style={tw`w-[92%] max-w-140 flex-row items-center gap-3 rounded-3xl border-outline p-3`}
    >
      <View style={tw`rounded-xl bg-${TONES[tone].background} p-2.5`}>
        <Icon name={icon} color={TONES[tone].foreground} />
      </View>
      <View style={tw`flex-1 gap-0.5`}>
        <AppText variant="label" numberOfLines={3}>
          {text1}
        </AppText>
        {!!text2 && (
          <AppText variant="metadata" numberOfLines={3}>
            {text2}
          </AppText>
        )}
      </View>
    </TouchableCard>
  );
}

const renderToast = (params: ToastConfigParams<unknown>) => <ToastCard {...params} />;
const TOAST_CONFIG = { success: renderToast, error: renderToast, info: renderToast };

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + 12} />;
}
