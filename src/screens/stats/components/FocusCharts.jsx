import { daysInWeek } from 'date-fns/constants';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { ChartCard } from '../../../components/ChartCard';
import { getTagColor } from '../../../components/ColorDot';
import { FigureCards } from '../../../components/FigureCards';
import { MeterRow } from '../../../components/MeterRow';
import { COLORS } from '../../../constants/theme';
import { useFormat } from '../../../context/FormatProvider';
import { findPeakWindow } from '../../../rules/focusStats';

const LABELED_HOURS = [3, 9, 15, 21];
const FIRST_LABELED_DAY_INDEX = 4;

const DailyChart = ({ stats: { days, totalMin } }) => {
  const { t } = useTranslation();
  const { formatDay, formatDuration } = useFormat();
  const getAxisLabel = (day, index) => {
    if (days.length <= daysInWeek) {
      return formatDay(day, 'weekdayNarrow');
    }
    return index % daysInWeek === FIRST_LABELED_DAY_INDEX
      ? formatDay(day, 'short')
      : null;
  };
  return (
    <ChartCard
      title={t('stats.perDay')}
      summary={t('stats.perDaySummary', {
        total: formatDuration(totalMin),
        count: days.length,
      })}
      bars={days.map(({ day, minutes }, index) => ({
        value: minutes,
        axisLabel: getAxisLabel(day, index),
      }))}
      getBarText={index =>
        `${formatDay(days[index].day, 'medium')} · ${formatDuration(days[index].minutes)}`
      }
      color={COLORS.primaryLight}
    />
  );
};

const HourlyChart = ({ minutesByHour }) => {
  const { t } = useTranslation();
  const { formatDuration, formatHour, formatHourRange } = useFormat();
  const peak = findPeakWindow(minutesByHour);
  const range = formatHourRange(peak.startHour, peak.endHour);
  return (
    <ChartCard
      title={t('stats.timeOfDay')}
      summary={t('stats.timeOfDaySummary', { range })}
      bars={minutesByHour.map((value, hour) => ({
        value,
        axisLabel: LABELED_HOURS.includes(hour) ? formatHour(hour) : null,
      }))}
      getBarText={hour =>
        `${formatHourRange(hour, hour + 1)} · ${formatDuration(minutesByHour[hour])}`
      }
      initialSelection={{
        indexes: peak.hours,
        text: t('stats.peak', { range }),
      }}
      color={COLORS.sky}
      height={64}
    />
  );
};

const TagTotals = ({ stats: { tagTotals, billableMin, totalMin } }) => {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  return (
    <Card
      title={t('stats.byTag')}
      note={t('stats.billableTotal', { duration: formatDuration(billableMin) })}
    >
      {tagTotals.map(({ tag, minutes }) => {
        const duration = formatDuration(minutes);
        return (
          <MeterRow
            key={tag?.id ?? 'untagged'}
            label={tag?.name ?? t('tags.none')}
            valueText={
              tag?.billable ? t('stats.billableValue', { duration }) : duration
            }
            ratio={minutes / totalMin}
            color={getTagColor(tag)}
          />
        );
      })}
    </Card>
  );
};

export const FocusCharts = memo(({ stats }) => {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  const goalMetText = t('common.countOfTotal', {
    doneCount: stats.goalMetDayCount,
    totalCount: stats.days.length,
  });
  const figures = [
    {
      icon: 'clock',
      color: COLORS.primaryLight,
      label: t('stats.focused'),
      value: formatDuration(stats.totalMin),
    },
    {
      icon: 'goal',
      color: COLORS.amber,
      label: t('stats.goalMetDays'),
      value: goalMetText,
    },
  ];
  return (
    <>
      <FigureCards figures={figures} />
      <DailyChart stats={stats} />
      <HourlyChart minutesByHour={stats.minutesByHour} />
      <TagTotals stats={stats} />
    </>
  );
});
