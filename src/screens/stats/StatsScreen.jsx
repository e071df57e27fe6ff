import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { AdSlot } from '../../components/AdSlot';
import { EmptyState } from '../../components/EmptyState';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { RangePicker, useDayCount } from '../../components/RangePicker';
import { Screen } from '../../components/Screen';
import {
  useSetting,
  useTable,
  useTier,
  useToday,
} from '../../context/appHooks';
import { useFormat } from '../../context/FormatProvider';
import { useRecentRows } from '../../context/historyHooks';
import { toDayNumber } from '../../rules/days';
import { getFocusStats } from '../../rules/focusStats';
import { ExportButton } from './components/ExportButton';
import { FocusCharts } from './components/FocusCharts';
import { HabitCompletionCard } from './components/HabitCompletionCard';

const DAY_COUNTS = [7, 30];

export const StatsScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { formatDayRange } = useFormat();
  const { statsDayCount } = useTier();
  const [dayCount, setDayCount] = useDayCount(statsDayCount);
  const today = useToday();
  const sessions = useRecentRows('sessions', dayCount);
  const tags = useTable('tags');
  const dailyGoal = useSetting('dailyGoal');
  const stats = useMemo(
    () => getFocusStats({ sessions, tags, dailyGoal, today, dayCount }),
    [sessions, tags, dailyGoal, today, dayCount],
  );

  return (
    <Screen
      kind="tab"
      title={t('common.tab.Stats')}
      subtitle={formatDayRange(stats.days[0].day, toDayNumber(today))}
      actions={<ExportButton />}
    >
      <RangePicker
        dayCounts={DAY_COUNTS}
        maxDayCount={statsDayCount}
        value={dayCount}
        onChange={setDayCount}
      />
      {stats.totalMin > 0 ? (
        <FocusCharts key={dayCount} stats={stats} />
      ) : (
        <EmptyState
          icon="chart"
          title={t('stats.empty.title')}
          body={t('stats.empty.body')}
          actionLabel={t('stats.empty.action')}
          onAction={() => navigation.navigate('Timer')}
        />
      )}
      <ListGroup>
        <ListRow
          icon="list"
          title={t('stats.log.title')}
          subtitle={t('stats.log.hint')}
          onPress={() => navigation.navigate('SessionLog', { dayCount })}
        />
      </ListGroup>
      <HabitCompletionCard dayCount={dayCount} />
      <AdSlot />
    </Screen>
  );
};
