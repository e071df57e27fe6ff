import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { PermissionBanner } from '../../components/PermissionBanner';
import { Screen } from '../../components/Screen';
import { useApp, useTable } from '../../context/appHooks';
import { listActiveHabits } from '../../rules/habits';
import { listRemindedHabits } from '../../rules/reminders';
import { canActivateHabit } from '../../store/habitActions';
import { AddHabitButton } from './components/AddHabitButton';
import { ArchivedHabits } from './components/ArchivedHabits';
import { HabitCard } from './components/HabitCard';
import { HabitsEmptyState } from './components/HabitsEmptyState';
import { TodayProgress } from './components/TodayProgress';

const renderHabit = ({ item }) => <HabitCard habit={item} />;

export const HabitsScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const app = useApp();
  const habits = useTable('habits');
  const activeHabits = listActiveHabits(habits);
  const hasReminders =
    listRemindedHabits(habits, useTable('settings')).length > 0;

  const addHabit = starter =>
    canActivateHabit(app)
      ? navigation.navigate('HabitEditor', { starter })
      : navigation.navigate('Paywall', { reason: 'habits' });

  return (
    <Screen
      kind="tab"
      title={t('common.tab.Habits')}
      subtitle={<TodayProgress habits={activeHabits} />}
      actions={
        activeHabits.length > 1 && (
          <IconButton
            label={t('habits.reorder')}
            icon="reorder"
            onPress={() => navigation.navigate('HabitOrder')}
          />
        )
      }
      gap={0}
      list={{
        data: activeHabits,
        renderItem: renderHabit,
        initialNumToRender: 6,
        ListHeaderComponent: hasReminders ? (
          <PermissionBanner className="mb-3" />
        ) : null,
        ListEmptyComponent: <HabitsEmptyState onAdd={addHabit} />,
        ListFooterComponent: (
          <View className="pb-[72px]">
            <ArchivedHabits habits={habits.filter(habit => !habit.active)} />
          </View>
        ),
      }}
      overlay={
        activeHabits.length > 0 && <AddHabitButton onPress={() => addHabit()} />
      }
    />
  );
};
