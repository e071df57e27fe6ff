import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { useApp, useTable } from '../../context/appHooks';
import { listActiveHabits } from '../../rules/habits';
import { moveHabit } from '../../store/habitActions';

export const HabitOrderScreen = () => {
  const { t } = useTranslation();
  const app = useApp();
  const habits = listActiveHabits(useTable('habits'));
  const renderItem = ({ item: { id, icon, name }, index }) => (
    <Card className="flex-row items-center">
      <AppText weight="bold" className="flex-1">
        {icon} {name}
      </AppText>
      <IconButton
        label={t('habits.moveUp', { name })}
        icon="arrowUp"
        disabled={index === 0}
        onPress={() => moveHabit(app, id, -1)}
      />
      <IconButton
        label={t('habits.moveDown', { name })}
        icon="arrowDown"
        disabled={index === habits.length - 1}
        onPress={() => moveHabit(app, id, 1)}
      />
    </Card>
  );
  return (
    <Screen title={t('habits.reorder')} list={{ data: habits, renderItem }} />
  );
};
