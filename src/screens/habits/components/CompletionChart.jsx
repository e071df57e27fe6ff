import { daysInWeek } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';
import { MutedText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { ChartCard } from '../../../components/ChartCard';
import { ACCENTS } from '../../../constants/theme';
import { useFormat } from '../../../context/FormatProvider';
import { getMonthStart, getWeekStart } from '../../../rules/days';
import { getHabitCompletion } from '../../../rules/habitCompletion';
import { getPercent } from '../../../rules/rates';
import { groupBy } from '../../../utils/collections';

const MAX_WEEKLY_DAY_COUNT = 31;

/** Splits the range into bars: a running rate for a week, then by week, then by month. */
function usePeriods(habitDays) {
  const { t } = useTranslation();
  const { firstWeekday, formatDay, formatDayRange } = useFormat();
  if (habitDays.length <= daysInWeek) {
    return habitDays.map(({ day }, index) => ({
      days: habitDays.slice(0, index + 1),
      axisLabel: formatDay(day, 'weekdayNarrow'),
      name: t('habits.detail.upTo', { day: formatDay(day, 'weekdayShort') }),
    }));
  }
  if (habitDays.length <= MAX_WEEKLY_DAY_COUNT) {
    const weeks = groupBy(habitDays, ({ day }) =>
      getWeekStart(day, firstWeekday),
    );
    return [...weeks.values()].map(days => ({
      days,
      axisLabel: formatDay(days[0].day, 'short'),
      name: formatDayRange(days[0].day, days[days.length - 1].day),
    }));
  }
  return [...groupBy(habitDays, ({ day }) => getMonthStart(day))].map(
    ([monthStart, days]) => ({
      days,
      axisLabel: formatDay(monthStart, 'monthNarrow'),
      name: formatDay(monthStart, 'monthWithYear'),
    }),
  );
}

export const CompletionChart = ({ habitDays, color }) => {
  const { t } = useTranslation();
  const { formatRate } = useFormat();
  const bars = usePeriods(habitDays).map(({ days, axisLabel, name }) => {
    const completion = getHabitCompletion(days);
    return {
      value: getPercent(completion) ?? 0,
      axisLabel,
      text: `${name} · ${formatRate(completion)}`,
    };
  });
  const totalCompletion = getHabitCompletion(habitDays);
  if (totalCompletion.totalCount === 0) {
    return (
      <Card title={t('habits.detail.rate')}>
        <MutedText>{t('habits.detail.rateEmpty')}</MutedText>
      </Card>
    );
  }
  return (
    <ChartCard
      title={t('habits.detail.rate')}
      summary={t('habits.detail.rateSummary', totalCompletion)}
      bars={bars}
      getBarText={index => bars[index].text}
      maxValue={100}
      color={ACCENTS[color].base}
    />
  );
};
