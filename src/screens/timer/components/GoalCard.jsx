import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { AppText } from '../../../components/AppText';
import { Blackout } from '../../../components/Blackout';
import { Icon } from '../../../components/Icon';
import { COLORS } from '../../../constants/theme';
import { useSetting, useStored, useToday } from '../../../context/appHooks';
import { countCompletedFocus, isGoalMet } from '../../../rules/sessions';
import { listIndexes } from '../../../utils/collections';

const GoalSegment = ({ isFilled }) => {
  const fillStyle = useAnimatedStyle(() => ({
    width: withTiming(isFilled ? '100%' : '0%', { duration: 600 }),
  }));
  return (
    <View className="flex-1 overflow-hidden rounded-full bg-border">
      <Animated.View style={fillStyle}>
        <View className="h-2 rounded-full bg-primaryLight" />
      </Animated.View>
    </View>
  );
};

export const GoalCard = memo(({ isCompact }) => {
  const { t } = useTranslation();
  const today = useToday();
  const goal = useSetting('dailyGoal');
  const count = useStored(store =>
    countCompletedFocus(store.readDay('sessions', today)),
  );
  const isMet = isGoalMet(count, goal);
  const title = t(isMet ? 'timer.goalMet' : 'timer.today');
  return (
    <View
      accessible
      role="group"
      aria-label={t('timer.goalSummary', { title, count, goal })}
      className={`justify-center rounded-card border border-border/70 bg-card px-4 ${
        isCompact ? 'h-[50px] gap-1' : 'h-[62px] gap-2'
      }`}
    >
      <Blackout borderRadius={19} />
      <View className="flex-row items-center gap-2">
        {isMet && <Icon name="trophy" size={14} color={COLORS.amber} />}
        <AppText
          size={15}
          weight="bold"
          color={isMet ? COLORS.primaryLight : COLORS.text}
          className="flex-1"
        >
          {title}
        </AppText>
        <AppText size={15} weight="bold">
          {t('timer.goalProgress', { count, goal })}
        </AppText>
      </View>
      <View className="flex-row gap-1.5">
        {listIndexes(goal).map(index => (
          <GoalSegment key={index} isFilled={index < count} />
        ))}
      </View>
    </View>
  );
});
