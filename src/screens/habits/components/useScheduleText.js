import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../context/FormatProvider';
import { listWeekdays } from '../../../rules/days';
import {
  EVERY_DAY,
  includesWeekday,
  WEEKDAYS,
  WEEKENDS,
} from '../../../rules/habitSchedule';
import { toMinuteOfDay } from '../../../rules/timeZones';

const PRESET_KEYS = {
  [EVERY_DAY]: 'habits.everyDay',
  [WEEKDAYS]: 'habits.weekdays',
  [WEEKENDS]: 'habits.weekends',
};

/** Returns text such as "Weekdays · 18:00". */
export function useScheduleText({ days, reminderTime }) {
  const { t } = useTranslation();
  const { firstWeekday, formatTime, formatWeekday } = useFormat();
  const daysText = PRESET_KEYS[days]
    ? t(PRESET_KEYS[days])
    : listWeekdays(firstWeekday)
        .filter(weekday => includesWeekday(days, weekday))
        .map(weekday => formatWeekday(weekday, 'weekdayShort'))
        .join(', ');
  return reminderTime === null
    ? daysText
    : `${daysText} · ${formatTime(toMinuteOfDay(reminderTime))}`;
}
