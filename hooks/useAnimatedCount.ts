import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

const STEP_INTERVAL_MS = 30;
/** The share of the remaining distance that each step covers. */
const STEP_FRACTION = 0.3;

/** Returns `count` at first, and afterwards counts toward each new value. */
export function useAnimatedCount(count: number): number {
  const isMotionReduced = useReducedMotion();
  const [displayedCount, setDisplayedCount] = useState(count);
  useEffect(() => {
    const distance = count - displayedCount;
    if (distance === 0) return;
    const step = Math.sign(distance) * Math.ceil(Math.abs(distance) * STEP_FRACTION);
    const timer = setTimeout(() => setDisplayedCount(displayedCount + step), STEP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [count, displayedCount]);
  return isMotionReduced ? count : displayedCount;
}
