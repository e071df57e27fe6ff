import { useEffect } from 'react';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';

export const animateToEnd = duration =>
  withTiming(1, { duration, easing: Easing.out(Easing.cubic) });

/** Returns a shared value that runs once from `initialValue` to 1. Reduce Motion jumps to 1. */
export function useMountProgress(durationMs, initialValue = 0) {
  const progress = useSharedValue(initialValue);
  useEffect(() => {
    progress.set(animateToEnd(durationMs));
  }, [progress, durationMs]);
  return progress;
}
