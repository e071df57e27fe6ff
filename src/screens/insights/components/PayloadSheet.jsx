import { useTranslation } from 'react-i18next';
import { AppText, MutedText, SectionLabel } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { FactList } from '../../../components/FactList';
import { Sheet } from '../../../components/Sheet';
import { COLORS } from '../../../constants/theme';
import { useApp } from '../../../context/appHooks';
import { useFormat } from '../../../context/FormatProvider';
import { COACH_INSTRUCTION } from '../../../rules/insightPrompt';
import { prepareInsightRequest } from '../../../store/insightActions';

/** Shows every field of the request. With `onApprove`, it also asks permission to send. */
export const PayloadSheet = ({ onApprove, onClose }) => {
  const { t } = useTranslation();
  const { formatHourRange, formatPercent } = useFormat();
  const { summary } = prepareInsightRequest(useApp());
  const formatMinutes = count => t('common.minutes', { count });
  const describeHabit = habit =>
    t('insights.payload.habitValue', {
      total: formatPercent(habit.completionPercent),
      firstHalf: formatPercent(habit.firstHalfPercent),
      secondHalf: formatPercent(habit.secondHalfPercent),
      streak: habit.currentStreak,
    });

  return (
    <Sheet
      title={t('insights.payload.title')}
      footer={
        onApprove && (
          <Button label={t('insights.payload.send')} onPress={onApprove} />
        )
      }
      onClose={onClose}
    >
      <AppText color={COLORS.secondary}>{t('insights.payload.body')}</AppText>
      <FactList
        facts={[
          [
            t('insights.payload.range'),
            t('common.lastDays', { count: summary.dayCount }),
          ],
          [t('settings.dailyGoal'), summary.dailyGoalBlocks],
          [t('stats.goalMetDays'), summary.goalMetDayCount],
          [
            t('insights.payload.earlyBlocks'),
            formatPercent(summary.blockCompletionPercent.firstThreeOfDay),
          ],
          [
            t('insights.payload.lateBlocks'),
            formatPercent(summary.blockCompletionPercent.laterInDay),
          ],
        ]}
      />
      <FactList
        label={t('insights.payload.tags')}
        facts={summary.minutesByTag.map(({ name, minutes }) => [
          name ?? t('tags.none'),
          formatMinutes(minutes),
        ])}
      />
      <FactList
        label={t('common.tab.Habits')}
        facts={summary.habits.map(habit => [habit.label, describeHabit(habit)])}
      />
      <FactList
        label={t('insights.payload.hours')}
        facts={summary.minutesByHour.map(({ hour, minutes }) => [
          formatHourRange(hour, hour + 1),
          formatMinutes(minutes),
        ])}
      />
      <SectionLabel>{t('insights.payload.instruction')}</SectionLabel>
      <MutedText>{COACH_INSTRUCTION}</MutedText>
    </Sheet>
  );
};
