import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Portal } from 'react-native-paper';
import Animated, { ZoomIn } from 'react-native-reanimated';
import type { ApiSchema } from '@/api/types';
import { AppText } from '@/components/ui/AppText';
import { IconDisc } from '@/components/ui/Icon';
import { useSocketMessage } from '@/context/RealtimeContext';
import { useTheme } from '@/context/ThemeContext';
import { playHaptic } from '@/utils/haptics';
import { describePoints } from '@/utils/scanOutcomes';
import { formatCount } from '@/utils/text';
import { Confetti } from './Confetti';

const DISPLAY_DURATION_MS = 3000;

/** Shows each completed challenge briefly over any screen, without taking touches from it. */
export function ChallengeCelebration() {
  const { tw } = useTheme();
  const [queue, setQueue] = useState<ApiSchema<'ChallengeCompletion'>[]>([]);
  const [completion] = queue;

  useSocketMessage('challenge.complete', (newCompletion) => {
    // The scanner's result sheet celebrates a QR challenge.
    if (newCompletion.kind !== 'qr_scan')
      setQueue((completions) => [...completions, newCompletion]);
  });

  useEffect(() => {
    if (!completion) return;
    playHaptic('success');
    const timer = setTimeout(
      () => setQueue((completions) => completions.slice(1)),
      DISPLAY_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [completion]);

  if (!completion) return null;
  return (
    <Portal>
      <View
        style={[
          tw`absolute inset-0 items-center justify-center bg-scrim/40 p-8`,
          { pointerEvents: 'none' },
        ]}
      >
        <Animated.View
          key={completion.challengeId}
          entering={ZoomIn}
          aria-live="polite"
          style={tw`w-full max-w-80 items-center gap-2 rounded-[32px] bg-tertiaryContainer p-6`}
        >
          <Confetti />
          <IconDisc name="trophy" tone="gold" size={80} />
          <AppText
            variant="display"
            color="tertiary"
          >{`+${formatCount(completion.points, 'point')}`}</AppText>
          <AppText variant="subheading" style={tw`text-center`}>
            {completion.title}
          </AppText>
          <AppText style={tw`text-center`}>{describePoints(completion)}</AppText>
        </Animated.View>
      </View>
    </Portal>
  );
}
