import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Screen } from '../../components/Screen';
import { useContentArea } from '../../components/layoutHooks';
import { useTable, useToday } from '../../context/appHooks';
import { useFormat } from '../../context/FormatProvider';
import { toDayNumber } from '../../rules/days';
import { isBreak } from '../../rules/timer';
import { Dial } from './components/Dial';
import { GoalCard } from './components/GoalCard';
import { StatusSlot } from './components/StatusSlot';
import { TagPicker } from './components/TagPicker';
import { TimerControls } from './components/TimerControls';
import { getTimerLayout } from './timerLayout';

const TimerContent = ({ layout }) => {
  const timer = useTable('timer');
  return (
    <>
      <StatusSlot timer={timer} />
      <View
        className="grow items-center justify-evenly"
        style={{ gap: layout.gap }}
      >
        <Dial timer={timer} size={layout.dialSize} />
        <View className="h-11 max-w-full">
          {!isBreak(timer) && <TagPicker tagId={timer.tagId} />}
        </View>
        <TimerControls timer={timer} size={layout.buttonSize} />
      </View>
      <GoalCard isCompact={layout.isCompact} />
    </>
  );
};

export const TimerScreen = () => {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const today = useToday();
  const layout = getTimerLayout(useContentArea());
  return (
    <Screen
      kind="tab"
      title={t('common.appName')}
      subtitle={formatDay(toDayNumber(today), 'full')}
      gap={layout.gap}
    >
      <TimerContent layout={layout} />
    </Screen>
  );
};
