import { View } from 'react-native';
import type { ApiSchema } from '@/api/types';
import { Touchable } from '@/components/buttons/Touchable';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { useTheme } from '@/context/ThemeContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { playHaptic } from '@/utils/haptics';
import { formatCount, formatNumber } from '@/utils/text';

interface UpvotePillProps {
  question: ApiSchema<'Question'>;
  onToggle(): void;
}

/** A 36-point pill inside a 44-point target. */
export function UpvotePill({ question: { body, upvotes, isUpvoted }, onToggle }: UpvotePillProps) {
  const { tw } = useTheme();
  const isOnline = useIsOnline();
  const color = isUpvoted ? 'onPrimaryFixed' : 'onSurface';
  return (
    <Touchable
      role="checkbox"
      aria-checked={isUpvoted}
      label={`Upvote, ${formatCount(upvotes, 'vote')}: ${body}`}
      disabled={!isOnline}
      onPress={() => {
        playHaptic('selection');
        onToggle();
      }}
      style={tw.style('-my-1 py-1', !isOnline && 'opacity-50')}
    >
      <View
        style={tw.style(
          'min-h-9 min-w-15 flex-row items-center justify-center gap-1 rounded-full px-3',
          isUpvoted ? 'bg-primaryFixed' : 'bg-surfaceVariant',
        )}
      >
        <Icon name="arrow-up" size={16} color={color} />
        <AppText variant="label" color={color}>
          {formatNumber(upvotes)}
        </AppText>
      </View>
    </Touchable>
  );
}
