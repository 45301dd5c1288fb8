import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import type { ColorRole } from '@/constants/palette';
import { useTheme } from '@/context/ThemeContext';

interface ProgressTrackProps {
  label: string;
  /** From 0 to 1. */
  progress: number;
  color?: ColorRole;
  trackColor?: ColorRole;
  height?: number;
}

/** A style whose width animates to `progress`. Reanimated skips it under reduced motion. */
export function useAnimatedWidth(progress: number) {
  const percent = useSharedValue(0);
  useEffect(() => {
    percent.set(withTiming(Math.min(1, Math.max(0, progress)) * 100, { duration: 450 }));
  }, [percent, progress]);
  return useAnimatedStyle(() => ({ width: `${percent.get()}%` }));
}

export function ProgressTrack({
  label,
  progress,
  color = 'primaryFixed',
  trackColor = 'surfaceVariant',
  height = 6,
}: ProgressTrackProps) {
  const { tw } = useTheme();
  const widthStyle = useAnimatedWidth(progress);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(Math.min(1, progress) * 100)}
      style={[tw`overflow-hidden rounded-full bg-${trackColor}`, { height }]}
    >
      <Animated.View style={[tw`h-full rounded-full bg-${color}`, widthStyle]} />
    </View>
  );
}
