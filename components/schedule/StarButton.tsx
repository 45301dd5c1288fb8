import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import type { ApiSchema } from '@/api/types';
import { Touchable } from '@/components/buttons/Touchable';
import { StarIcon } from '@/components/ui/StarIcon';
import { useTheme } from '@/context/ThemeContext';
import { useSessionStar } from '@/services/agenda';
import { playHaptic } from '@/utils/haptics';

const STAR_SIZE = 23;

export function StarButton({ session }: { session: ApiSchema<'Session'> }) {
  const { tw } = useTheme();
  const { isStarred, toggleStar } = useSessionStar(session.eventId, session.id);
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  if (session.isCancelled && !isStarred) return null;

  function handlePress() {
    playHaptic('selection');
    scale.set(withSequence(withTiming(1.35, { duration: 90 }), withSpring(1)));
    toggleStar();
  }

  return (
    <Touchable
      role="checkbox"
      aria-checked={isStarred}
      label={`Star ${session.title}`}
      onPress={handlePress}
      style={tw`h-11 w-11 items-center justify-center`}
    >
      <Animated.View style={scaleStyle}>
        <StarIcon isFilled={isStarred} size={STAR_SIZE} />
      </Animated.View>
    </Touchable>
  );
}
