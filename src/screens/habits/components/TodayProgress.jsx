import { useTranslation } from 'react-i18next';
import { useStored, useToday } from '../../../context/appHooks';
import { toDayNumber } from '../../../rules/days';
import { createScheduleLookup } from '../../../rules/habitSchedule';

/** The header's subtitle. It subscribes by itself, so a check does not render the list. */
export const TodayProgress = ({ habits }) => {
  const { t } = useTranslation();
  const today = useToday();
  const checks = useStored(store => store.readDay('habitChecks', today));
  if (habits.length === 0) {
    return t('habits.tagline');
  }
  const checkedIds = new Set(checks.map(check => check.habitId));
  const isDone = habit => checkedIds.has(habit.id);
  const isScheduled = habit => createScheduleLookup(habit)(toDayNumber(today));
  const total = habits.filter(
    habit => isDone(habit) || isScheduled(habit),
  ).length;
  return total === 0
    ? t('habits.restDay')
    : t('habits.progress', { done: habits.filter(isDone).length, total });
};
