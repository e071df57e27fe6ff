import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { SPRING_CONFIG } from '../../../constants/layout';
import { COLORS } from '../../../constants/theme';

export const HabitCheckbox = ({ label, isChecked, onPress }) => {
  const fillStyle = useAnimatedStyle(() => ({
    transform: [
      {
        scale: isChecked
          ? withSpring(1, SPRING_CONFIG)
          : withTiming(0, { duration: 120 }),
      },
    ],
  }));
  return (
    <Touchable
      role="checkbox"
      label={label}
      aria-checked={isChecked}
      pressedScale={0.88}
      onPress={onPress}
      className="h-12 w-12"
    >
      <View className="absolute inset-0 rounded-full border-2 border-muted/70" />
      <Animated.View style={fillStyle}>
        <View className="h-12 w-12 items-center justify-center rounded-full bg-primary">
          <Icon name="check" size={20} color={COLORS.onAccent} />
        </View>
      </Animated.View>
    </Touchable>
  );
};
