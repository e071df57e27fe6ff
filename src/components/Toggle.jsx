import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { COLORS } from '../constants/theme';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 20;

/** A switch with a 44 dp target, which the platform switches do not reach. */
export const Toggle = ({ label, isOn, onChange }) => {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) },
    ],
  }));
  return (
    <Touchable
      role="switch"
      label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      className="h-11 justify-center"
    >
      <View
        className="w-[52px] flex-row rounded-full p-1"
        style={{ backgroundColor: isOn ? COLORS.primary : COLORS.border }}
      >
        <Animated.View style={thumbStyle}>
          <View className="h-6 w-6 rounded-full bg-text" />
        </Animated.View>
      </View>
    </Touchable>
  );
};
