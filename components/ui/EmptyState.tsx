import { View } from 'react-native';
import { AppButton } from '@/components/buttons/AppButton';
import type { Tone } from '@/constants/palette';
import { useTheme } from '@/context/ThemeContext';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { AppText } from './AppText';
import { IconDisc, type IconName } from './Icon';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** One sentence that says what to do next. */
  message: string;
  tone?: Tone;
  action?: { label: string; onPress(): void; isPending?: boolean };
  /** For a section of a screen, a tab or a sheet. */
  isCompact?: boolean;
}

export function EmptyState({ icon, title, message, tone, action, isCompact }: EmptyStateProps) {
  const { tw } = useTheme();
  // At full size the action would be cut off on a short screen.
  const isSmall = useIsShortScreen() || isCompact;
  return (
    <View
      style={tw.style('grow items-center justify-center gap-2 px-5', isSmall ? 'py-6' : 'py-12')}
    >
      <View
        style={tw.style(
          'mb-2 rounded-full border border-outlineVariant bg-surface',
          isSmall ? 'p-4' : 'p-8',
        )}
      >
        <IconDisc name={icon} tone={tone} size={isSmall ? 56 : 96} />
      </View>
      <AppText variant={isSmall ? 'subheading' : 'title'} role="heading" style={tw`text-center`}>
        {title}
      </AppText>
      <AppText
        color="onSurfaceVariant"
        style={tw.style('max-w-80 text-center', !isSmall && 'text-[15px]')}
      >
        {message}
      </AppText>
      {action && <AppButton {...action} style={tw`mt-3 px-2`} />}
    </View>
  );
}

export function NoSearchResults({ query }: { query: string }) {
  return (
    <EmptyState
      isCompact
      icon="search-outline"
      title="No matches"
      message={`Nothing matches “${query.trim()}”. Try fewer or different words.`}
    />
  );
}
