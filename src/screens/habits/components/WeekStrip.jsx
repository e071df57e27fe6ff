import { View } from 'react-native';
import { useFormat } from '../../../context/FormatProvider';
import { DayCell } from './DayCell';

export const WeekStrip = ({ week, color }) => {
  const { formatDay } = useFormat();
  return (
    <View aria-hidden className="flex-row gap-1.5">
      {week.map((habitDay, index) => (
        <DayCell
          key={habitDay.day}
          habitDay={habitDay}
          color={color}
          text={formatDay(habitDay.day, 'weekdayNarrow')}
          isToday={index === week.length - 1}
          className="h-7 flex-1"
        />
      ))}
    </View>
  );
};
