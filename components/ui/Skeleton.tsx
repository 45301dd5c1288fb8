import { type PropsWithChildren, useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useTheme } from '@/context/ThemeContext';
import { Card } from './Card';

/** A grey shape. `classes` sets its size and, optionally, its radius. */
export function SkeletonBlock({ classes }: { classes: string }) {
  const { tw } = useTheme();
  return <View style={tw.style('rounded-lg bg-outlineVariant', classes)} />;
}

/** Pulses its blocks together, and tells screen readers that content is loading. */
export function SkeletonGroup({
  children,
  hasGutter = true,
}: PropsWithChildren<{ hasGutter?: boolean }>) {
  const { tw } = useTheme();
  const opacity = useSharedValue(1);
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.55, { duration: 800 }), -1, true)),
    [opacity],
  );
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[tw.style('shrink gap-3 overflow-hidden', hasGutter && 'px-5'), pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

export function SkeletonRows({
  rowCount,
  hasAvatar = true,
}: {
  rowCount: number;
  hasAvatar?: boolean;
}) {
  const { tw } = useTheme();
  return Array.from({ length: rowCount }, (_, index) => (
    <Card key={index} style={tw`flex-row items-center gap-3`}>
      {hasAvatar && <SkeletonBlock classes="h-10 w-10 rounded-full" />}
      <View style={tw`flex-1 gap-2`}>
        <SkeletonBlock classes={index % 2 === 0 ? 'h-4 w-3/5' : 'h-4 w-4/5'} />
        <SkeletonBlock classes="h-3 w-2/5" />
        {!hasAvatar && <SkeletonBlock classes="h-6 w-20 rounded-full" />}
      </View>
    </Card>
  ));
}

export function ListSkeleton({ hasAvatar }: { hasAvatar?: boolean }) {
  return (
    <SkeletonGroup>
      <SkeletonRows rowCount={7} hasAvatar={hasAvatar} />
    </SkeletonGroup>
  );
}

/** Cards that have a picture above their title. `imageClasses` sets the picture's size. */
export function ImageCardsSkeleton({ imageClasses }: { imageClasses: string }) {
  const { tw } = useTheme();
  return (
    <SkeletonGroup>
      {[0, 1].map((index) => (
        <Card key={index} style={tw`overflow-hidden rounded-3xl p-0`}>
          <SkeletonBlock classes={`rounded-none ${imageClasses}`} />
          <View style={tw`gap-2.5 p-4`}>
            <SkeletonBlock classes="h-5 w-3/5" />
            <SkeletonBlock classes="h-4 w-2/5" />
          </View>
        </Card>
      ))}
    </SkeletonGroup>
  );
}

export function ProfileSkeleton() {
  return (
    <SkeletonGroup>
      <SkeletonBlock classes="mt-2 h-24 w-24 self-center rounded-full" />
      <SkeletonBlock classes="h-6 w-1/2 self-center" />
      <SkeletonBlock classes="mb-4 h-4 w-1/3 self-center" />
      <SkeletonRows rowCount={3} />
    </SkeletonGroup>
  );
}

export function DetailSkeleton() {
  return (
    <SkeletonGroup>
      <SkeletonBlock classes="h-6 w-24 rounded-full" />
      <SkeletonBlock classes="mb-2 h-7 w-4/5" />
      <SkeletonBlock classes="h-4" />
      <SkeletonBlock classes="h-4" />
      <SkeletonBlock classes="mb-2 h-4 w-2/3" />
      <SkeletonRows rowCount={2} />
    </SkeletonGroup>
  );
}

export function FormSkeleton() {
  return (
    <SkeletonGroup>
      {[0, 1, 2, 3].flatMap((index) => [
        <SkeletonBlock key={`label${index}`} classes="h-4 w-24" />,
        <SkeletonBlock key={`input${index}`} classes="mb-2 h-14 rounded-xl" />,
      ])}
    </SkeletonGroup>
  );
}
