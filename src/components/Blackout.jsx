import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { COLORS } from '../constants/theme';
import { useIsTimerRunning } from '../context/appHooks';

/** Fades its parent to black while a block runs, which saves power on OLED screens. */
export const Blackout = ({ borderRadius }) => {
  const isRunning = useIsTimerRunning();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isRunning ? 1 : 0, { duration: 400 }),
  }));
  return (
    <Animated.View
      testID="blackout"
      style={[
        StyleSheet.absoluteFill,
        { backgroundColor: COLORS.black, borderRadius },
        fadeStyle,
      ]}
    />
  );
};
