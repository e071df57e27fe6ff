import { useNavigation } from '@react-navigation/native';
import { daysInWeek } from 'date-fns/constants';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, MutedText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Touchable } from '../../../components/Touchable';
import { COLORS } from '../../../constants/theme';
import { useApp, useStored, useToday } from '../../../context/appHooks';
import { toDayNumber } from '../../../rules/days';
import { countDoneDays, listHabitDays } from '../../../rules/habitCompletion';
import { toggleHabitCheck } from '../../../store/habitCheckActions';
import {
  getCheckedDays,
  readCurrentStreak,
  readRecentCheckIndex,
} from '../../../store/habitQueries';
import { HabitCheckbox } from './HabitCheckbox';
import { HabitEmoji } from './HabitEmoji';
import { useScheduleText } from './useScheduleText';
import { WeekStrip } from './WeekStrip';

function getSurfaceClasses({ isDone, isScheduled }) {
  if (isDone) {
    return 'border-primary/30 bg-primarySurface';
  }
  return isScheduled
    ? 'border-border/50 bg-card'
    : 'border-dashed border-border bg-transparent';
}

export const HabitCard = memo(({ habit }) => {
  const { t } = useTranslation();
  const app = useApp();
  const navigation = useNavigation();
  const today = toDayNumber(useToday());
  const checkedDays = useStored(() =>
    getCheckedDays(readRecentCheckIndex(app), habit.id),
  );
  const scheduleText = useScheduleText(habit);

  const week = listHabitDays({ habit, checkedDays }, today, daysInWeek);
  const habitToday = week[daysInWeek - 1];
  const streakCount = readCurrentStreak(app, habit);
  const streakLabel = t('habits.streakLabel', { count: streakCount });
  const statusText = habitToday.isScheduled
    ? scheduleText
    : t('habits.offToday');
  const weekSummary = t('habits.weekSummary', {
    count: countDoneDays(week),
  });

  // The checkbox is a sibling of the card's button, so screen readers reach both.
  return (
    <View className="mb-3">
      <Touchable
        accessibilityHint={weekSummary}
        pressedScale={0.99}
        onPress={() =>
          navigation.navigate('HabitDetail', { habitId: habit.id })
        }
        className={`gap-3 rounded-card border p-4 ${getSurfaceClasses(habitToday)}`}
      >
        <View className="flex-row gap-3 pr-14">
          <HabitEmoji habit={habit} />
          <View className="flex-1">
            <AppText
              weight="bold"
              color={habitToday.isScheduled ? COLORS.text : COLORS.muted}
            >
              {habit.name}
            </AppText>
            <View className="flex-row flex-wrap items-center gap-x-2">
              <Badge
                icon="flame"
                text={streakCount}
                label={streakLabel}
                color={streakCount > 0 ? COLORS.amber : COLORS.muted}
              />
              <MutedText className="shrink">{statusText}</MutedText>
            </View>
          </View>
        </View>
        <WeekStrip week={week} color={habit.color} />
      </Touchable>
      <View className="absolute right-4 top-4">
        <HabitCheckbox
          label={habit.name}
          isChecked={habitToday.isDone}
          onPress={() => toggleHabitCheck(app, habit.id)}
        />
      </View>
    </View>
  );
});
