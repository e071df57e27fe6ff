import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { FigureCards } from '../../components/FigureCards';
import { IconButton } from '../../components/IconButton';
import { RangePicker, useDayCount } from '../../components/RangePicker';
import { Screen } from '../../components/Screen';
import { COLORS } from '../../constants/theme';
import {
  useApp,
  useStored,
  useTable,
  useTier,
  useToday,
} from '../../context/appHooks';
import { useFormat } from '../../context/FormatProvider';
import { toDayNumber } from '../../rules/days';
import { getHabitCompletion, listHabitDays } from '../../rules/habitCompletion';
import { getBestStreak, getCurrentStreak } from '../../rules/streaks';
import { getCheckedDays } from '../../store/habitQueries';
import { findRow } from '../../utils/rows';
import { CalendarHeatmap } from './components/CalendarHeatmap';
import { CompletionChart } from './components/CompletionChart';
import { useScheduleText } from './components/useScheduleText';
import { YearHeatmap } from './components/YearHeatmap';

const YEAR_DAY_COUNT = 365;
const DAY_COUNTS = [7, 30, YEAR_DAY_COUNT];

const HabitDetail = ({ habit, onEdit }) => {
  const { t } = useTranslation();
  const app = useApp();
  const { formatDayRange, formatRate } = useFormat();
  const today = toDayNumber(useToday());
  const { heatmapDayCount } = useTier();
  const [dayCount, setDayCount] = useDayCount(heatmapDayCount);
  const scheduleText = useScheduleText(habit);
  const checkedDays = useStored(() =>
    getCheckedDays(app.readCheckIndex(), habit.id),
  );

  const history = { habit, checkedDays };
  const habitDays = listHabitDays(history, today, dayCount);
  const figures = [
    {
      icon: 'flame',
      color: COLORS.amber,
      label: t('habits.detail.streak'),
      value: getCurrentStreak(history, today).count,
    },
    {
      icon: 'trophy',
      color: COLORS.amber,
      label: t('habits.detail.best'),
      value: getBestStreak(history, today),
    },
    {
      icon: 'check',
      color: COLORS.primaryLight,
      label: t(`common.range.${dayCount}`),
      value: formatRate(getHabitCompletion(habitDays)),
    },
  ];

  return (
    <Screen
      title={`${habit.icon} ${habit.name}`}
      subtitle={habit.active ? scheduleText : t('common.archived')}
      actions={
        <IconButton label={t('habits.edit')} icon="edit" onPress={onEdit} />
      }
    >
      <FigureCards figures={figures} />
      <RangePicker
        dayCounts={DAY_COUNTS}
        maxDayCount={heatmapDayCount}
        value={dayCount}
        onChange={setDayCount}
      />
      {dayCount === YEAR_DAY_COUNT ? (
        <YearHeatmap habit={habit} habitDays={habitDays} />
      ) : (
        <Card
          title={formatDayRange(habitDays[0].day, today)}
          note={t('habits.detail.tapDay')}
          className="w-full min-w-[314px] self-center"
        >
          <CalendarHeatmap habit={habit} habitDays={habitDays} />
        </Card>
      )}
      <CompletionChart
        key={`${today}:${dayCount}`}
        habitDays={habitDays}
        color={habit.color}
      />
    </Screen>
  );
};

export const HabitDetailScreen = ({ navigation, route }) => {
  const { habitId } = route.params;
  const habit = findRow(useTable('habits'), habitId);
  // The habit is undefined between its deletion and this screen's removal.
  return habit ? (
    <HabitDetail
      habit={habit}
      onEdit={() => navigation.navigate('HabitEditor', { habitId })}
    />
  ) : null;
};
