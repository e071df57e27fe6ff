import { useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { SPRING_CONFIG } from '../constants/layout';

/** Scales its children in when it mounts. Reanimated skips this under Reduce Motion. */
export const SpringIn = ({ children, style }) => {
  const scale = useSharedValue(0);
  useEffect(() => {
    scale.set(withSpring(1, SPRING_CONFIG));
  }, [scale]);
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));
  return <Animated.View style={[style, scaleStyle]}>{children}</Animated.View>;
};
