import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { InfoCard } from '../../../components/InfoCard';
import { COLORS } from '../../../constants/theme';
import { useToday } from '../../../context/appHooks';
import { useFormat } from '../../../context/FormatProvider';
import {
  useHabitHistories,
  useRecentRows,
} from '../../../context/historyHooks';
import { findPatterns, PATTERN_DAY_COUNT } from '../../../rules/patterns';

const APPEARANCES = {
  peak: { icon: 'sun', color: COLORS.sky },
  fatigue: { icon: 'battery', color: COLORS.amber },
  rising: { icon: 'trendUp', color: COLORS.primaryLight },
  perfect: { icon: 'flame', color: COLORS.primaryLight },
  falling: { icon: 'trendDown', color: COLORS.danger },
  weekday: { icon: 'calendar', color: COLORS.violet },
};

function getTextValues(pattern, t, format) {
  if (pattern.kind === 'peak') {
    return {
      range: format.formatHourRange(pattern.startHour, pattern.endHour),
      percent: pattern.percent,
      duration: format.formatDuration(pattern.minutes),
      total: format.formatDuration(pattern.totalMin),
    };
  }
  return {
    name: pattern.habit?.name,
    blockCount: pattern.blockCount,
    weekday:
      pattern.kind === 'weekday' && format.formatWeekday(pattern.weekday),
    low: pattern.low && t('common.countOfTotal', pattern.low),
    high: t('common.countOfTotal', pattern.high),
  };
}

export const PatternCards = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const sessions = useRecentRows('sessions', PATTERN_DAY_COUNT);
  const habitHistories = useHabitHistories();
  const patterns = useMemo(
    () => findPatterns({ sessions, habitHistories, today }),
    [sessions, habitHistories, today],
  );

  if (patterns.length === 0) {
    return (
      <InfoCard
        icon="seedling"
        color={COLORS.primaryLight}
        title={t('insights.patterns.emptyTitle')}
        body={t('insights.patterns.emptyBody')}
      />
    );
  }
  return patterns.map(pattern => {
    const values = getTextValues(pattern, t, format);
    return (
      <InfoCard
        key={`${pattern.kind}:${pattern.habit?.id}`}
        {...APPEARANCES[pattern.kind]}
        title={t(`insights.patterns.${pattern.kind}.title`, values)}
        body={t(`insights.patterns.${pattern.kind}.body`, values)}
      />
    );
  });
};
