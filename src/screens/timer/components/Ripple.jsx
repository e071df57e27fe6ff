import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { animateToEnd } from './useMountProgress';

const DURATION_MS = 800;

/** One circle that leaves the ring each time `isRunning` becomes true. */
export const Ripple = ({ size, color, isRunning }) => {
  const progress = useSharedValue(1);
  const wasRunning = useRef(isRunning);
  useEffect(() => {
    if (isRunning && !wasRunning.current) {
      progress.set(0);
      progress.set(animateToEnd(DURATION_MS));
    }
    wasRunning.current = isRunning;
  }, [isRunning, progress]);
  const rippleStyle = useAnimatedStyle(() => ({
    opacity: 0.6 * (1 - progress.get()),
    transform: [{ scale: 1 + 0.24 * progress.get() }],
  }));
  return (
    <Animated.View
      testID="ripple"
      style={[
        styles.circle,
        { borderColor: color, borderRadius: size / 2 },
        rippleStyle,
      ]}
    />
  );
};

const styles = StyleSheet.create({
  circle: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    borderWidth: 6,
  },
});
