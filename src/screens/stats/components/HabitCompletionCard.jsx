import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { MeterRow } from '../../../components/MeterRow';
import { ACCENTS } from '../../../constants/theme';
import { useToday } from '../../../context/appHooks';
import { useHabitHistories } from '../../../context/historyHooks';
import { toDayNumber } from '../../../rules/days';
import {
  getHabitCompletion,
  listHabitDays,
} from '../../../rules/habitCompletion';
import { getPercent } from '../../../rules/rates';

export const HabitCompletionCard = ({ dayCount }) => {
  const { t } = useTranslation();
  const today = toDayNumber(useToday());
  const histories = useHabitHistories();
  if (histories.length === 0) {
    return null;
  }
  return (
    <Card title={t('stats.habits')}>
      {histories.map(history => {
        const { id, icon, name, color } = history.habit;
        const completion = getHabitCompletion(
          listHabitDays(history, today, dayCount),
        );
        return (
          <MeterRow
            key={id}
            label={`${icon} ${name}`}
            valueText={t(
              completion.totalCount > 0
                ? 'common.countOfTotal'
                : 'common.noValue',
              completion,
            )}
            ratio={(getPercent(completion) ?? 0) / 100}
            color={ACCENTS[color].base}
          />
        );
      })}
    </Card>
  );
};
