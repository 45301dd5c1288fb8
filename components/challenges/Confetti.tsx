import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useTheme } from '@/context/ThemeContext';

const PIECE_COUNT = 36;
const BURST_DURATION_MS = 2200;
const FALL_DISTANCE = 140;
/** Consecutive pieces this far apart spread evenly without forming spokes. */
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));
const PIECE_CLASSES = [
  'h-3 w-2 rounded-sm bg-tertiaryFixed',
  'h-2 w-2 rounded-full bg-primaryFixed',
  'h-3 w-1.5 rounded-sm bg-secondary',
];

function ConfettiPiece({ index, progress }: { index: number; progress: SharedValue<number> }) {
  const { tw } = useTheme();
  const angle = index * GOLDEN_ANGLE;
  const radius = 70 + (120 * index) / PIECE_COUNT;
  const motionStyle = useAnimatedStyle(() => {
    const time = progress.get();
    const distance = radius * (1 - (1 - time) ** 4);
    return {
      opacity: 1 - time ** 3,
      transform: [
        { translateX: Math.cos(angle) * distance },
        { translateY: Math.sin(angle) * distance + FALL_DISTANCE * time ** 2 },
        { rotate: `${angle + time * 8}rad` },
      ],
    };
  });
  return (
    <Animated.View
      style={[tw.style('absolute', PIECE_CLASSES[index % PIECE_CLASSES.length]), motionStyle]}
    />
  );
}

/** One burst from near the top centre of its parent. Reanimated skips it under reduced motion. */
export function Confetti() {
  const { tw } = useTheme();
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: BURST_DURATION_MS, easing: Easing.linear }));
  }, [progress]);
  return (
    <View aria-hidden style={[tw`absolute left-1/2 top-1/4`, { pointerEvents: 'none' }]}>
      {Array.from({ length: PIECE_COUNT }, (_, index) => (
        <ConfettiPiece key={index} index={index} progress={progress} />
      ))}
    </View>
  );
}
