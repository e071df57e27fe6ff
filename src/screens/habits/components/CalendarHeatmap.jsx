import { daysInWeek } from 'date-fns/constants';
import { memo } from 'react';
import { View } from 'react-native';
import { MutedText } from '../../../components/AppText';
import { SevenColumnRow } from '../../../components/SevenColumnRow';
import { Touchable } from '../../../components/Touchable';
import { useApp, useToday } from '../../../context/appHooks';
import { useFormat } from '../../../context/FormatProvider';
import {
  getDayOfMonth,
  getWeekday,
  getWeekStart,
  listWeekdays,
  toLocalDate,
} from '../../../rules/days';
import { toggleHabitCheck } from '../../../store/habitCheckActions';
import { groupBy } from '../../../utils/collections';
import { DayCell } from './DayCell';

const DayToggle = memo(({ habit, day, isDone, isScheduled }) => {
  const app = useApp();
  const { formatDay } = useFormat();
  const localDate = toLocalDate(day);
  return (
    <Touchable
      role="checkbox"
      label={formatDay(day, 'full')}
      aria-checked={isDone}
      pressedScale={0.9}
      onPress={() => toggleHabitCheck(app, habit.id, localDate)}
      className="p-0.5"
    >
      <DayCell
        habitDay={{ isDone, isScheduled }}
        color={habit.color}
        text={getDayOfMonth(day)}
        isToday={localDate === useToday()}
        className="h-10"
      />
    </Touchable>
  );
});

/** A grid of days that can be toggled. Up to seven days share one row. */
export const CalendarHeatmap = ({ habit, habitDays }) => {
  const { firstWeekday, formatWeekday } = useFormat();
  const firstColumn =
    habitDays.length <= daysInWeek
      ? getWeekday(habitDays[0].day)
      : firstWeekday;
  const weekdays = listWeekdays(firstColumn);
  const weeks = groupBy(habitDays, ({ day }) => getWeekStart(day, firstColumn));
  return (
    <View>
      <SevenColumnRow aria-hidden>
        {weekdays.map(weekday => (
          <MutedText
            key={weekday}
            size={12}
            className="flex-1 pb-1 text-center"
          >
            {formatWeekday(weekday, 'weekdayNarrow')}
          </MutedText>
        ))}
      </SevenColumnRow>
      {[...weeks].map(([weekStart, week]) => (
        <SevenColumnRow key={weekStart}>
          {weekdays.map(weekday => {
            const habitDay = week.find(
              ({ day }) => getWeekday(day) === weekday,
            );
            return (
              <View key={weekday} className="flex-1">
                {habitDay && <DayToggle habit={habit} {...habitDay} />}
              </View>
            );
          })}
        </SevenColumnRow>
      ))}
    </View>
  );
};
